import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';

type ToastTone = 'success' | 'warning' | 'danger';

export function showSuccessToast(message: string) {
  showToast(message, 'success');
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function showWarningToast(message: string) {
  showToast(message, 'warning');
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}

export function showErrorToast(message: string) {
  showToast(message, 'danger');
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}

function showToast(message: string, tone: ToastTone) {
  showMessage({ message, type: tone, duration: tone === 'success' ? 2500 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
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
  const tone = message.type as ToastTone;

  return (
    <View className="px-4" style={{ paddingTop: Math.max(insets.top, 8) }}>
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-border bg-selected px-4 py-3 shadow-lg"
      >
        <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
        <Text variant="label" className="shrink">
          {message.message}
        </Text>
      </View>
    </View>
  );
}
