import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-11T09:00Z');
const PICKED_DATE_TIME = new Date('2027-01-11T15:30Z');

function openPicker(mode: 'date' | 'datetime') {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  render(
    <AndroidDateTimePicker
      isOpen
      title="Send"
      mode={mode}
      value={new Date('2027-01-08T09:00Z')}
      timeZone="Europe/Madrid"
      {...handlers}
    />,
  );
  return handlers;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

function selectValue(value: Date) {
  getOpenDialog().onValueChange!(
    { nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } },
    value,
  );
}

describe('AndroidDateTimePicker', () => {
  it('opens the time dialog on the picked date, in the given time zone', () => {
    openPicker('datetime');

    selectValue(PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({
      mode: 'time',
      value: PICKED_DATE,
      timeZoneName: 'Europe/Madrid',
    });
  });

  it('confirms once, after the time dialog', () => {
    const { onConfirm } = openPicker('datetime');

    selectValue(PICKED_DATE);
    selectValue(PICKED_DATE_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('confirms after the date dialog in date mode', () => {
    const { onConfirm } = openPicker('date');

    selectValue(PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes without confirming when the time dialog is dismissed', () => {
    const { onConfirm, onClose } = openPicker('datetime');
    selectValue(PICKED_DATE);

    getOpenDialog().onDismiss!();

    expect(onClose).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
