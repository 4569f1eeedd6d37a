import { View } from 'react-native';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';

type ConfirmSheetProps = SheetProps & {
  /** Says what will happen. */
  description: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
};

export function ConfirmSheet({
  confirmLabel,
  dismissLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <View className="gap-2 pt-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={dismissLabel} variant="secondary" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  );
}
