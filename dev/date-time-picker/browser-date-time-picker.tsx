import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, FieldErrorText, Sheet, TextField } from '@/components/ui';
import { getLocalDate } from '@/lib/dates';
import { toInstant, toLocalTime } from '@/lib/local-time';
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
  const localTime = toLocalTime(value, timeZone);
  const [dateText, setDateText] = useState(getLocalDate(value, timeZone));
  const [timeText, setTimeText] = useState(format(localTime, 'HH:mm'));
  const selection = parse(`${dateText} ${timeText}`, 'yyyy-MM-dd H:mm', localTime);

  function confirmSelection() {
    onConfirm(toInstant(selection, timeZone));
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
      {!isValid(selection) && (
        <FieldErrorText error="Write dates like 2027-03-04 and times like 14:30." />
      )}
      <Button label="Done" isDisabled={!isValid(selection)} onPress={confirmSelection} />
    </>
  );
}
