import { View } from 'react-native';
import { CompanyLogo, Icon, makeStyles, radius, space, Touchable, useT, useTheme } from '../../components';
import { selectMemberships } from '../../store/companies/selectors';
import { useAppSelector } from '../../store/hooks';
import { hasUnread, useMembership } from './company';
import { useAppNavigation } from './navigation';

/** The logo on the spine. With several companies it leads to the picker, and marks news from the others. */
export function CompanySwitch() {
  const t = useT();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, company } = useMembership();
  const isOnlyOne = useAppSelector((state) => selectMemberships(state).length === 1);
  const count = useAppSelector(
    (state) => selectMemberships(state).filter((other) => other.id !== id && hasUnread(other)).length,
  );
  const logo = <CompanyLogo name={company.name} uri={company.logoUrl} size={40} />;
  if (isOnlyOne) return logo;
  return (
    <Touchable
      pressedColor={colors.spinePressed}
      onPress={() => navigation.popTo('Companies')}
      style={styles.button}
    >
      <View>
        {logo}
        {count > 0 && <View style={styles.dot} />}
      </View>
      <View role="img" aria-label={t('companies.all', { count })}>
        <Icon name="chevron-down" size={16} color="onSpineMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    margin: -space.xs,
    marginRight: -space.sm,
    padding: space.xs,
    borderRadius: radius.corner,
  },
  dot: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: colors.spine,
    backgroundColor: colors.onSpineMuted,
  },
}));
