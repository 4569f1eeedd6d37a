import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '@/components/ui';
import { isDeviceClock24Hour } from '@/lib/locale';
import type { DateTimePickerProps } from '@/lib/services';

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  isOpen,
  mode,
  value,
  minimumDate,
  timeZone,
  onConfirm,
  onClose,
}: DateTimePickerProps) {
  function openDialog(options: AndroidNativeProps, onSelect: (selection: Date) => void) {
    DateTimePickerAndroid.open({
      ...options,
      timeZoneName: timeZone,
      onValueChange: (_event, selection) => onSelect(selection),
      onDismiss: onClose,
      onError: (error) => {
        console.error(error);
        showErrorToast('The calendar didn’t open. Try again.');
        onClose();
      },
    });
  }

  function confirmSelection(selection: Date) {
    onConfirm(selection);
    onClose();
  }

  function openTimeDialog(date: Date) {
    openDialog({ mode: 'time', value: date, is24Hour: isDeviceClock24Hour() }, confirmSelection);
  }

  const openDateDialog = useEffectEvent(() => {
    openDialog(
      { mode: 'date', value, minimumDate },
      mode === 'datetime' ? openTimeDialog : confirmSelection,
    );
  });

  useEffect(() => {
    if (isOpen) {
      openDateDialog();
    }
  }, [isOpen]);

  return null;
}
