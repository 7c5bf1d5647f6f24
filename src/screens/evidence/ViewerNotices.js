import { awaitsAcknowledgement } from '@shared-compliance/contract/versions';
import { Banner, useFormat, useT } from '../../components';
import { selectIsOffline } from '../../store/connection/selectors';
import { selectConfirmedAt } from '../../store/documents/selectors';
import { acknowledge } from '../../store/evidence/history';
import { useEvidence, useHistory } from '../../store/evidence/hooks';
import { useAppSelector } from '../../store/hooks';
import { useAction } from '../shared';

/** @import { ForDocument } from '../navigation/feature' */

/** Stays until it is acknowledged. Without the history, as when offline, it can still say why. @param {ForDocument} props */
function Correction({ document }) {
  const t = useT();
  const confirm = useAction(() => acknowledge(document), t('evidence.correction.done'));
  const { companyId, id, version, reason = '' } = document;
  const { history, failure } = useHistory(companyId, id);

  if (!history) {
    return failure ? (
      <Banner flush icon="edit-3" title={t('evidence.correction.why', { version })} message={reason} />
    ) : null;
  }
  const { versions } = history;
  if (!awaitsAcknowledgement(versions) || versions[versions.length - 1].version !== version) return null;

  return (
    <Banner
      flush
      icon="edit-3"
      title={t('evidence.correction.replaces', { version, earlier: versions[versions.length - 2].version })}
      message={reason}
      action={{ label: t('evidence.correction.acknowledge'), ...confirm }}
    />
  );
}

/** What a reader must know before relying on the pages. @param {ForDocument} props */
export function ViewerNotices({ document }) {
  const t = useT();
  const format = useFormat();
  const { companyId, id, version } = document;
  const flag = useEvidence(companyId, 'flags')[id];
  const confirmedAt = useAppSelector((state) =>
    selectIsOffline(state) ? selectConfirmedAt(state, companyId) : null,
  );
  return (
    <>
      {confirmedAt !== null && (
        <Banner
          flush
          tone="neutral"
          icon="clock"
          message={t('evidence.confirmed', { time: format.dateTime(confirmedAt) })}
        />
      )}
      {version > 1 && <Correction document={document} />}
      {flag && <Banner flush tone="warning" icon="flag" message={t(`evidence.flag.${flag}`)} />}
    </>
  );
}
