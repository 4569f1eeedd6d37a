import { useMemo, useSyncExternalStore } from 'react';

const RESOLUTION_MS = 10_000;

function subscribeToTime(onChange: () => void) {
  const timer = setInterval(onChange, RESOLUTION_MS);
  return () => clearInterval(timer);
}

function getRoundedTimestamp() {
  return Math.floor(Date.now() / RESOLUTION_MS) * RESOLUTION_MS;
}

/** The time for display, rounded down to 10 seconds. Validate against `new Date()` instead. */
export function useCurrentTime(): Date {
  const timestamp = useSyncExternalStore(subscribeToTime, getRoundedTimestamp);
  return useMemo(() => new Date(timestamp), [timestamp]);
}
