import { Badge, type BadgeProps } from '@/components/ui';
import type { MessageState } from '@/lib/api/types';

export const STATE_BADGES: Record<MessageState, BadgeProps> = {
  scheduled: { label: 'Scheduled', tone: 'muted' },
  sending: { label: 'Sending', tone: 'secondary' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark' },
  partial: { label: 'Partial', tone: 'warning', icon: 'alert-circle' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  cancelled: { label: 'Cancelled', tone: 'muted', icon: 'close' },
};

export function StateBadge({ state }: { state: MessageState }) {
  return <Badge {...STATE_BADGES[state]} />;
}
