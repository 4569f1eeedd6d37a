import { hasPhoneNumber, type Person } from '@/features/contacts/person';
import type { Group, Recipient } from '@/lib/api/types';
import { mergeByPhoneNumber } from '@rules/phone-number';

export type DraftRecipient = Omit<Recipient, 'id'>;

export type RecipientsProps = {
  recipients: DraftRecipient[];
  onChange: (recipients: DraftRecipient[]) => void;
};

/** A number that is already a recipient keeps its position and its source. */
export function addRecipients(
  recipients: DraftRecipient[],
  people: Person[],
  sourceGroupId: string | null = null,
): DraftRecipient[] {
  const addedRecipients = people.map(({ name, phoneE164 }) => ({ name, phoneE164, sourceGroupId }));
  return mergeByPhoneNumber([...recipients, ...addedRecipients]);
}

export function removeRecipient(recipients: DraftRecipient[], phoneE164: string): DraftRecipient[] {
  return recipients.filter((recipient) => recipient.phoneE164 !== phoneE164);
}

/** A recipient who is also a member of another of the message's groups moves to that group. */
export function removeGroup(
  recipients: DraftRecipient[],
  groupId: string,
  groups: Group[],
): DraftRecipient[] {
  const remainingGroups = partitionRecipients(recipients, groups)
    .groupEntries.map(({ group }) => group)
    .filter((group) => group.id !== groupId);

  return recipients.flatMap((recipient) => {
    if (recipient.sourceGroupId !== groupId) {
      return recipient;
    }
    const group = remainingGroups.find(({ members }) =>
      hasPhoneNumber(members, recipient.phoneE164),
    );
    return group ? { ...recipient, sourceGroupId: group.id } : [];
  });
}

/** Replaces the recipients with the contact picker's `selection`, keeping their source groups. */
export function applySelection(
  recipients: DraftRecipient[],
  selection: Person[],
): DraftRecipient[] {
  const keptRecipients = recipients.filter(({ phoneE164 }) => hasPhoneNumber(selection, phoneE164));
  return addRecipients(keptRecipients, selection);
}

/** Splits `recipients` by source group. Those whose group was deleted count as individuals. */
export function partitionRecipients(recipients: DraftRecipient[], groups: Group[]) {
  const groupsById = new Map<string | null, Group>(groups.map((group) => [group.id, group]));
  const sourceGroupIds = new Set(recipients.map((recipient) => recipient.sourceGroupId));

  return {
    groupEntries: Array.from(sourceGroupIds)
      .flatMap((groupId) => groupsById.get(groupId) ?? [])
      .map((group) => ({
        group,
        recipientCount: listGroupRecipients(recipients, group.id).length,
      })),
    individuals: recipients.filter((recipient) => !groupsById.has(recipient.sourceGroupId)),
  };
}

export function listGroupRecipients(
  recipients: DraftRecipient[],
  groupId: string,
): DraftRecipient[] {
  return recipients.filter((recipient) => recipient.sourceGroupId === groupId);
}
