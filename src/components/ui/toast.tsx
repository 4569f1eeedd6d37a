import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';

export function showSuccessToast(message: string) {
  showMessage({ message, type: 'success', duration: 2500 });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function showErrorToast(message: string) {
  showMessage({ message, type: 'danger', duration: 5000 });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

/** Toasts let touches through, so that one never blocks the header under it. */
export function ToastHost() {
  return (
    <View className="pointer-events-none absolute inset-0">
      <FlashMessage position="top" hideOnPress={false} MessageComponent={Toast} />
    </View>
  );
}

function Toast({ message }: MessageComponentProps) {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';

  return (
    <View className="px-4" style={{ paddingTop: Math.max(insets.top, 8) }}>
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-border bg-selected px-4 py-3 shadow-lg"
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'danger' : 'success'}
        />
        <Text variant="label" className="shrink">
          {message.message}
        </Text>
      </View>
    </View>
  );
}
