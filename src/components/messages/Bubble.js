import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { useFormat, useT } from '../intl';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';

const STATE_ICONS = /** @type {const} */ ({ sending: 'clock', sent: 'check', failed: 'alert-circle' });

/**
 * @typedef {object} BubbleProps
 * @property {string} id
 * @property {string} body
 * @property {string} sender
 * @property {string | number} at
 * @property {boolean} own Only the guest's own messages show a state.
 * @property {keyof typeof STATE_ICONS} state
 * @property {boolean} opensRun The first of several from one sender, which carries the name.
 * @property {(id: string) => void} onRetry
 * @property {(id: string) => void} onDiscard
 */

export const Bubble = memo(function Bubble(
  /** @type {BubbleProps} */ { id, body, sender, at, own, state, opensRun, onRetry, onDiscard },
) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const failed = state === 'failed';
  const filled = own && state === 'sent';
  const quiet = filled ? 'onAccent' : failed ? 'danger' : 'muted';
  const status = own ? t(`messages.state.${state}`) : '';
  return (
    <View style={[styles.line, own && styles.ownLine, opensRun && styles.opensRun]}>
      {opensRun && (
        <Text variant="label" color="muted" aria-hidden>
          {sender}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={[sender, body, format.time(at), status].filter(Boolean).join(', ')}
        style={[
          styles.bubble,
          own && styles[state],
          opensRun && (own ? styles.ownCorner : styles.theirCorner),
        ]}
      >
        <Text selectable color={filled ? 'onAccent' : 'ink'}>
          {body}
        </Text>
        <View style={styles.facts}>
          <Text variant="caption" color={quiet} tabular>
            {format.time(at)}
          </Text>
          {own && (
            <>
              <Icon name={STATE_ICONS[state]} size={14} color={quiet} />
              <Text variant="caption" color={quiet} weight={failed ? 'bold' : undefined}>
                {status}
              </Text>
            </>
          )}
        </View>
      </View>
      {failed && (
        <View style={styles.actions}>
          <Button compact variant="quiet" label={t('messages.discard')} onPress={() => onDiscard(id)} />
          <Button
            compact
            variant="secondary"
            icon="rotate-cw"
            label={t('messages.retry')}
            onPress={() => onRetry(id)}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  line: { alignItems: 'flex-start', gap: space.xs, paddingTop: space.xs },
  ownLine: { alignItems: 'flex-end' },
  opensRun: { paddingTop: space.md },
  bubble: {
    maxWidth: '86%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.corner,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  theirCorner: { borderTopLeftRadius: 0 },
  ownCorner: { borderTopRightRadius: 0 },
  sent: { backgroundColor: colors.accent, borderColor: colors.accent },
  sending: { backgroundColor: tones.accent.wash, borderColor: colors.accent, borderStyle: 'dashed' },
  failed: { backgroundColor: tones.danger.wash, borderColor: tones.danger.text },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs },
}));
