import { MINUTE } from '@brassard/domain/time/durations';
import { useEffect, useState } from 'react';
import { useAppStore } from './context';

/** The time, renewed as each minute (or other step) begins and when the app returns to the front. */
export function useNow(stepMs = MINUTE): number {
  const { services, connection } = useAppStore();
  const [now, setNow] = useState(() => services.clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => (timer = setTimeout(tick, stepMs - (services.clock.now() % stepMs)));
    function tick() {
      clearTimeout(timer);
      setNow(services.clock.now());
      wait();
    }
    wait();
    const unsubscribe = connection.onWake(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, connection, stepMs]);

  return now;
}
