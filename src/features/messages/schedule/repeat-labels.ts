import type { components } from '@/lib/api/generated';

export const REPEAT_LABELS: Record<components['schemas']['Repeat'], string> = {
  none: 'Never',
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};
