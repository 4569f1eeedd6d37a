import { useState } from 'react';
import { z } from 'zod';

import { showSuccessToast, showWarningToast, useDiscardGuard } from '@/components/ui';
import { diffPeople, type Person } from '@/features/contacts/person';
import type { Local } from '@/features/sync/types';
import type { Group } from '@/lib/api/types';
import { createNameSchema } from '@/lib/names';
import { getChangedFields, useDraftForm } from '@/lib/use-draft-form';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';

import { toGroupInput, useCreateGroup, useFetchGroupUsage, useUpdateGroup } from '../api';

const groupSchema = z.object({
  name: createNameSchema('Give the group a name.'),
  members: z
    .array(z.object({ name: z.string(), phoneE164: z.string() }))
    .max(MAX_RECIPIENT_COUNT, `A group holds up to ${MAX_RECIPIENT_COUNT} people.`),
});

type GroupValues = z.infer<typeof groupSchema>;

/** A saved change of members that `messageCount` scheduled messages do not have yet. */
export type MemberChange = {
  groupId: string;
  added: Person[];
  removed: Person[];
  messageCount: number;
};

/** Without `group`, which another device may have deleted during the edit, saving creates one. */
export function useGroupForm(group: Local<Group> | undefined) {
  const createGroup = useCreateGroup();
  const updateGroup = useUpdateGroup();
  const fetchGroupUsage = useFetchGroupUsage();
  const [initialValues] = useState(group ? toGroupInput(group) : { name: '', members: [] });
  const [memberChange, setMemberChange] = useState<MemberChange>();
  const form = useDraftForm<GroupValues, GroupValues>({
    initialValues,
    schema: groupSchema,
    onSave: (input) => (group ? saveExistingGroup(group, input) : saveNewGroup(input)),
  });
  const { discardSheet, closeForm } = useDiscardGuard(form.isDirty);

  function finishSave(toastMessage: string) {
    showSuccessToast(toastMessage);
    closeForm();
  }

  async function saveNewGroup(input: GroupValues) {
    await createGroup.mutateAsync(input);
    finishSave('Group created');
  }

  async function saveExistingGroup(
    { id, members, pendingChange }: Local<Group>,
    input: GroupValues,
  ) {
    // Unchanged fields are omitted, so that an edit of them on another device is kept. A queued
    // write can hold other values than `initialValues`, so it is replaced whole.
    const changes = pendingChange ? input : getChangedFields(input, initialValues);
    const { status } = await updateGroup.mutateAsync({ id, ...changes });
    const { added, removed } = diffPeople(members, changes.members ?? members);

    if (added.length === 0 && removed.length === 0) {
      finishSave('Group saved');
    } else if (status === 'queued') {
      showWarningToast('Saved on this phone. Scheduled messages keep their recipients.');
      closeForm();
    } else {
      await offerMemberChange({ groupId: id, added, removed });
    }
  }

  async function offerMemberChange(change: Omit<MemberChange, 'messageCount'>) {
    try {
      const { messageCount } = await fetchGroupUsage.mutateAsync(change.groupId);
      if (messageCount > 0) {
        setMemberChange({ ...change, messageCount });
      } else {
        finishSave('Group saved');
      }
    } catch {
      showWarningToast(
        'Group saved, but we couldn’t check its scheduled messages. They keep their recipients.',
      );
      closeForm();
    }
  }

  return { ...form, memberChange, discardSheet, closeForm };
}
