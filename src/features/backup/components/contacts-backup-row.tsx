import { useState } from 'react';
import { View } from 'react-native';

import { Button, ConfirmSheet, Sheet, showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import type { ContactsPermission } from '@/lib/contacts-service';
import { useServices } from '@/lib/services';
import { formatCount } from '@/lib/text';

import { useBackUpContacts } from '../api';
import { GoogleAccessSheet } from './google-access';
import { RunRow } from './run-row';

export function ContactsBackupRow() {
  const { contacts } = useServices();
  const mutation = useBackUpContacts();
  // The permission that the open sheet explains.
  const [promptedPermission, setPromptedPermission] = useState<ContactsPermission | null>(null);
  const closePrompt = () => setPromptedPermission(null);

  function startBackup() {
    closePrompt();
    mutation.mutate(undefined, {
      onSuccess: (contactCount) => contactCount > 0 && showSuccessToast('Contacts backed up'),
    });
  }

  async function requestBackup() {
    const permission = await contacts.requestPermission();
    if (permission === 'granted') {
      startBackup();
    } else {
      setPromptedPermission(permission);
    }
  }

  function openSettings() {
    closePrompt();
    contacts.openSettings().catch(showError);
  }

  return (
    <>
      <RunRow
        icon="book-outline"
        tone="tertiary"
        title="Back up all contacts"
        subtitle={mutation.data === undefined ? undefined : formatResult(mutation.data)}
        mutation={mutation}
        formatError={formatError}
        onPress={() => void requestBackup().catch(showError)}
      />
      <GoogleAccessSheet
        isOpen={getErrorCode(mutation.error) === 'reauth_required'}
        onSignedIn={startBackup}
        onClose={mutation.reset}
      />
      <ConfirmSheet
        isOpen={promptedPermission === 'denied'}
        title="Allow access to contacts"
        description="Sendcue needs to read your contacts to copy them to your spreadsheet. It keeps no copy of its own. Turn on Contacts in your phone’s settings, then try again."
        confirmLabel="Open settings"
        dismissLabel="Not now"
        onConfirm={openSettings}
        onClose={closePrompt}
      />
      <Sheet
        isOpen={promptedPermission === 'limited'}
        title="Only some contacts are shared"
        description="Sendcue can back up just the contacts you chose to share with it. They will replace the Contacts tab of your spreadsheet."
        onClose={closePrompt}
      >
        <View className="gap-2 pt-2">
          <Button
            label="Back up shared contacts"
            isLoading={mutation.isPending}
            onPress={startBackup}
          />
          <Button
            label="Share more contacts"
            variant="secondary"
            onPress={() => void contacts.presentAccessPicker().catch(showError)}
          />
        </View>
      </Sheet>
    </>
  );
}

function formatResult(contactCount: number): string {
  return contactCount > 0
    ? `${formatCount(contactCount, 'contact')} saved`
    : 'No contacts to back up';
}

function formatError(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'payload_too_large':
    case 'validation_failed':
      return 'Your address book is too large. Sendcue can back up 20,000 contacts or 5 MB.';
    // An error without a code comes from the device, not from the API.
    case undefined:
      return 'Sendcue couldn’t get to your contacts. Try again.';
    default:
      return getErrorMessage(error);
  }
}

function showError(error: unknown) {
  showErrorToast(formatError(error));
}
