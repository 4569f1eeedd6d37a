import { useState } from 'react';

import { Button, Card, ListRow, Sheet, Text, TextField } from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import { formatCount } from '@/lib/text';
import type { FormErrors } from '@/lib/use-draft-form';

import type { MessageDraft } from './message-draft';
import { FieldErrorNote } from '../components/field-note';
import { truncateText } from '../message-text';
import { OptionalDateRow } from '../schedule/optional-date-row';

type Task = Pick<MessageDraft, 'taskTitle' | 'deadline'>;

type TaskRowProps = {
  task: Task;
  /** Whether the body has a placeholder for a field that is still empty. */
  isRequired: boolean;
  errors: FormErrors<Task>;
  onChangeTitle: (taskTitle: string | null) => void;
  onChangeDeadline: (deadline: string | null) => void;
};

export function TaskRow(props: TaskRowProps) {
  const { task, isRequired, errors } = props;
  const { formatLocalDate } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const summary = [
    task.taskTitle && truncateText(task.taskTitle),
    task.deadline && `Due ${formatLocalDate(task.deadline)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const emptyValue = summary ? undefined : 'None';

  return (
    <>
      <ListRow
        icon="flag-outline"
        tone="warning"
        title="Task and deadline"
        subtitle={summary}
        value={isRequired ? 'Required' : emptyValue}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldErrorNote error={errors.taskTitle} />
      <FieldErrorNote error={errors.deadline} />
      <Sheet isOpen={isSheetOpen} title="Task and deadline" onClose={closeSheet}>
        <TaskFields {...props} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
    </>
  );
}

function TaskFields({ task, errors, onChangeTitle, onChangeDeadline }: TaskRowProps) {
  const { defaultLeadDays } = useProfile();
  // Props reach a sheet's portal one render late, which would move the cursor while typing.
  const [titleText, setTitleText] = useState(task.taskTitle ?? '');
  const leadText =
    defaultLeadDays === 0 ? 'on the day' : `${formatCount(defaultLeadDays, 'day')} before`;

  function changeTitleText(text: string) {
    setTitleText(text);
    onChangeTitle(text.trim() || null);
  }

  return (
    <>
      <TextField
        label="Task title"
        placeholder="What needs doing (optional)"
        returnKeyType="done"
        value={titleText}
        error={errors.taskTitle}
        onChangeText={changeTitleText}
      />
      <Card>
        <OptionalDateRow
          icon="flag-outline"
          tone="warning"
          title="Deadline"
          value={task.deadline}
          onChange={onChangeDeadline}
        />
        <FieldErrorNote error={errors.deadline} />
      </Card>
      <Text variant="caption" color="muted" className="px-0.5">
        With a deadline, we suggest sending {leadText}. You can change that in Settings.
      </Text>
    </>
  );
}
