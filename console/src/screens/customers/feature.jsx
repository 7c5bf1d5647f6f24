import { Users } from 'lucide-react';
import { CustomerPage } from './CustomerPage.jsx';
import { Customers } from './Customers.jsx';
import { ImportCustomers } from './ImportCustomers.jsx';

/** @type {import('../shell/Slot.jsx').Feature} */
export default {
  order: 40,
  nav: { label: 'Customers', path: '/customers', icon: Users },
  routes: [
    { path: 'customers', element: <Customers /> },
    { path: 'customers/import', element: <ImportCustomers /> },
    { path: 'customers/:membershipId', element: <CustomerPage /> },
  ],
};
