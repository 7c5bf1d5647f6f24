/** What stands in for a screen's content when there is none to show. Each fills the space it is given. */
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Button } from './Button';
import { Icon } from './Icon';
import { useT } from './intl';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { makeStyles, radius, space, useTheme } from './theme';

/**
 * @typedef {object} StateProps
 * @property {string} title
 * @property {string} [message] What to do next.
 * @property {import('./Icon').IconName} [icon]
 * @property {import('./theme').Tone} [tone]
 * @property {Parameters<typeof Button>[0]} [action]
 */

/** @param {StateProps} props */
export function EmptyState({ title, message, icon = 'inbox', tone = 'accent', action }) {
  const { tones } = useTheme();
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <View>
        <View style={[styles.tab, { backgroundColor: tones[tone].text }]} />
        <View style={styles.folder}>
          <Icon name={icon} size={28} color={tone} />
        </View>
      </View>
      <View role="status" style={styles.words}>
        <Text variant="heading" level={2} style={styles.centred}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="muted" style={styles.centred}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

/** @param {Partial<StateProps> & { onRetry: () => void, busy?: boolean }} props */
export function ErrorState({ onRetry, busy, ...state }) {
  const t = useT();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.errorTitle')}
      message={t('common.errorMessage')}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry, busy }}
      {...state}
    />
  );
}

/** @param {{ label?: string, fraction?: number }} props With a fraction, a bar replaces the spinner. */
export function LoadingState({ label, fraction }) {
  const t = useT();
  const { colors } = useTheme();
  const styles = useStyles();
  const words = label ?? t('common.loading');
  return (
    <View style={styles.state}>
      {fraction === undefined ? (
        <ActivityIndicator aria-label={words} size="large" color={colors.accent} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={words} fraction={fraction} />
        </View>
      )}
      <Text variant="detail" color="muted" tabular style={styles.centred}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  tab: { width: 32, height: 8, borderTopLeftRadius: radius.tab, borderTopRightRadius: radius.tab },
  folder: {
    width: 80,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.corner,
    borderTopLeftRadius: 0,
  },
  words: { gap: space.sm, maxWidth: 380 },
  centred: { textAlign: 'center' },
  progress: { width: 220 },
}));
