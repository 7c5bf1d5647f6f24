import { TextInput } from '@mantine/core';
import { listOrganisations, renameOrganisation } from '@shared-compliance/contract/host/customers';
import { Building2 } from 'lucide-react';
import { useState } from 'react';
import { QueryTable, RowTitle } from '../../components/DataTable.jsx';
import { FormDialog } from '../../components/Form.jsx';
import { RowMenu } from '../../components/RowMenu.jsx';
import { Empty } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { formatNumber } from '../../store/format.js';
import { useRouteForm } from '../../store/forms.js';
import { usePagedRoute } from '../../store/queries.js';

/** @import { Organisation } from '@shared-compliance/contract/host/customers' */

/** @param {{ search: string }} props */
export function Organisations({ search }) {
  const { params, to } = useCompany();
  const organisations = usePagedRoute(
    listOrganisations,
    { params, query: { search } },
    { topics: ['customers'] },
  );
  const [renaming, setRenaming] = useState(/** @type {Organisation | null} */ (null));
  return (
    <>
      <QueryTable
        label="Organisations"
        query={organisations}
        rowKey={({ id }) => id}
        columns={[
          {
            header: 'Organisation',
            cell: ({ id, name }) => <RowTitle to={to(`/customers?organisationId=${id}`)}>{name}</RowTitle>,
          },
          { header: 'People', width: 110, cell: ({ customerCount }) => formatNumber(customerCount) },
          { header: 'Joined', width: 110, cell: ({ joinedCount }) => formatNumber(joinedCount) },
          {
            header: 'Actions',
            actions: true,
            cell: (organisation) => (
              <RowMenu
                label={`Actions for ${organisation.name}`}
                items={[{ label: 'Rename', onClick: () => setRenaming(organisation) }]}
              />
            ),
          },
        ]}
        empty={
          <Empty icon={Building2} title={search ? 'No organisation matches' : 'No organisations yet'}>
            An organisation appears here once you invite someone who works for it.
          </Empty>
        }
      />
      {renaming && <Rename organisation={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}

/** @param {{ organisation: Organisation, onClose: () => void }} props */
function Rename({ organisation: { id, name }, onClose }) {
  const rename = useRouteForm(renameOrganisation, {
    params: { id },
    initialValues: { name },
    done: 'Organisation renamed.',
    onDone: onClose,
  });
  return (
    <FormDialog title="Rename organisation" form={rename} submitLabel="Rename" onClose={onClose}>
      <TextInput
        label="Name"
        description="Documents already sent keep the name that they were issued to."
        data-autofocus
        {...rename.field('name')}
      />
    </FormDialog>
  );
}
