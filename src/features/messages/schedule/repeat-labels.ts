import type { Repeat } from '@/lib/api/types';

export const REPEAT_LABELS: Record<Repeat, string> = {
  none: 'Never',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};
