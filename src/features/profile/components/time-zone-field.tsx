import { useState } from 'react';

import {
  Field,
  getFieldFrameClasses,
  Icon,
  OptionRow,
  PickerSheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useCurrentTime } from '@/lib/use-current-time';

import { formatTimeZoneName, formatUtcOffset, searchTimeZones } from '../time-zones';

type TimeZoneFieldProps = { value: string; error?: string; onChange: (timeZone: string) => void };

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentTime = useCurrentTime();

  return (
    <Field label="Time zone" error={error}>
      <Touchable
        aria-label={`Time zone, ${formatTimeZoneName(value)}`}
        onPress={() => setIsPickerOpen(true)}
        className={getFieldFrameClasses({ isInvalid: Boolean(error) })}
      >
        <Text className="flex-1 text-lg">{formatTimeZoneName(value)}</Text>
        <Text variant="caption" color="muted">
          {formatUtcOffset(value, currentTime)}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Time zone"
        searchLabel="Search a city or country"
        searchOptions={(query) => searchTimeZones(query, value)}
        getKey={(option) => option.timeZone}
        renderOption={({ timeZone, description }) => (
          <OptionRow
            title={formatTimeZoneName(timeZone)}
            subtitle={description}
            detail={formatUtcOffset(timeZone, currentTime)}
            isSelected={timeZone === value}
            onPress={() => {
              onChange(timeZone);
              setIsPickerOpen(false);
            }}
          />
        )}
      />
    </Field>
  );
}
