import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useDateFormatter } from '@/features/profile/use-profile';
import { useServices } from '@/lib/services';

import { getTimeInOneHour } from './time-presets';

type SendTimeRowProps = { sendAt: string | null; onChange: (sendAt: string) => void };

export function SendTimeRow({ sendAt, onChange }: SendTimeRowProps) {
  const { DateTimePicker } = useServices();
  const { currentTime, timeZone, formatDay, formatTime } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="calendar-outline"
        tone="accent"
        title="Send"
        value={sendAt ? `${formatDay(sendAt)} · ${formatTime(sendAt)}` : 'Pick a time'}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        title="Send time"
        mode="datetime"
        value={new Date(sendAt ?? getTimeInOneHour(currentTime))}
        minimumDate={currentTime}
        timeZone={timeZone}
        onConfirm={(date) => onChange(startOfMinute(date).toISOString())}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
