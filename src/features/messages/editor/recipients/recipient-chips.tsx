import { useState } from 'react';

import { Chip } from '@/components/ui';
import { getShortName } from '@/features/contacts/person';
import { useGroups } from '@/features/groups/api';
import { useProfile } from '@/features/profile/use-profile';
import type { Group } from '@/lib/api/types';
import { formatPersonCount } from '@/lib/text';

import {
  listGroupRecipients,
  partitionRecipients,
  type RecipientsProps,
  removeGroup,
  removeRecipient,
} from './recipient-list';
import { RecipientsSheet } from './recipients-sheet';
import { formatRecipientName } from '../../message-text';

const MAX_PERSON_CHIP_COUNT = 5;

/** One chip per group and per person. A group, and the people who don't fit, open in a sheet. */
export function RecipientChips({ recipients, onChange }: RecipientsProps) {
  const profile = useProfile();
  const { data: groups = [] } = useGroups();
  // The group outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [sheetGroup, setSheetGroup] = useState<Group | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { groupEntries, individuals } = partitionRecipients(recipients, groups);
  const hiddenCount = individuals.length - MAX_PERSON_CHIP_COUNT;
  const sheetRecipients = sheetGroup ? listGroupRecipients(recipients, sheetGroup.id) : individuals;

  function openSheet(group: Group | null) {
    setSheetGroup(group);
    setIsSheetOpen(true);
  }

  function removeSheetRecipient(phoneE164: string) {
    onChange(removeRecipient(recipients, phoneE164));
    setIsSheetOpen(sheetRecipients.length > 1);
  }

  function removeSheetGroup(group: Group) {
    onChange(removeGroup(recipients, group.id, groups));
    setIsSheetOpen(false);
  }

  return (
    <>
      {groupEntries.map(({ group, recipientCount }) => (
        <Chip
          key={group.id}
          variant="accent"
          icon="people"
          label={group.name}
          suffix={`·\u00A0${recipientCount}`}
          aria-label={`${group.name}, ${formatPersonCount(recipientCount)}`}
          trailingIcon="chevron-down"
          onPress={() => openSheet(group)}
        />
      ))}
      {individuals.slice(0, MAX_PERSON_CHIP_COUNT).map((recipient) => (
        <Chip
          key={recipient.phoneE164}
          variant="accent"
          label={formatRecipientName(
            { ...recipient, name: getShortName(recipient, recipients) },
            profile,
          )}
          aria-label={`Remove ${formatRecipientName(recipient, profile)}`}
          trailingIcon="close"
          onPress={() => onChange(removeRecipient(recipients, recipient.phoneE164))}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          label={`${hiddenCount} more`}
          trailingIcon="chevron-down"
          onPress={() => openSheet(null)}
        />
      )}
      <RecipientsSheet
        isOpen={isSheetOpen}
        group={sheetGroup}
        recipients={sheetRecipients}
        onRemoveRecipient={removeSheetRecipient}
        onRemoveGroup={removeSheetGroup}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
