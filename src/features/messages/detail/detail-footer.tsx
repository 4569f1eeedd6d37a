import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, ScreenFooter } from '@/components/ui';

import type { AvailableActions } from './available-actions';
import { openDuplicate } from './detail-menu';

export type ResendControl = { label: string; isLoading: boolean; onPress: () => void };

type DetailFooterProps = {
  messageId: string;
  actions: AvailableActions;
  resendControl: ResendControl | undefined;
  onCancel: () => void;
};

export function DetailFooter(props: DetailFooterProps) {
  return (
    <ScreenFooter>
      <FooterButtons {...props} />
    </ScreenFooter>
  );
}

function FooterButtons({ messageId, actions, resendControl, onCancel }: DetailFooterProps) {
  if (actions.canCancel) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button label="Cancel message" variant="destructive" onPress={onCancel} className="grow" />
        {actions.canEdit && (
          <Button
            label="Edit"
            icon="create-outline"
            onPress={() => router.navigate(`/messages/${messageId}/edit`)}
            className="grow-[5]"
          />
        )}
      </View>
    );
  }
  if (resendControl) {
    return <Button icon="refresh" {...resendControl} />;
  }
  return (
    <Button
      label="Duplicate"
      icon="copy-outline"
      variant="secondary"
      onPress={() => openDuplicate(messageId)}
    />
  );
}
