import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services-context';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the current time, refreshed every 30 seconds and when the app returns to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
