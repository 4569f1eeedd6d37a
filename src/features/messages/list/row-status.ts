import type { IconName, TextColor } from '@/components/ui';
import type { MessageFilter, MessageState, MessageSummary } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';

import { countDeliveries } from '../message-text';
import { REPEAT_LABELS } from '../schedule/repeat-labels';

type RowCaption = { text: string; icon?: IconName; color?: TextColor };

export type RowStatus = { state: MessageState; captions: RowCaption[] };

type RowContext = {
  groupName: string | undefined;
  filter: MessageFilter;
  formatter: DateFormatter;
};

/** Under Sent, a running repeat shows its latest outcome instead of Scheduled. */
export function getRowStatus(
  message: MessageSummary,
  { groupName, filter, formatter }: RowContext,
): RowStatus {
  const { latestOccurrence, repeat, deadline } = message;
  const state = filter === 'sent' && latestOccurrence ? latestOccurrence.outcome : message.state;
  const captions: RowCaption[] = [];

  if (state === 'partial' && latestOccurrence) {
    const text = `${latestOccurrence.failedCount} of ${countDeliveries(latestOccurrence)} failed`;
    captions.push({ text, color: 'warning' });
  }
  if (repeat !== 'none') {
    captions.push({ text: REPEAT_LABELS[repeat], icon: 'repeat' });
  }
  if (deadline) {
    captions.push({ text: `Due ${formatter.formatLocalDate(deadline)}`, icon: 'flag-outline' });
  }
  if (groupName) {
    captions.push({ text: groupName, icon: 'people-outline' });
  }
  return { state, captions };
}
