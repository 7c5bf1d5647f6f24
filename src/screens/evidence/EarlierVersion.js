import { StackActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { EmptyState, ErrorState, LoadingState, useT } from '../../components';
import { asEarlier } from '../../store/evidence/history';
import { useHistory } from '../../store/evidence/hooks';
import { DocumentViewer } from '../documents/DocumentViewer';
import { CompanyScreen, reasonFor, useAppNavigation, useMembership, useParams } from '../shared';

/** @import { EarlierVersion as Earlier } from '../../store/documents/viewer' */

/**
 * Gives a function that opens one exact version, or else the current one, over the screen that is showing.
 * @returns {(documentId: string, version?: number) => void}
 */
export function useOpenVersion() {
  const navigation = useAppNavigation();
  return useCallback(
    (documentId, version) =>
      navigation.dispatch(
        version
          ? StackActions.push('Version', { documentId, version: String(version) })
          : StackActions.push('Document', { documentId }),
      ),
    [navigation],
  );
}

/** @param {{ documentId: string, version: number }} props */
function Pinned({ documentId, version }) {
  const t = useT();
  const open = useOpenVersion();
  const { history, failure, retry } = useHistory(useMembership().companyId, documentId);
  // A version never changes, and a new object would open the file again at each sync.
  const [earlier, setEarlier] = useState(/** @type {Earlier | undefined} */ (undefined));
  const sent = history?.versions.find((one) => one.version === version);
  if (sent && !earlier) setEarlier(asEarlier(sent));

  // The viewer itself explains a document that is gone.
  const isGone = ['document_withdrawn', 'not_found', 'invalid_request'].includes(failure ?? '');
  if (earlier || isGone) return <DocumentViewer documentId={documentId} earlier={earlier} />;
  return (
    <CompanyScreen scroll={false} title={t('documents.one')}>
      {history ? (
        <EmptyState
          icon="help-circle"
          title={t('evidence.notSent')}
          action={{ label: t('documents.openLatest'), onPress: () => open(documentId) }}
        />
      ) : failure ? (
        <ErrorState title={t('documents.failed')} message={t(reasonFor(failure))} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </CompanyScreen>
  );
}

export function EarlierVersion() {
  const { documentId = '', version } = useParams();
  return <Pinned key={`${documentId}/${version}`} documentId={documentId} version={Number(version)} />;
}
