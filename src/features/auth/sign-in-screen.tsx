import { ScrollView, View } from 'react-native';

import { AppMark, Screen, ScreenFooter, Text } from '@/components/ui';
import { useIsShortWindow } from '@/lib/use-is-short-window';

import { useSignIn } from './api';
import { GoogleButton } from './components/google-button';
import { SampleConversation } from './components/sample-conversation';
import { SignInNotice } from './components/sign-in-notice';

export function SignInScreen() {
  const signIn = useSignIn();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen>
      <ScrollView contentContainerClassName="grow gap-6 px-6 pt-9 pb-4">
        <View className="flex-row items-center gap-3">
          <AppMark />
          <Text variant="heading">Sendcue</Text>
        </View>
        <View className="grow justify-center gap-12 pb-12">
          {!isShortWindow && <SampleConversation />}
          <View className="gap-3">
            <Text role="heading" variant="display">
              Write it now.{'\n'}It arrives on time.
            </Text>
            <Text color="muted" className="text-lg">
              Text reminders for your team or yourself, sent even when your phone is off.
            </Text>
          </View>
        </View>
      </ScrollView>
      <ScreenFooter>
        <SignInNotice error={signIn.error} />
        <GoogleButton isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
        <Text variant="caption" color="muted" className="pt-1.5 text-center">
          For backups, Sendcue asks to keep one spreadsheet in your Drive. It can’t see your other
          files.
        </Text>
      </ScreenFooter>
    </Screen>
  );
}
