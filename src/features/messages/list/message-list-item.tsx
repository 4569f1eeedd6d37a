import { memo } from 'react';
import { View } from 'react-native';

import { CardSegment, SectionHeader } from '@/components/ui';
import type { Local } from '@/features/sync/types';
import type { MessageFilter, MessageSummary } from '@/lib/api/types';
import { type DateFormatter, getLocalDate } from '@/lib/dates';

import { MessageRow } from './message-row';
import { getRowStatus } from './row-status';
import { getSortTime } from '../api/list-rules';

type MessageListItemProps = {
  message: Local<MessageSummary>;
  previousMessage: MessageSummary | undefined;
  nextMessage: MessageSummary | undefined;
  /** The group that the first recipient came from. */
  groupName: string | undefined;
  filter: MessageFilter;
  formatter: DateFormatter;
};

/** Finds the day boundaries from a message's neighbors, so only mounted rows are converted. */
export const MessageListItem = memo(function MessageListItem({
  message,
  previousMessage,
  nextMessage,
  groupName,
  filter,
  formatter,
}: MessageListItemProps) {
  const sortTime = getSortTime(message, filter);
  const localDate = getLocalDate(sortTime, formatter.timeZone);
  const isSameDay = (neighbor: MessageSummary | undefined) =>
    neighbor !== undefined &&
    getLocalDate(getSortTime(neighbor, filter), formatter.timeZone) === localDate;
  const isFirstOfDay = !isSameDay(previousMessage);

  return (
    <View>
      {isFirstOfDay && <DayHeader instant={sortTime} formatter={formatter} />}
      <CardSegment isFirst={isFirstOfDay} isLast={!isSameDay(nextMessage)}>
        <MessageRow
          message={message}
          time={formatter.formatTime(sortTime)}
          status={getRowStatus(message, { groupName, filter, formatter })}
        />
      </CardSegment>
    </View>
  );
});

function DayHeader({ instant, formatter }: { instant: string; formatter: DateFormatter }) {
  const relativeDayName = formatter.getRelativeDayName(instant);

  return (
    <SectionHeader
      title={relativeDayName ?? formatter.formatPattern(instant, 'dddd')}
      detail={
        relativeDayName ? formatter.formatWeekdayDate(instant) : formatter.formatDate(instant)
      }
    />
  );
}
