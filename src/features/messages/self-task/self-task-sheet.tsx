import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Button, Sheet, type SheetControlProps, Text, TextField } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import type { DateFormatter } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phone-numbers';
import { useDraftForm } from '@/lib/use-draft-form';

import { createSelfTaskSchema } from './self-task-schema';
import { OfflineNote } from '../components/offline-note';
import { useSaveMessage } from '../editor/use-save-message';
import { EMPTY_SCHEDULE, getFirstRunAt } from '../schedule/schedule';
import { ScheduleFields } from '../schedule/schedule-fields';
import { formatShortDay } from '../schedule/schedule-text';
import type { TimePresetId } from '../schedule/time-presets';

const PRESET_IDS: TimePresetId[] = ['inOneHour', 'thisEvening', 'tomorrowMorning'];

export function SelfTaskSheet({ isOpen, onClose }: SheetControlProps) {
  // A swipe dismisses the sheet without a question, so the title is kept for the next opening.
  const [unsavedTitle, setUnsavedTitle] = useState('');

  function handleSaved() {
    setUnsavedTitle('');
    Keyboard.dismiss();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Remind me" onClose={onClose}>
      <SelfTaskForm
        initialTitle={unsavedTitle}
        onChangeTitle={setUnsavedTitle}
        onSaved={handleSaved}
      />
    </Sheet>
  );
}

type SelfTaskFormProps = {
  initialTitle: string;
  onChangeTitle: (title: string) => void;
  onSaved: () => void;
};

function SelfTaskForm({ initialTitle, onChangeTitle, onSaved }: SelfTaskFormProps) {
  const { displayName, phoneE164, region, timeZone } = useProfile();
  const formatter = useDateFormatter();
  const { createMessage } = useSaveMessage();
  const { values, errors, isSaving, updateValues, submitForm } = useDraftForm({
    initialValues: { ...EMPTY_SCHEDULE, taskTitle: initialTitle },
    schema: createSelfTaskSchema(timeZone),
    onSave: async (input) => {
      const recipients = [{ name: displayName, phoneE164 }];
      await createMessage({ ...input, body: input.taskTitle, recipients });
      onSaved();
    },
  });
  const submitLabel = formatSubmitLabel(getFirstRunAt(values, timeZone), formatter);

  return (
    <>
      <TextField
        autoFocus
        isLabelHidden
        label="Reminder"
        placeholder="What do you need to do?"
        returnKeyType="done"
        value={values.taskTitle}
        error={errors.taskTitle}
        onChangeText={(text) => {
          updateValues({ taskTitle: text });
          onChangeTitle(text);
        }}
      />
      <View className="-mt-1">
        <ScheduleFields
          schedule={values}
          errors={errors}
          presetIds={PRESET_IDS}
          onChange={updateValues}
        />
      </View>
      <Text variant="caption" color="muted" className="text-center">
        To your number, {formatPhoneNumber(phoneE164, region)}
      </Text>
      <OfflineNote />
      <Button label={submitLabel} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

function formatSubmitLabel(sendAt: string | null, formatter: DateFormatter): string {
  if (sendAt === null) {
    return 'Text me';
  }
  const time = formatter.formatTime(sendAt);
  return formatter.getDayOffset(sendAt) === 0
    ? `Text me at ${time}`
    : `Text me ${formatShortDay(sendAt, formatter)} at ${time}`;
}
