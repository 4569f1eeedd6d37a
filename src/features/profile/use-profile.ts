import type { CountryCode } from 'libphonenumber-js/max';
import { createContext, use, useMemo } from 'react';

import type { User } from '@/lib/api/types';
import { createDateFormatter, type DateFormatter } from '@/lib/dates';
import { getDeviceRegion, isDeviceClock24Hour } from '@/lib/locale';
import { useCurrentTime } from '@/lib/use-current-time';
import { getPhoneRegion } from '@rules/phone-number';

/** A user who has finished Profile setup. National numbers are read and shown in `region`. */
export type Profile = User & { phoneE164: string; region: CountryCode };

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) {
    throw new Error('useUser must be called inside UserContext');
  }
  return user;
}

export function useProfile(): Profile {
  const user = useUser();

  return useMemo(() => {
    const { phoneE164 } = user;
    if (phoneE164 === null) {
      throw new Error('useProfile requires a user whose phoneE164 is set');
    }
    return { ...user, phoneE164, region: getPhoneRegion(phoneE164) ?? getDeviceRegion() };
  }, [user]);
}

/** Formats in the profile's time zone, with the device's 12- or 24-hour setting. */
export function useDateFormatter(): DateFormatter {
  const { timeZone } = useUser();
  const currentTime = useCurrentTime();

  return useMemo(
    () => createDateFormatter({ timeZone, currentTime, is24Hour: isDeviceClock24Hour() }),
    [timeZone, currentTime],
  );
}
