import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** @param {import('./device.types').CalendarEvent['when']} when */
function timesOf(when) {
  if (!('date' in when)) {
    return {
      startDate: new Date(when.startsAtMs),
      endDate: new Date(when.endsAtMs),
      timeZone: when.timeZone,
    };
  }
  // Calendar apps disagree on whether an all-day time is local or UTC. Local noon is the same day in both.
  const noon = new Date(`${when.date}T12:00:00`);
  return { startDate: noon, endDate: noon, allDay: true };
}

/**
 * Only the legacy entry point opens the system's dialog without access to the guest's calendars.
 *
 * @returns {import('./device.types').CalendarService}
 */
export const createCalendar = () => ({
  async add({ title, location, notes, when }) {
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync({ title, location, notes, ...timesOf(when) });
    return 'opened';
  },
});
