import { dateIn } from '@shared-compliance/contract/time-zone';
import { useEffect, useState } from 'react';

const CHECK_EVERY_MS = 60_000;

/** The date in a zone, which moves on at midnight. @param {string} timeZone */
export function useToday(timeZone) {
  const [today, setToday] = useState(() => dateIn(timeZone, Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(dateIn(timeZone, Date.now())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [timeZone]);
  return today;
}
