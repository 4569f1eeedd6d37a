import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import {
  Banner,
  Button,
  CardSegment,
  List,
  Screen,
  ScreenFooter,
  StackHeader,
  TextField,
} from '@/components/ui';
import { excludePeople, type Person } from '@/features/contacts/person';
import { PersonRow } from '@/features/contacts/person-row';
import { DeleteRecordButton } from '@/features/sync/delete-record-button';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { SyncStatus } from '@/features/sync/sync-status';
import type { Local } from '@/features/sync/types';
import type { Group } from '@/lib/api/types';
import { MAX_NAME_LENGTH } from '@rules/limits';

import { AddMembersSection } from './add-members-section';
import { sortMembers } from './sort-members';
import { UpdateMessagesSheet } from './update-messages-sheet';
import { useGroupForm } from './use-group-form';

type GroupFormProps = {
  group?: Local<Group>;
  /** Whether another device deleted the group during the edit. */
  isDeleted?: boolean;
};

export function GroupForm({ group, isDeleted = false }: GroupFormProps) {
  const listRef = useRef<FlashListRef<Person>>(null);
  const form = useGroupForm(group);
  const { name, members } = form.values;
  const savedMembers = group?.members;
  const sortedMembers = useMemo(() => sortMembers(members, savedMembers), [members, savedMembers]);
  const setMembers = (people: Person[]) => form.updateValues({ members: people });

  // Both fields show their errors above the list of members.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [form.failure]);

  return (
    <Screen>
      <StackHeader
        isModal
        title={group ? 'Edit group' : 'New group'}
        action={
          group && (
            <DeleteRecordButton
              resource="group"
              id={group.id}
              name={group.name}
              description="Messages that are already scheduled keep their recipients and will still go out. Your contacts aren’t changed."
              onDeleted={form.closeForm}
            />
          )
        }
      />
      <List
        ref={listRef}
        data={sortedMembers}
        keyExtractor={(member) => member.phoneE164}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === members.length - 1}>
            <PersonRow person={item} onRemove={() => setMembers(excludePeople(members, [item]))} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="pt-1 pb-3">
            {!group?.pendingChange && <OfflineBanner className="mb-4" />}
            <SyncStatus change={group?.pendingChange} variant="form" className="mb-4" />
            {isDeleted && (
              <Banner
                tone="warning"
                icon="trash-outline"
                title="This group was deleted"
                description="Its name and members are kept here, so you can create it again."
                className="mb-4"
              />
            )}
            <TextField
              label="Group name"
              placeholder="Front desk, Drivers, Family…"
              maxLength={MAX_NAME_LENGTH}
              returnKeyType="done"
              value={name}
              error={form.errors.name}
              onChangeText={(text) => form.updateValues({ name: text })}
            />
            <AddMembersSection
              members={members}
              error={form.errors.members}
              onChange={setMembers}
            />
          </View>
        }
      />
      <ScreenFooter>
        <Button
          label={group ? 'Save group' : 'Create group'}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      </ScreenFooter>
      {form.memberChange && (
        <UpdateMessagesSheet change={form.memberChange} onDone={form.closeForm} />
      )}
      {form.discardSheet}
    </Screen>
  );
}
