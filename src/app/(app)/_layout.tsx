import { Stack } from 'expo-router';

import { SheetProvider } from '@/components/ui';
import { useUser } from '@/features/profile/use-profile';
import { UserProvider } from '@/features/profile/user-provider';

export default function SignedInLayout() {
  return (
    <UserProvider>
      <SheetProvider>
        <SignedInStack />
      </SheetProvider>
    </UserProvider>
  );
}

function SignedInStack() {
  const isProfileComplete = useUser().phoneE164 !== null;

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isProfileComplete}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isProfileComplete}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}
