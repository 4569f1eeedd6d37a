import { Linking } from 'react-native';

import { showErrorToast } from '@/components/ui';

export function openSpreadsheet(spreadsheetUrl: string) {
  Linking.openURL(spreadsheetUrl).catch(() => {
    showErrorToast('Couldn’t open it. Look for “Sendcue Backup” in Google Drive.');
  });
}
