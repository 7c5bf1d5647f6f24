/** @returns {import('./device.types').CalendarService} */
export const createCalendar = () => ({
  async add(event) {
    // Loaded on first use, to keep the library out of the app's start.
    const { toIcs } = await import('./calendar.ics');
    const link = document.createElement('a');
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(toIcs(event))}`;
    link.download = 'visit.ics';
    link.click();
    return 'downloaded';
  },
});
