import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useRef } from 'react';
import { LoadingState, useT, useToast } from '../../components';
import { selectActiveCompanyId, selectMembership } from '../../store/companies/selectors';
import { companyChosen } from '../../store/companies/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { syncAll } from '../../store/sync/thunks';
import { CompanyContext } from '../shared/company';
import { useAppNavigation, useParams } from '../shared/navigation';
import { TAB_BACK_BEHAVIOUR } from '../shared/platform';
import { useWide } from '../shared/useWide';
import { PAGES, TABS } from './features';
import { STACK_OPTIONS } from './options';
import { TabBar } from './TabBar';
import { withOpenAsStep } from './tabRouter';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
  const t = useT();
  return (
    <Tab.Navigator
      backBehavior={TAB_BACK_BEHAVIOUR}
      UNSTABLE_router={TAB_BACK_BEHAVIOUR === 'fullHistory' ? withOpenAsStep : undefined}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: useWide() ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, title, component }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
      ))}
    </Tab.Navigator>
  );
}

/**
 * Makes the address's company the active one, and leaves when the guest has no membership of it.
 * @param {string} companyId
 */
function useOpenCompany(companyId) {
  const t = useT();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const membership = useAppSelector((state) => selectMembership(state, companyId));
  const isActive = useAppSelector(selectActiveCompanyId) === companyId;
  const name = membership?.company.name;
  const lastName = useRef(name);

  useEffect(() => {
    if (isFocused && name && !isActive) dispatch(companyChosen(companyId));
  }, [dispatch, companyId, name, isActive, isFocused]);

  useEffect(() => {
    if (name) lastName.current = name;
    if (name || !isFocused) return;
    let isWaiting = true;
    const company = lastName.current;
    // A link can name a company whose invitation this device has not heard of yet.
    void Promise.resolve(company || dispatch(syncAll())).then(() => {
      if (!isWaiting) return;
      if (company) toast(t('companies.accessEnded', { company }), 'danger');
      navigation.reset({ routes: [{ name: 'Start' }] });
    });
    return () => void (isWaiting = false);
  }, [dispatch, navigation, name, isFocused, t, toast]);

  return isActive ? membership : undefined;
}

/** One company's screens. They exist only while it is the active company, so none can show another's records. */
export function CompanyNavigator() {
  const t = useT();
  const { companyId = '' } = useParams();
  const membership = useOpenCompany(companyId);
  if (!membership) return <LoadingState />;
  return (
    <CompanyContext key={membership.id} value={membership}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {PAGES.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
        ))}
      </Stack.Navigator>
    </CompanyContext>
  );
}
