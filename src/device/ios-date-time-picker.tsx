import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Sheet, useThemeColor } from '@/components/ui';
import type { DateTimePickerProps } from '@/lib/services';

export function IosDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({
  mode,
  value,
  minimumDate,
  timeZone,
  onConfirm,
  onClose,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(
    minimumDate && value < minimumDate ? minimumDate : value,
  );

  function confirmSelection() {
    onConfirm(selection);
    onClose();
  }

  return (
    <>
      <View className="items-center">
        <NativeDateTimePicker
          display="inline"
          mode={mode}
          value={selection}
          minimumDate={minimumDate}
          timeZoneName={timeZone}
          accentColor={useThemeColor('accent')}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
      <Button label="Done" onPress={confirmSelection} />
    </>
  );
}
