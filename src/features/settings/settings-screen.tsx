import Constants from 'expo-constants';
import { ScrollView } from 'react-native';

import { Screen, TabHeader, Text } from '@/components/ui';
import { BackupSection } from '@/features/backup/backup-section';
import { OfflineBanner } from '@/features/sync/offline-banner';

import { AccountSection } from './components/account-section';
import { ProfileCard } from './components/profile-card';
import { SendingSection } from './components/sending-section';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerClassName="px-5 pb-6">
        <OfflineBanner className="mb-3" />
        <ProfileCard />
        <SendingSection />
        <BackupSection />
        <AccountSection />
        <Text variant="caption" color="muted" className="pt-5 text-center">
          Sendcue {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </Screen>
  );
}
