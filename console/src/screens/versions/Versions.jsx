import { Button, Text, Timeline } from '@mantine/core';
import { getHostedFile } from '@shared-compliance/contract/host/documents';
import { listHostedVersions } from '@shared-compliance/contract/host/versions';
import { Eye } from 'lucide-react';
import { useState } from 'react';
import { PdfPreview } from '../../components/PdfPreview.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Loaded } from '../../components/States.jsx';
import { urlOf } from '../../store/api.js';
import { useCompany } from '../../store/company.js';
import { formatNumber } from '../../store/format.js';
import { useRoute } from '../../store/queries.js';

/** @param {{ document: import('@shared-compliance/contract/host/documents').HostedDocument }} props */
export function Versions({ document }) {
  const { clock } = useCompany();
  const params = { id: document.id };
  const versions = useRoute(listHostedVersions, { params }, { topics: ['documents'] });
  const [previewed, setPreviewed] = useState(0);
  return (
    <Sheet title="Versions">
      <Loaded query={versions}>
        {({ items }) => (
          <Timeline active={0} bulletSize={14} lineWidth={2}>
            {[...items]
              .reverse()
              .map(({ version, publishedAt, reason, sentCount, openedCount, acknowledgedCount }) => (
                <Timeline.Item
                  key={version}
                  title={
                    <Text size="sm" fw={600} lh={1}>
                      Version {version}
                    </Text>
                  }
                >
                  {reason && (
                    <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
                      {reason}
                    </Text>
                  )}
                  <Text size="sm" c="dimmed">
                    {clock.dateTime(publishedAt)}
                    <br />
                    Opened by {formatNumber(openedCount)} of {formatNumber(sentCount)}
                    {version > 1 && `, acknowledged by ${formatNumber(acknowledgedCount)}`}
                  </Text>
                  {version !== document.version && (
                    <Button
                      variant="subtle"
                      px="xs"
                      ml={-8}
                      leftSection={<Eye size={16} />}
                      onClick={() => setPreviewed(version)}
                    >
                      View version {version}
                    </Button>
                  )}
                </Timeline.Item>
              ))}
          </Timeline>
        )}
      </Loaded>
      {previewed > 0 && (
        <PdfPreview
          title={`${document.title}, version ${previewed}`}
          source={urlOf(getHostedFile, { params, query: { version: previewed } })}
          onClose={() => setPreviewed(0)}
        />
      )}
    </Sheet>
  );
}
