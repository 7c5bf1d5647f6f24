import { LayoutList } from 'lucide-react';
import { Overview } from './Overview.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 10,
  nav: { label: 'Overview', path: '', icon: LayoutList },
  routes: [{ index: true, element: <Overview /> }],
};
