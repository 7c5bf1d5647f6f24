import { Button, useFormat, useT } from '../../components';
import { Timeline } from '../../components/Timeline';

/**
 * The versions of one document, newest first.
 * @param {{ versions: import('@shared-compliance/contract/versions').SentVersion[], timeZone?: string,
 *   shown?: number, onOpen?: (version: number) => void }} props With `onOpen`, all but the `shown` one can be opened.
 */
export function VersionTimeline({ versions, timeZone, shown, onOpen }) {
  const t = useT();
  const format = useFormat();
  /** @param {string} key @param {string} at */
  const dated = (key, at) => t(key, { time: format.dateTime(at, timeZone) });
  const moments = versions.map(({ version, reason, sentAt, openedAt, acknowledgedAt }, index) => ({
    title: t('evidence.version', { version }),
    current: index === versions.length - 1,
    note: reason ?? undefined,
    lines: [
      dated('evidence.sent', sentAt),
      openedAt ? dated('evidence.opened', openedAt) : t('evidence.unopened'),
      ...(acknowledgedAt ? [dated('evidence.acknowledged', acknowledgedAt)] : []),
    ],
    action: onOpen && version !== shown && (
      <Button
        compact
        variant="secondary"
        label={t('evidence.openVersion', { version })}
        onPress={() => onOpen(version)}
      />
    ),
  }));
  return <Timeline moments={moments.reverse()} />;
}
