import { useState } from 'react';

import {
  Banner,
  Card,
  Divider,
  FieldErrorText,
  ListRow,
  SectionHeader,
  showWarningToast,
  Text,
} from '@/components/ui';
import { NumberSheet } from '@/features/contacts/number-sheet';
import type { Person } from '@/features/contacts/person';
import { pickContacts } from '@/features/contacts/pick-contacts';
import { MAX_RECIPIENT_COUNT } from '@rules/limits';
import { mergeByPhoneNumber } from '@rules/phone-number';

import { formatMemberCount } from '../group-text';

type AddMembersSectionProps = {
  members: Person[];
  error: string | undefined;
  onChange: (members: Person[]) => void;
};

export function AddMembersSection({ members, error, onChange }: AddMembersSectionProps) {
  const [isNumberSheetOpen, setIsNumberSheetOpen] = useState(false);

  async function pickMembers() {
    const people = await pickContacts({ selected: members });
    if (people) {
      onChange(people);
    }
  }

  function addMember(person: Person) {
    const mergedMembers = mergeByPhoneNumber([...members, person]);
    if (mergedMembers.length === members.length) {
      showWarningToast('That number is already in this group.');
    }
    onChange(mergedMembers);
  }

  return (
    <>
      <SectionHeader title="Members" detail={formatMemberCount(members.length)} />
      {members.length >= MAX_RECIPIENT_COUNT ? (
        <Banner
          tone="info"
          icon="information-circle-outline"
          title="This group is full"
          description={`One message can go to ${MAX_RECIPIENT_COUNT} people. Remove someone, or start a second group.`}
        />
      ) : (
        <Card>
          <ListRow
            icon="person-add-outline"
            tone="accent"
            title="Add from contacts"
            onPress={() => void pickMembers()}
          />
          <Divider />
          <ListRow
            icon="keypad-outline"
            tone="secondary"
            title="Enter a number"
            onPress={() => setIsNumberSheetOpen(true)}
          />
        </Card>
      )}
      <FieldErrorText error={error} />
      {members.length === 0 && (
        <Text variant="caption" color="muted" className="px-0.5 pt-2.5">
          Add up to {MAX_RECIPIENT_COUNT} people. Each gets their own text and never sees who else
          is in the group.
        </Text>
      )}
      <NumberSheet
        isOpen={isNumberSheetOpen}
        onAdd={addMember}
        onClose={() => setIsNumberSheetOpen(false)}
      />
    </>
  );
}
