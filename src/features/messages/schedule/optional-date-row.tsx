import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, type IconName, ListRow, type Tone } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import { getLocalDate, type Instant, parseLocalDate } from '@/lib/dates';
import { useServices } from '@/lib/services';

type OptionalDateRowProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  /** A local date, as YYYY-MM-DD. */
  value: string | null;
  /** The picker starts on this instant's date and offers no earlier one. Defaults to today. */
  minimumInstant?: Instant | null;
  isDisabled?: boolean;
  onChange: (value: string | null) => void;
};

export function OptionalDateRow({
  value,
  minimumInstant,
  onChange,
  ...rowProps
}: OptionalDateRowProps) {
  const { DateTimePicker } = useServices();
  const { currentTime, timeZone, formatDay } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const minimumDate = getLocalDate(minimumInstant ?? currentTime, timeZone);
  const selectedInstant = parseLocalDate(value ?? minimumDate, timeZone);

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          {...rowProps}
          value={value ? formatDay(selectedInstant) : 'None'}
          trailing={value ? null : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {value !== null && (
        <IconButton
          icon="close-circle"
          label={`Remove ${rowProps.title.toLowerCase()}`}
          size={18}
          color="muted"
          className="-mr-3"
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        isOpen={isPickerOpen}
        title={rowProps.title}
        mode="date"
        value={selectedInstant}
        minimumDate={parseLocalDate(minimumDate, timeZone, 0)}
        timeZone={timeZone}
        onConfirm={(date) => onChange(getLocalDate(date, timeZone))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
