import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { EmptyState, makeStyles, useT } from '../../components';
import { selectDocuments } from '../../store/documents/selectors';
import { useAppSelector } from '../../store/hooks';
import { CompanyScreen, useAppNavigation, useMembership, useParams, useRefresh, useWide } from '../shared';
import { DocumentList } from './DocumentList';
import { DocumentPane } from './DocumentViewer';

export function DocumentsTab() {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { companyId, company } = useMembership();
  const isWide = useWide();
  const { open } = useParams();
  const hasDocuments = useAppSelector((state) => selectDocuments(state, companyId).length > 0);
  const isSplit = isWide && (hasDocuments || Boolean(open));
  const refresh = useRefresh();

  const onOpen = useCallback(
    (/** @type {string} */ documentId) =>
      isWide ? navigation.setParams({ open: documentId }) : navigation.navigate('Document', { documentId }),
    [navigation, isWide],
  );

  // Turning a tablet upright must not close what is being read.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isWide || !open || !isFocused) return;
    navigation.setParams({ open: undefined });
    onOpen(open);
  }, [navigation, isWide, open, isFocused, onOpen]);

  return (
    <CompanyScreen scroll={false} title={t('documents.title')} actions={refresh.button}>
      <View style={styles.panes}>
        <View style={isSplit ? styles.list : styles.fill}>
          <DocumentList
            companyId={companyId}
            timeZone={company.timeZone}
            selectedId={isWide ? open : undefined}
            refresh={refresh}
            onOpen={onOpen}
          />
        </View>
        {isSplit && (
          <View style={styles.fill}>
            {open ? (
              <DocumentPane
                key={open}
                documentId={open}
                onClose={() => navigation.setParams({ open: undefined })}
              />
            ) : (
              <EmptyState icon="file-text" tone="neutral" title={t('documents.noneOpen')} />
            )}
          </View>
        )}
      </View>
    </CompanyScreen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: '42%', maxWidth: 500, borderRightWidth: 1, borderColor: colors.rule },
}));
