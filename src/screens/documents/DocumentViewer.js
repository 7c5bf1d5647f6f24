import { View } from 'react-native';
import { IconButton, makeStyles, space, Text, useT } from '../../components';
import { useDocumentViewer } from '../../store/documents/hooks';
import { CompanyScreen, useMembership, useParams } from '../shared';
import { ShareButton } from './ShareButton';
import { ViewerBody } from './ViewerBody';

/** @typedef {ReturnType<typeof useDocumentViewer>} Opened */

/** @param {Opened} opened */
const titleOf = ({ viewer }) => (viewer.status === 'withdrawn' ? undefined : viewer.document?.title);

/**
 * A document on a screen of its own.
 * @param {{ documentId: string, earlier?: import('../../store/documents/viewer').EarlierVersion }} props
 *   `earlier` must keep its identity between renders.
 */
export function DocumentViewer({ documentId, earlier }) {
  const t = useT();
  const opened = useDocumentViewer(useMembership().companyId, documentId, earlier);
  return (
    <CompanyScreen
      scroll={false}
      title={titleOf(opened) ?? t('documents.one')}
      actions={<ShareButton onSpine viewer={opened.viewer} />}
    >
      <ViewerBody opened={opened} isEarlier={earlier !== undefined} />
    </CompanyScreen>
  );
}

export function DocumentScreen() {
  const { documentId = '' } = useParams();
  return <DocumentViewer key={documentId} documentId={documentId} />;
}

/**
 * A document beside the list.
 * @param {{ documentId: string, onClose: () => void }} props
 */
export function DocumentPane({ documentId, onClose }) {
  const t = useT();
  const styles = useStyles();
  const opened = useDocumentViewer(useMembership().companyId, documentId);
  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading" level={2} numberOfLines={2} style={styles.title}>
          {titleOf(opened) ?? t('documents.one')}
        </Text>
        <ShareButton viewer={opened.viewer} />
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </View>
      <ViewerBody opened={opened} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.sheet,
  },
  title: { flex: 1 },
}));
