import { useState } from 'react';

import { Card, Divider, ListRow, SectionHeader } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';

import { DeleteAccountSheet } from './delete-account-sheet';
import { SignOutSheet } from './sign-out-sheet';

export function AccountSection() {
  const { email } = useProfile();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionHeader title="Account" detail={email} />
      <Card>
        <ListRow
          icon="log-out-outline"
          tone="muted"
          title="Sign out"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          trailing={null}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </Card>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'deleteAccount'} onClose={closeSheet} />
    </>
  );
}
