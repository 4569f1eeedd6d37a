import moment from 'moment-timezone';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, FieldErrorText, Sheet, TextField } from '@/components/ui';
import { getLocalDate, toLocalTime } from '@/lib/dates';
import type { DateTimePickerProps } from '@/lib/services';

import { MonthCalendar } from './month-calendar';

/** Stands in for the native pickers, which have no browser implementation. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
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
  const [dateText, setDateText] = useState(getLocalDate(value, timeZone));
  const [timeText, setTimeText] = useState(toLocalTime(value, timeZone).format('HH:mm'));
  const selection = moment.tz(
    `${dateText} ${timeText}`,
    ['YYYY-MM-DD HH:mm', 'YYYY-MM-DD H:mm'],
    true,
    timeZone,
  );

  function confirmSelection() {
    onConfirm(selection.toDate());
    onClose();
  }

  return (
    <>
      <MonthCalendar
        selectedDate={dateText}
        minimumDate={minimumDate && getLocalDate(minimumDate, timeZone)}
        onSelect={setDateText}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField label="Date" value={dateText} onChangeText={setDateText} />
        </View>
        {mode === 'datetime' && (
          <View className="flex-1">
            <TextField label="Time (24-hour)" value={timeText} onChangeText={setTimeText} />
          </View>
        )}
      </View>
      {!selection.isValid() && (
        <FieldErrorText error="Write dates like 2027-03-04 and times like 14:30." />
      )}
      <Button label="Done" isDisabled={!selection.isValid()} onPress={confirmSelection} />
    </>
  );
}
