import type { MessageFilter } from '@/lib/api/types';

export type MessageTab = { value: MessageFilter; label: string };

export const MESSAGE_TABS: MessageTab[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'sent', label: 'Sent' },
  { value: 'cancelled_or_failed', label: 'Cancelled/Failed' },
];
