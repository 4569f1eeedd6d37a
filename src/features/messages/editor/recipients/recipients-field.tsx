import { useState } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { Card, Field, Icon, showSuccessToast, Text, Touchable } from '@/components/ui';
import { NumberSheet } from '@/features/contacts/number-sheet';
import { hasPhoneNumber } from '@/features/contacts/person';
import { pickContacts } from '@/features/contacts/pick-contacts';
import { GroupPickerSheet } from '@/features/groups/group-picker-sheet';
import { useProfile } from '@/features/profile/use-profile';
import type { Group } from '@/lib/api/types';
import { formatCount } from '@/lib/text';

import { RecentStrip } from './recent-strip';
import { RecipientChips } from './recipient-chips';
import { addRecipients, applySelection, type RecipientsProps } from './recipient-list';
import { FieldToolbar, FieldToolbarButton } from '../../components/field-toolbar';

export function RecipientsField({
  recipients,
  error,
  onChange,
}: RecipientsProps & { error?: string }) {
  const { displayName, phoneE164 } = useProfile();
  const [openSheet, setOpenSheet] = useState<'number' | 'group' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function addFromContacts() {
    const selection = await pickContacts({ selected: recipients });
    if (selection) {
      onChange(applySelection(recipients, selection));
    }
  }

  function addGroup({ id, members }: Group) {
    const mergedRecipients = addRecipients(recipients, members, id);
    const overlapCount = recipients.length + members.length - mergedRecipients.length;
    onChange(mergedRecipients);
    if (overlapCount > 0) {
      const subject = formatCount(overlapCount, 'person was', 'people were');
      showSuccessToast(`${subject} already added. Nobody gets it twice.`);
    }
  }

  return (
    <>
      <Field error={error}>
        <Card className={twJoin(error && 'border-danger')}>
          <View className="flex-row items-start py-1.5">
            <Text variant="rowLabel" className="pt-3 pr-2">
              To
            </Text>
            <View className="shrink flex-row flex-wrap gap-x-1.5">
              <RecipientChips recipients={recipients} onChange={onChange} />
            </View>
            <Touchable
              aria-label="Type a number"
              onPress={() => setOpenSheet('number')}
              className="-mr-3.5 min-h-11 min-w-11 grow flex-row items-center justify-end pr-3.5"
            >
              {recipients.length === 0 && (
                <Text color="muted" className="flex-1">
                  Type a number
                </Text>
              )}
              <Icon name="keypad-outline" size={18} color="accent" />
            </Touchable>
          </View>
          <FieldToolbar>
            <FieldToolbarButton
              label="Add from contacts"
              icon="person-add-outline"
              onPress={() => void addFromContacts()}
            />
            <FieldToolbarButton
              label="Add group"
              icon="people-outline"
              onPress={() => setOpenSheet('group')}
            />
            <FieldToolbarButton
              label="Myself"
              icon="person-outline"
              isDisabled={hasPhoneNumber(recipients, phoneE164)}
              onPress={() =>
                onChange(addRecipients(recipients, [{ name: displayName, phoneE164 }]))
              }
            />
          </FieldToolbar>
        </Card>
      </Field>
      <RecentStrip recipients={recipients} onChange={onChange} />
      <NumberSheet
        isOpen={openSheet === 'number'}
        onClose={closeSheet}
        onAdd={(person) => onChange(addRecipients(recipients, [person]))}
      />
      <GroupPickerSheet isOpen={openSheet === 'group'} onClose={closeSheet} onSelect={addGroup} />
    </>
  );
}
