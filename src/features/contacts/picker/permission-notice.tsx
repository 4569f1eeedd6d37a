import { Banner, EmptyState, TextButton } from '@/components/ui';
import { useIsShortWindow } from '@/lib/use-is-short-window';

import type { AddressBook } from '../address-book/use-address-book';

/** In a short window this is a banner, so that the number field below it stays in view. */
export function PermissionNotice({ addressBook }: { addressBook: AddressBook }) {
  const isShortWindow = useIsShortWindow();
  const isDenied = addressBook.permission === 'denied';
  const content = {
    icon: isDenied ? 'lock-closed-outline' : 'people-outline',
    tone: isDenied ? 'warning' : 'accent',
    title: isDenied ? 'Contacts are turned off' : 'Pick from your contacts',
    description:
      'Allow access to pick people from your phone. Only the people you pick are saved to your account.',
  } as const;
  const action = isDenied
    ? { label: 'Open device settings', onPress: addressBook.openSettings }
    : { label: 'Continue', onPress: addressBook.requestPermission };

  return isShortWindow ? (
    <Banner {...content} actions={<TextButton {...action} color={content.tone} />} />
  ) : (
    <EmptyState {...content} action={{ ...action, variant: 'secondary' }} className="pt-8 pb-5" />
  );
}
