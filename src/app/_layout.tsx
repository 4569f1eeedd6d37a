import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useNavigationTheme } from '@/components/ui';
import { AccountProvider } from '@/features/auth/account-provider';
import { useIsSignedIn } from '@/features/auth/session';

export { ErrorScreen as ErrorBoundary } from '@/features/navigation/error-screen';

export default function RootLayout() {
  // The first screen mounts with this layout, after the fonts, the safe area and the initial URL.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <AccountProvider>
        <RootStack />
      </AccountProvider>
    </ThemeProvider>
  );
}

function RootStack() {
  const isSignedIn = useIsSignedIn();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
