import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, ListRow, OptionRow, Sheet } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import type { Repeat } from '@/lib/api/types';

import { OptionalDateRow } from './optional-date-row';
import { REPEAT_LABELS } from './repeat-labels';
import type { Schedule } from './schedule';
import { describeRepeatDays, formatRepeat } from './schedule-text';
import { FieldErrorNote } from '../components/field-note';

const REPEATS = Object.keys(REPEAT_LABELS) as Repeat[];

type RepeatRowProps = {
  schedule: Schedule;
  keptSchedule: Schedule | undefined;
  error: string | undefined;
  onChange: (changes: Partial<Schedule>) => void;
};

export function RepeatRow({ schedule, keptSchedule, error, onChange }: RepeatRowProps) {
  const formatter = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  // A running repeat counts from its first send, so one on the 31st can show February 28 as next.
  const getAnchorTime = (repeat: Repeat) =>
    repeat === keptSchedule?.repeat ? keptSchedule.sendAt : schedule.sendAt;

  return (
    <>
      <ListRow
        icon="repeat"
        tone="secondary"
        title="Repeat"
        value={formatRepeat(schedule, formatter)}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldErrorNote error={error} />
      <Sheet isOpen={isSheetOpen} title="Repeat" onClose={closeSheet}>
        <View role="radiogroup">
          {REPEATS.map((repeat) => (
            <OptionRow
              key={repeat}
              title={REPEAT_LABELS[repeat]}
              subtitle={describeRepeatDays(repeat, getAnchorTime(repeat), formatter)}
              isSelected={repeat === schedule.repeat}
              onPress={() =>
                onChange(repeat === 'none' ? { repeat, repeatUntil: null } : { repeat })
              }
            />
          ))}
        </View>
        <Card>
          <OptionalDateRow
            icon="stop-circle-outline"
            tone="secondary"
            title="End date"
            value={schedule.repeatUntil}
            minimumInstant={schedule.sendAt}
            isDisabled={schedule.repeat === 'none'}
            onChange={(repeatUntil) => onChange({ repeatUntil })}
          />
          <FieldErrorNote error={error} />
        </Card>
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
