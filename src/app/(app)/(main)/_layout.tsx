import { Stack } from 'expo-router';

// A native modal would cover the bottom sheets and toasts, so forms only animate like one.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export default function MainLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="contacts" options={FORM_OPTIONS} />
      <Stack.Screen name="groups/new" options={FORM_OPTIONS} />
      <Stack.Screen name="groups/[id]" options={FORM_OPTIONS} />
      <Stack.Screen name="profile" options={FORM_OPTIONS} />
      <Stack.Screen name="messages/new" options={FORM_OPTIONS} />
      <Stack.Screen name="messages/[id]/edit" options={FORM_OPTIONS} />
      <Stack.Screen name="templates/new" options={FORM_OPTIONS} />
      <Stack.Screen name="templates/[id]" options={FORM_OPTIONS} />
    </Stack>
  );
}
