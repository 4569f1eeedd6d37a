import { View } from 'react-native';

import { EmptyState, ErrorState, SkeletonCard } from '@/components/ui';
import { PHONE_ERROR_MESSAGES } from '@/lib/phone-numbers';
import type { PhoneNumberResult } from '@rules/phone-number';

import type { ContactSearch } from './use-contact-search';
import type { AddressBook } from '../address-book/use-address-book';

type ContactListPlaceholderProps = {
  addressBook: AddressBook;
  search: ContactSearch;
  onEnterNumber: () => void;
};

/** Explains why the list has no rows. */
export function ContactListPlaceholder({
  addressBook,
  search: { query, typedPhone },
  onEnterNumber,
}: ContactListPlaceholderProps) {
  const action = {
    label: 'Enter a number',
    icon: 'keypad',
    variant: 'accent',
    onPress: onEnterNumber,
  } as const;

  if (addressBook.status === 'loading') {
    return <SkeletonCard rowCount={6} className="mt-2" />;
  }
  if (addressBook.status === 'failed') {
    return (
      <View className="-my-12">
        <ErrorState
          title="Couldn’t read your contacts"
          description="Try again, or type a number above to add it."
          onRetry={addressBook.retryRead}
        />
      </View>
    );
  }
  if (query.trim() === '') {
    return (
      <EmptyState
        icon="people-outline"
        title="No contacts to show"
        description="Contacts that have a phone number will appear here."
        action={action}
        className="py-4"
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="muted"
      title="No matches"
      description={describeNoMatch(typedPhone)}
      action={action}
      className="py-4"
    />
  );
}

function describeNoMatch(typedPhone: PhoneNumberResult | undefined): string {
  if (!typedPhone || typedPhone.isValid) {
    return 'Check the spelling, or add this person by number.';
  }
  // Every number looks like a short code while its first digits are typed.
  return typedPhone.error === 'phone_short_code' || typedPhone.error === 'phone_too_short'
    ? 'Type the whole number to add it.'
    : PHONE_ERROR_MESSAGES[typedPhone.error];
}
