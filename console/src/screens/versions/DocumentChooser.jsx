import { Stack, Text } from '@mantine/core';
import { listHostedDocuments } from '@shared-compliance/contract/host/library';
import { DOCUMENT_TYPES } from '@shared-compliance/contract/documents';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { QueryTable, RowTitle } from '../../components/DataTable.jsx';
import { Dialog } from '../../components/Dialog.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Empty, Notice } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { usePagedRoute } from '../../store/queries.js';
import { StandingTag } from '../documents/DocumentCells.jsx';
import { TypeSelect } from '../documents/DocumentFields.jsx';

/**
 * Finds one of the company's published documents.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.lead
 * @param {string} props.type The type that is shown first.
 * @param {(document: import('@shared-compliance/contract/host/documents').HostedDocument) => import('react').ReactNode} props.action
 * @param {Error | null} props.error Why the last choice failed.
 * @param {() => void} props.onClose
 */
export function DocumentChooser({ title, lead, type: firstType, action, error, onClose }) {
  const { params, clock } = useCompany();
  const [search, setSearch] = useState('');
  const [chosenType, setType] = useState(firstType);
  const type = DOCUMENT_TYPES.find((known) => known === chosenType);
  const documents = usePagedRoute(
    listHostedDocuments,
    { params, query: { status: 'published', type, search } },
    { topics: ['documents'] },
  );
  return (
    <Dialog title={title} size={760} onClose={onClose}>
      <Stack>
        <Text size="sm">{lead}</Text>
        {error && <Notice tone="danger">{error.message}</Notice>}
        <Sheet
          flush
          toolbar={
            <>
              <SearchField label="Search title, reference, product or lot" onSearch={setSearch} />
              <TypeSelect
                aria-label="Type"
                blank="All types"
                value={chosenType}
                onChange={(event) => setType(event.currentTarget.value)}
              />
            </>
          }
        >
          <QueryTable
            label="Published documents"
            query={documents}
            rowKey={({ id }) => id}
            edge={(document) => document.type}
            columns={[
              {
                header: 'Document',
                cell: (document) => (
                  <RowTitle
                    detail={
                      <>
                        {[
                          clock.date(document.publishedAt),
                          document.reference,
                          document.product,
                          document.lot,
                        ]
                          .filter(Boolean)
                          .join(' · ')}{' '}
                        <StandingTag document={document} />
                      </>
                    }
                  >
                    {document.title}
                  </RowTitle>
                ),
              },
              { header: 'Choose', actions: true, cell: action },
            ]}
            empty={
              <Empty icon={SearchX} title="No document matches">
                Try other words or another type.
              </Empty>
            }
          />
        </Sheet>
      </Stack>
    </Dialog>
  );
}
