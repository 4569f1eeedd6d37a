import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-variants';

import { IconButton, Text, Touchable } from '@/components/ui';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const COLUMN_WIDTH_PERCENT = 14.28;
const COLUMN_STYLE = { width: `${COLUMN_WIDTH_PERCENT}%` } as const;

/** Dates are YYYY-MM-DD. */
type MonthCalendarProps = {
  selectedDate: string;
  minimumDate?: string;
  onSelect: (date: string) => void;
};

export function MonthCalendar({ selectedDate, minimumDate = '', onSelect }: MonthCalendarProps) {
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate)));

  return (
    <View>
      <View className="flex-row items-center">
        <Text variant="rowTitle" className="flex-1">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="accent"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="accent"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="flex-row flex-wrap">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="sectionLabel"
            color="muted"
            className="py-1 text-center"
            style={COLUMN_STYLE}
          >
            {name}
          </Text>
        ))}
        <View style={{ width: `${month.getDay() * COLUMN_WIDTH_PERCENT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const date = format(day, 'yyyy-MM-dd');
          const isSelected = date === selectedDate;
          const isDisabled = date < minimumDate;
          return (
            <Touchable
              key={date}
              aria-label={format(day, 'MMMM d, yyyy')}
              disabled={isDisabled}
              onPress={() => onSelect(date)}
              className={twJoin('items-center', isDisabled && 'opacity-30')}
              style={COLUMN_STYLE}
            >
              <View
                className={twJoin(
                  'size-11 items-center justify-center rounded-full',
                  isSelected && 'bg-primary',
                )}
              >
                <Text color={isSelected ? 'on-primary' : 'foreground'}>{day.getDate()}</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
