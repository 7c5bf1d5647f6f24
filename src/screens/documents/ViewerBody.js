import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, IndexTabs, makeStyles, RecordGrid, space, useFormat, useT } from '../../components';
import { useMembership, useSlot } from '../shared';
import { DocumentBadges } from './DocumentBadges';
import { DocumentDetails } from './DocumentDetails';
import { SaveButton } from './SaveButton';
import { useToday } from './useToday';
import { ViewerPages } from './ViewerPages';

/** @param {{ document: import('@shared-compliance/contract/documents').Document }} props */
function Header({ document }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const { company } = useMembership();
  const today = useToday(company.timeZone);
  return (
    <View style={styles.header}>
      <RecordGrid
        compact
        records={[
          { label: t('documents.issuer'), value: company.name },
          { label: t('documents.recipient'), value: document.recipientOrgName },
          { label: t('documents.published'), value: format.dateTime(document.publishedAt), tabular: true },
          { label: t('documents.version'), value: String(document.version), tabular: true },
        ]}
      />
      <DocumentBadges document={document} today={today} />
    </View>
  );
}

/**
 * The header, and under it the pages or the details. Everything describes the file on screen, which may not
 * be the newest.
 * @param {{ opened: import('./DocumentViewer').Opened, isEarlier?: boolean }} props
 */
export function ViewerBody({ opened, isEarlier }) {
  const t = useT();
  const styles = useStyles();
  const notices = useSlot('viewerNotice');
  const [side, setSide] = useState(/** @type {'pages' | 'details'} */ ('pages'));
  const { viewer, latest, isSaved, isSuperseded, reload } = opened;
  const document = viewer.status === 'withdrawn' ? null : viewer.document;
  if (!document) return <ViewerPages opened={opened} />;

  return (
    <>
      <ScrollView tabIndex={0} style={styles.top}>
        {isSuperseded && latest && (
          <Banner
            flush
            tone="warning"
            message={t('documents.superseded', { shown: document.version, latest: latest.version })}
            action={isEarlier ? undefined : { label: t('documents.openLatest'), onPress: reload }}
          />
        )}
        {notices({ document })}
        <Header document={document} />
      </ScrollView>
      <View style={styles.sides}>
        <IndexTabs
          label={t('documents.one')}
          tabs={[
            { key: 'pages', label: t('documents.pages') },
            { key: 'details', label: t('documents.details') },
          ]}
          selected={side}
          onSelect={setSide}
          trailing={
            viewer.status === 'ready' &&
            (isSaved || !isSuperseded) && (
              <SaveButton companyId={document.companyId} documentId={document.id} isSaved={isSaved} />
            )
          }
        />
      </View>
      {/* The pages stay mounted behind the details, so the reader keeps their place. */}
      <View style={side === 'pages' ? styles.fill : styles.hidden}>
        <ViewerPages opened={opened} />
      </View>
      {side === 'details' && <DocumentDetails document={document} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Large text scrolls here, and leaves room for the pages.
  top: { flexGrow: 0, flexShrink: 0, maxHeight: '45%', backgroundColor: colors.sheet },
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  sides: { paddingTop: space.sm },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
