import { Icon, Text, Touchable } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';

import type { ContactEntry } from '../address-book/contact-entries';
import { PersonRowLayout } from '../person-row';
import { describeEntry, preventNumberWrap } from './picker-text';
import type { Selection } from './use-selection';

type ContactRowProps = { entry: ContactEntry; selection: Selection; onFix: () => void };

export function ContactRow({ entry, selection, onFix }: ContactRowProps) {
  const { name, phone } = entry;
  const { title, subtitle } = describeEntry(entry, useProfile().region);

  if (!phone.isValid) {
    return (
      <Touchable aria-label={`Fix ${title}, ${subtitle}`} onPress={onFix}>
        <PersonRowLayout isMuted name={name} title={title} subtitle={subtitle}>
          <Text variant="caption" color="accent" className="px-1 font-semibold">
            Fix
          </Text>
        </PersonRowLayout>
      </Touchable>
    );
  }

  const person = { name, phoneE164: phone.phoneE164 };
  const isSelected = selection.isSelected(person.phoneE164);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={() => (isSelected ? selection.removePerson(person) : selection.addPerson(person))}
    >
      <PersonRowLayout name={name} title={title} subtitle={preventNumberWrap(subtitle)}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'muted'}
          size={26}
        />
      </PersonRowLayout>
    </Touchable>
  );
}
