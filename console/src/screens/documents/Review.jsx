import { Button, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { useEffect } from 'react';
import { RowTitle } from '../../components/DataTable.jsx';
import { focusPage } from '../../components/focus-page.js';
import { Page } from '../../components/Page.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { TYPE_LABELS } from '../../store/documents.js';
import { formatNumber, plural } from '../../store/format.js';
import { useParcels, usePublishing } from '../../store/publishing.js';
import { Addressees } from './Addressees.jsx';
import classes from './Review.module.css';

/**
 * @import { DocumentType } from '@shared-compliance/contract/documents'
 * @import { Draft } from '../../store/drafts.js'
 * @import { Upload } from '../../store/publishing.js'
 */

/** @param {{ drafts: Draft[], leftOut: number, onBack: () => void, onFinished: (uploads: Record<string, Upload>) => void }} props */
export function Review({ drafts, leftOut, onBack, onFinished }) {
  const parcels = useParcels(drafts);
  const { uploads, publish } = usePublishing();
  const people = new Set(
    parcels.data?.flatMap((parcel) => parcel.people.map(({ membershipId }) => membershipId)),
  );
  const blocked = parcels.data?.some(({ problem }) => problem);
  const finished = Object.values(uploads ?? {}).filter(({ state }) => state !== 'sending').length;

  // The button that led here has gone, and a second press of Enter must not publish unread.
  useEffect(() => focusPage(), []);

  return (
    <Page
      title="Review before publishing"
      lead={
        parcels.data &&
        `${plural(drafts.length, 'document')} for ${plural(people.size, 'person', 'people')}. Only those listed here get them, and none sees who else did.`
      }
    >
      {leftOut > 0 && (
        <Notice tone="warning">{plural(leftOut, 'file')} that cannot be published will be left out.</Notice>
      )}
      {blocked && (
        <Notice tone="warning">Some of these cannot be sent as addressed. Go back and change them.</Notice>
      )}
      <Loaded query={parcels}>
        {(all) =>
          all.map((parcel) => (
            <Sheet key={parcel.drafts[0].id}>
              <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" verticalSpacing="lg">
                <Stack gap="xs">
                  <div className="label">{plural(parcel.drafts.length, 'document')}</div>
                  {parcel.drafts.map((draft) => (
                    <Enclosure key={draft.id} draft={draft} upload={uploads?.[draft.id]} />
                  ))}
                </Stack>
                {parcel.problem ? (
                  <Notice tone="danger">{parcel.problem}</Notice>
                ) : (
                  <Addressees people={parcel.people} />
                )}
              </SimpleGrid>
            </Sheet>
          ))
        }
      </Loaded>
      <div className={classes.bar}>
        {uploads ? (
          <div className={classes.progress}>
            <Text role="status" size="sm" fw={600} mb={6}>
              Publishing: {formatNumber(finished)} of {formatNumber(drafts.length)} done. Keep this page open.
            </Text>
            <Progress aria-label="Publishing" value={(100 * finished) / drafts.length} />
          </div>
        ) : (
          <>
            <Button variant="default" onClick={onBack}>
              Back to editing
            </Button>
            <Button
              disabled={!parcels.data || blocked}
              onClick={async () => {
                const result = await publish(parcels.data ?? []);
                if (result) onFinished(result);
              }}
            >
              Publish {plural(drafts.length, 'document')}
            </Button>
          </>
        )}
      </div>
    </Page>
  );
}

/** @param {{ draft: Draft, upload?: Upload }} props */
function Enclosure({ draft: { file, values }, upload }) {
  const type = /** @type {DocumentType} */ (values.type);
  return (
    <div className={classes.enclosure} style={{ borderColor: `var(--${type})` }}>
      <div>
        <RowTitle detail={`${TYPE_LABELS[type]} · ${file.name}`}>{values.title}</RowTitle>
      </div>
      {upload?.state === 'sending' && (
        <Progress aria-label={`Sending ${file.name}`} w={72} value={100 * upload.fraction} />
      )}
      {upload?.state === 'published' && <Tag tone="success">Published</Tag>}
      {upload?.state === 'failed' && <Tag tone="danger">Not published</Tag>}
    </div>
  );
}
