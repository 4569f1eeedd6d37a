import { useState } from 'react';

import { Divider, SectionHeader, TextButton } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import type { FormErrors } from '@/lib/use-draft-form';
import { findMissingPlaceholderFields } from '@rules/sms-text';

import type { MessageDraft } from './message-draft';
import { listSendTimeWarnings, type SendTimeWarning } from './send-time-warnings';
import { TaskRow } from './task-row';
import { FieldNote, type FieldNoteProps } from '../components/field-note';
import type { Schedule } from '../schedule/schedule';
import { ScheduleFields } from '../schedule/schedule-fields';
import { formatShortDateTime } from '../schedule/schedule-text';
import { suggestSendAt } from '../schedule/suggest-send-at';
import type { TimePresetId } from '../schedule/time-presets';

const PRESET_IDS: TimePresetId[] = ['inOneHour', 'tomorrowMorning', 'mondayMorning'];

const WARNING_NOTES: Record<SendTimeWarning, Pick<FieldNoteProps, 'icon' | 'text'>> = {
  after_deadline: { icon: 'flag-outline', text: 'This goes out after the deadline.' },
  night_time: { icon: 'moon-outline', text: 'People may be asleep at this hour.' },
};

type ScheduleSectionProps = {
  draft: MessageDraft;
  keptSchedule: Schedule | undefined;
  errors: FormErrors<MessageDraft>;
  onChange: (changes: Partial<MessageDraft>) => void;
};

export function ScheduleSection({ draft, keptSchedule, errors, onChange }: ScheduleSectionProps) {
  const profile = useProfile();
  const formatter = useDateFormatter();
  const [appliedSuggestion, setAppliedSuggestion] = useState<string | null>(null);
  const { currentTime, timeZone } = formatter;

  const getSuggestion = (deadline: string | null) =>
    deadline &&
    suggestSendAt(deadline, { leadDays: profile.defaultLeadDays, currentTime, timeZone });
  const suggestion = getSuggestion(draft.deadline);

  function applySuggestion(sendAt: string) {
    setAppliedSuggestion(sendAt);
    onChange({ sendAt });
  }

  /** A suggestion never replaces a time that the user picked. */
  function changeDeadline(deadline: string | null) {
    onChange({ deadline });
    const sendAt = getSuggestion(deadline);
    if (sendAt && draft.sendAt === appliedSuggestion) {
      applySuggestion(sendAt);
    }
  }

  return (
    <>
      <SectionHeader title="When" className="pt-1.5 pb-1" />
      <ScheduleFields
        schedule={draft}
        keptSchedule={keptSchedule}
        errors={errors}
        presetIds={PRESET_IDS}
        onChange={onChange}
        sendTimeNotes={listSendTimeWarnings(draft, profile).map((warning) => (
          <FieldNote key={warning} tone="warning" {...WARNING_NOTES[warning]} />
        ))}
      >
        <Divider />
        <TaskRow
          task={draft}
          isRequired={findMissingPlaceholderFields(draft).length > 0}
          errors={errors}
          onChangeTitle={(taskTitle) => onChange({ taskTitle })}
          onChangeDeadline={changeDeadline}
        />
        {suggestion !== null && suggestion !== draft.sendAt && (
          <FieldNote
            tone="accent"
            icon="bulb-outline"
            text={`Suggested: send ${formatShortDateTime(suggestion, formatter)}`}
            action={
              <TextButton
                label="Use"
                aria-label="Use the suggested time"
                onPress={() => applySuggestion(suggestion)}
              />
            }
          />
        )}
      </ScheduleFields>
    </>
  );
}
