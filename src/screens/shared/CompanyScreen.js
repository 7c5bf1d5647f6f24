import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Screen } from '../../components';
import { useMembership } from './company';
import { CompanySwitch } from './CompanySwitch';
import { useAppNavigation } from './navigation';
import { useSlot } from './slots';
import { StatusBanners } from './StatusBanners';
import { useWide } from './useWide';

/**
 * The frame of every screen within a company. It names the company, shows the offline banner, and has a
 * back button unless it is a tab.
 * @param {import('../../components/Screen').ScreenProps} props
 */
export function CompanyScreen({ banner, ...screen }) {
  const { company } = useMembership();
  const navigation = useAppNavigation();
  const companyBanners = useSlot('companyBanner');
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useWide();
  return (
    <Screen
      overline={company.name}
      leading={<CompanySwitch />}
      onBack={isTab ? undefined : () => navigation.goBack()}
      aboveTabs={isTab && !isWide}
      banner={
        <>
          <StatusBanners />
          {companyBanners({})}
          {banner}
        </>
      }
      {...screen}
    />
  );
}
