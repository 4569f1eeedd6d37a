import { Stack, ThemeProvider } from 'expo-router';

import { useNavigationTheme } from '@/components/ui';
import { AccountProvider } from '@/features/auth/account-provider';
import { useIsSignedIn } from '@/features/auth/session';

export { ErrorScreen as ErrorBoundary } from '@/features/navigation/error-screen';

export default function RootLayout() {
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
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
