import type { MMKV } from 'react-native-mmkv';

const OFFSET_KEY = 'serverClockOffsetMs';
/** A smaller change is network latency, not a clock difference. */
const OFFSET_TOLERANCE_MS = 1000;

export type ServerClock = ReturnType<typeof createServerClock>;

/** Estimates the server's time, because the device clock can be wrong by any amount. */
export function createServerClock(storage: MMKV) {
  const getTimestamp = () => Date.now() + (storage.getNumber(OFFSET_KEY) ?? 0);

  function recordServerTime(serverTime: string) {
    const serverTimestamp = Date.parse(serverTime);
    if (Math.abs(serverTimestamp - getTimestamp()) > OFFSET_TOLERANCE_MS) {
      storage.set(OFFSET_KEY, serverTimestamp - Date.now());
    }
  }

  return { getTimestamp, recordServerTime };
}
