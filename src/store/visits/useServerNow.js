import { useEffect, useState } from 'react';
import { selectClockOffsetMs, selectIsForeground } from '../connection/selectors';
import { useAppSelector } from '../hooks';

/** The time by the server's clock, in ms. It moves on as each minute, or other step, begins. */
export function useServerNow(stepMs = 60_000) {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  const isForeground = useAppSelector(selectIsForeground);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) return;
    /** @type {ReturnType<typeof setTimeout>} */
    let timer;
    function tick() {
      setDeviceNow(Date.now());
      timer = setTimeout(tick, stepMs - ((Date.now() + offsetMs) % stepMs));
    }
    tick();
    return () => clearTimeout(timer);
  }, [isForeground, offsetMs, stepMs]);
  return deviceNow + offsetMs;
}
