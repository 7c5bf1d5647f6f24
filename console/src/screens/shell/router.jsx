import { createBrowserRouter } from 'react-router';
import { Doorway } from '../../components/Doorway.jsx';
import { OpenLink } from '../sign-in/OpenLink.jsx';
import { Setup } from '../sign-in/Setup.jsx';
import { Crashed, NotFound } from './Mishaps.jsx';
import { SignedIn } from './SignedIn.jsx';
import { FeaturesContext } from './Slot.jsx';

/** @type {import('./Slot.jsx').Feature[]} Each folder of screens joins through its `feature.jsx`. */
const features = Object.values(import.meta.glob('../*/feature.jsx', { eager: true, import: 'default' }));
features.sort((a, b) => a.order - b.order);

export const router = createBrowserRouter(
  [
    {
      errorElement: (
        <Doorway title="Supplier console">
          <Crashed />
        </Doorway>
      ),
      children: [
        { path: 'sign-in', element: <OpenLink /> },
        { path: 'setup', element: <Setup /> },
        {
          path: ':companyId?',
          element: (
            <FeaturesContext value={features}>
              <SignedIn />
            </FeaturesContext>
          ),
          children: [
            {
              errorElement: <Crashed />,
              children: [
                ...features.flatMap(({ routes = [] }) => routes),
                { path: '*', element: <NotFound /> },
              ],
            },
          ],
        },
      ],
    },
  ],
  { basename: '/console' },
);
