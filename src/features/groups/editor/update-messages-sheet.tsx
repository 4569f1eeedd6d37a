import { Fragment, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  Divider,
  FieldErrorText,
  IconTile,
  ListRow,
  Sheet,
  showSuccessToast,
  Text,
} from '@/components/ui';
import type { Person } from '@/features/contacts/person';
import { useProfile } from '@/features/profile/use-profile';
import { useErrorMessage } from '@/features/sync/hooks';
import type { GroupChangeResult } from '@/lib/api/types';
import { formatPersonName } from '@/lib/phone-numbers';
import { formatCount } from '@/lib/text';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';

import { useUpdateGroupMessages } from '../api';
import { formatNameList } from '../group-text';
import type { MemberChange } from './use-group-form';

const SKIP_REASONS = {
  no_recipients: 'It would have no recipients left, so it still goes to the same people.',
  too_many_recipients: `It would have more than ${MAX_RECIPIENT_COUNT} recipients.`,
};

type UpdateMessagesSheetProps = { change: MemberChange; onDone: () => void };

/** Offers to apply `change` to the group's scheduled messages, then names any that were skipped. */
export function UpdateMessagesSheet({ change, onDone }: UpdateMessagesSheetProps) {
  const [isOpen, setIsOpen] = useState(true);
  const { mutate, data: result, error, isPending } = useUpdateGroupMessages();
  const errorMessage = useErrorMessage(error);

  function closeSheet() {
    setIsOpen(false);
    onDone();
  }

  function updateMessages() {
    const removedPhones = change.removed.map((person) => person.phoneE164);
    mutate(
      { id: change.groupId, added: change.added, removedPhones },
      {
        onSuccess: ({ updatedCount, skipped }) => {
          if (skipped.length === 0) {
            showSuccessToast(`${formatCount(updatedCount, 'message')} updated`);
            closeSheet();
          } else {
            setIsOpen(true);
          }
        },
        onError: () => setIsOpen(true),
      },
    );
  }

  if (result && result.skipped.length > 0) {
    return (
      <Sheet
        isOpen={isOpen}
        title={`${formatCount(result.skipped.length, 'message')} left unchanged`}
        description={
          result.updatedCount > 0
            ? `${formatCount(result.updatedCount, 'other message was', 'other messages were')} updated.`
            : undefined
        }
        onClose={closeSheet}
      >
        <SkippedMessages skipped={result.skipped} />
        <Button label="Done" className="mt-2" onPress={closeSheet} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      title={`Also update ${formatCount(change.messageCount, 'scheduled message')}?`}
      description="The group is saved. Messages already scheduled to it keep their recipients unless you update them."
      // A sheet that is dismissed during the update opens again if there is a problem to report.
      onClose={isPending ? () => setIsOpen(false) : closeSheet}
    >
      <ChangedMembers change={change} />
      <FieldErrorText error={errorMessage} />
      <View className="gap-2 pt-2">
        <Button
          label={`Update ${formatCount(change.messageCount, 'message')}`}
          isLoading={isPending}
          onPress={updateMessages}
        />
        <Button
          label="Don’t update"
          variant="secondary"
          isDisabled={isPending}
          onPress={closeSheet}
        />
      </View>
    </Sheet>
  );
}

function ChangedMembers({ change: { added, removed } }: { change: MemberChange }) {
  const { region } = useProfile();
  const formatNames = (people: Person[]) =>
    formatNameList(people.map((person) => formatPersonName(person, region)));

  return (
    <Card>
      {added.length > 0 && (
        <ListRow
          icon="person-add-outline"
          tone="success"
          title="Added"
          subtitle={formatNames(added)}
        />
      )}
      {added.length > 0 && removed.length > 0 && <Divider />}
      {removed.length > 0 && (
        <ListRow
          icon="person-remove-outline"
          tone="danger"
          title="Removed"
          subtitle={formatNames(removed)}
        />
      )}
    </Card>
  );
}

function SkippedMessages({ skipped }: Pick<GroupChangeResult, 'skipped'>) {
  return (
    <Card>
      {skipped.map((message, index) => (
        <Fragment key={message.messageId}>
          {index > 0 && <Divider />}
          <View className="flex-row items-center gap-3 py-2.5">
            <IconTile icon="alert-circle-outline" tone="warning" />
            <View className="flex-1">
              <Text variant="rowLabel" numberOfLines={2}>
                {message.taskTitle ?? message.body}
              </Text>
              <Text variant="caption" color="muted">
                {SKIP_REASONS[message.reason]}
              </Text>
            </View>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
