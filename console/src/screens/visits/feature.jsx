import { CalendarDays } from 'lucide-react';
import { DayList } from './DayList.jsx';
import { TodaysVisits } from './TodaysVisits.jsx';
import { ChangeVisit, PlanVisit } from './VisitForm.jsx';
import { VisitPage } from './VisitPage.jsx';
import { Visits } from './Visits.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 50,
  nav: { label: 'Visits', path: '/visits', icon: CalendarDays },
  routes: [
    { path: 'visits', element: <Visits /> },
    { path: 'visits/plan', element: <PlanVisit /> },
    { path: 'visits/day', element: <DayList /> },
    { path: 'visits/:visitId', element: <VisitPage /> },
    { path: 'visits/:visitId/change', element: <ChangeVisit /> },
  ],
  slots: { overview: TodaysVisits },
};
