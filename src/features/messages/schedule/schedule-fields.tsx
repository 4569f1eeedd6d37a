import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '@/components/ui';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { useDateFormatter } from '@/features/profile/use-profile';
import type { FormErrors } from '@/lib/use-draft-form';

import { RepeatRow } from './repeat-row';
import { getFirstRunAt, type Schedule } from './schedule';
import { SendTimeRow } from './send-time-row';
import { TimePresetChips } from './time-preset-chips';
import type { TimePresetId } from './time-presets';
import { FieldErrorNote, FieldNote } from '../components/field-note';

type ScheduleFieldsProps = {
  schedule: Schedule;
  /** The saved schedule of an edited message, for as long as its time is unchanged. */
  keptSchedule?: Schedule;
  errors: FormErrors<Schedule>;
  presetIds: TimePresetId[];
  onChange: (changes: Partial<Schedule>) => void;
  /** FieldNotes, shown under a valid send time. */
  sendTimeNotes?: ReactNode;
  /** Further rows of the card. */
  children?: ReactNode;
};

/** The time presets, the send time and the repeat. */
export function ScheduleFields({
  schedule,
  keptSchedule,
  errors,
  presetIds,
  onChange,
  sendTimeNotes,
  children,
}: ScheduleFieldsProps) {
  const { timeZone, formatWeekdayDate } = useDateFormatter();
  const firstRunAt = getFirstRunAt(schedule, timeZone);
  const setSendAt = (sendAt: string) => onChange({ sendAt });

  return (
    <View className="gap-1.5">
      <TimePresetChips presetIds={presetIds} sendAt={schedule.sendAt} onSelect={setSendAt} />
      <Card>
        <SendTimeRow sendAt={schedule.sendAt} onChange={setSendAt} />
        <TimeZoneNote className="pb-2.5" />
        <FieldErrorNote error={errors.sendAt} />
        {firstRunAt !== null && firstRunAt !== schedule.sendAt && (
          <FieldNote
            tone="info"
            icon="information-circle-outline"
            text={`Weekends are skipped, so it starts ${formatWeekdayDate(firstRunAt)}.`}
          />
        )}
        {!errors.sendAt && sendTimeNotes}
        <Divider />
        <RepeatRow
          schedule={schedule}
          keptSchedule={keptSchedule}
          error={errors.repeatUntil}
          onChange={onChange}
        />
        {children}
      </Card>
    </View>
  );
}
