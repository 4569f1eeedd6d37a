import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, ConfirmSheet, Sheet, showErrorToast, showSuccessToast } from '@/components/ui';
import { getErrorCode } from '@/lib/api/errors';
import type { ContactsPermission } from '@/lib/contacts-service';
import { useServices } from '@/lib/services';
import { formatCount } from '@/lib/text';
import { MAX_BACKUP_CONTACT_COUNT, MAX_CONTACTS_BACKUP_MB } from '@rules/limits';

import { useBackUpContacts } from '../api';
import { GoogleAccessSheet } from './google-access';
import { RunRow } from './run-row';

const DEVICE_ERROR_MESSAGE = 'Sendcue couldn’t get to your contacts. Try again.';

export function ContactsBackupRow() {
  const { contacts } = useServices();
  const mutation = useBackUpContacts();
  const permissionMutation = useMutation({ mutationFn: contacts.requestPermission });
  // The permission that the open sheet explains.
  const [promptedPermission, setPromptedPermission] = useState<ContactsPermission | null>(null);
  const closePrompt = () => setPromptedPermission(null);

  function startBackup() {
    closePrompt();
    mutation.mutate(undefined, {
      onSuccess: (contactCount) => contactCount > 0 && showSuccessToast('Contacts backed up'),
    });
  }

  // These callbacks run only for the latest `mutate` call, so a double tap starts one backup.
  function requestBackup() {
    permissionMutation.mutate(undefined, {
      onSuccess: (permission) =>
        permission === 'granted' ? startBackup() : setPromptedPermission(permission),
      onError: showDeviceError,
    });
  }

  function openSettings() {
    closePrompt();
    contacts.openSettings().catch(showDeviceError);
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
        onPress={requestBackup}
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
            onPress={() => void contacts.presentAccessPicker().catch(showDeviceError)}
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

function formatError(error: Error): string | undefined {
  switch (getErrorCode(error)) {
    case 'payload_too_large':
    case 'validation_failed':
      return `Your address book is too large. Sendcue can back up ${formatCount(MAX_BACKUP_CONTACT_COUNT, 'contact')} or ${MAX_CONTACTS_BACKUP_MB} MB.`;
    // An error without a code comes from the device, not from the API.
    case undefined:
      return DEVICE_ERROR_MESSAGE;
    default:
      return undefined;
  }
}

function showDeviceError() {
  showErrorToast(DEVICE_ERROR_MESSAGE);
}
