import { VisitDetail } from './VisitDetail';
import { VisitsTab } from './VisitsTab';

/** @type {import('../navigation/feature').Feature} */
export const visits = {
  tab: { name: 'Visits', path: 'visits', title: 'visits.title', icon: 'map-pin', component: VisitsTab },
  screens: [{ name: 'Visit', path: 'visits/:visitId', title: 'visits.one', component: VisitDetail }],
};
