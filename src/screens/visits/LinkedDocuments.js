import { useCallback } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Sheet, useT } from '../../components';
import { useAppSelector } from '../../store/hooks';
import { selectLinkedDocuments } from '../../store/visits/selectors';
import { DocumentRow } from '../documents/DocumentRow';
import { useToday } from '../documents/useToday';
import { useGo, useMembership } from '../shared';

/** @param {{ visit: import('@shared-compliance/contract/visits').Visit }} props */
export function LinkedDocuments({ visit }) {
  const t = useT();
  const go = useGo();
  const today = useToday(useMembership().company.timeZone);
  const documents = useAppSelector((state) => selectLinkedDocuments(state, visit), shallowEqual);
  const open = useCallback((/** @type {string} */ documentId) => go('Document', { documentId }), [go]);
  if (documents.length === 0) return null;
  return (
    <Sheet title={t('visits.documents')}>
      {/* Each row draws the rule under it, and the last is tucked under the sheet's own edge. */}
      <View style={{ marginBottom: -1 }}>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} today={today} selected={false} onOpen={open} />
        ))}
      </View>
    </Sheet>
  );
}
