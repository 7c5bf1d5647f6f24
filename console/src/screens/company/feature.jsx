import { Building2 } from 'lucide-react';
import { Company } from './Company.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 70,
  nav: { label: 'Company', path: '/company', icon: Building2 },
  routes: [{ path: 'company/:tab?', element: <Company /> }],
};
