import { useEffect, useState } from 'react';
import { getServerTime } from '../utils/serverClock.ts';

/** The server's time, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number = 10_000): Date {
  const [now, setNow] = useState(() => getServerTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
