import { phone } from './phone';

export const expoCalendar = {
  requestCalendarPermissionsAsync: () => phone.ask('calendar'),
  createEventInCalendarAsync: async (event) => void phone.calendarEvents.push(event),
};

export const expoKeepAwake = {
  activateKeepAwakeAsync: async (tag) => void phone.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => void phone.wakeLocks.delete(tag),
};

/** The configuration that a real build embeds. */
export function expoConstants() {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.config')();
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, executionEnvironment: 'bare', expoConfig },
  };
}
