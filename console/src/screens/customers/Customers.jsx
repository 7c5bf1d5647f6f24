import { Button } from '@mantine/core';
import { CUSTOMER_FILTERS, listCustomers } from '@shared-compliance/contract/host/customers';
import { FileSpreadsheet, SearchX, UserPlus, Users, X } from 'lucide-react';
import { Link } from 'react-router';
import { QueryTable, RowTitle } from '../../components/DataTable.jsx';
import { IndexTabs } from '../../components/IndexTabs.jsx';
import { Page } from '../../components/Page.jsx';
import { RowMenu } from '../../components/RowMenu.jsx';
import { SearchField } from '../../components/SearchField.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Empty } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { useFilters } from '../../store/filters.js';
import { ERASED, formatNumber } from '../../store/format.js';
import { usePagedRoute } from '../../store/queries.js';
import { useCustomerActions } from './customer-actions.jsx';
import { MembershipTag } from './MembershipTag.jsx';
import { Organisations } from './Organisations.jsx';

export function Customers() {
  const { params, to } = useCompany();
  const [{ show, search, organisationId }, filter] = useFilters({
    show: 'current',
    search: '',
    organisationId: '',
  });
  const status = CUSTOMER_FILTERS.find((known) => known === show) ?? 'current';
  const customers = usePagedRoute(
    listCustomers,
    { params, query: { search, status, organisationId } },
    { topics: ['customers', 'documents'] },
  );
  const actions = useCustomerActions();
  const counts = customers.data?.counts;
  const filtered = search || organisationId || status !== 'current';

  return (
    <Page
      title="Customers"
      lead="Only people whom you invite can sign in and see what you send them."
      actions={
        <>
          <Button
            component={Link}
            to={to('/customers/import')}
            variant="default"
            leftSection={<FileSpreadsheet size={16} />}
          >
            Import a list
          </Button>
          <Button leftSection={<UserPlus size={16} />} onClick={actions.invite}>
            Invite customer
          </Button>
        </>
      }
    >
      <Sheet
        flush
        tabs={
          <IndexTabs
            label="Show"
            value={show}
            onChange={(value) =>
              filter({ show: value, ...(value === 'organisations' && { organisationId: '' }) })
            }
            tabs={[
              {
                value: 'current',
                label: 'Everyone',
                count: counts && formatNumber(counts.invited + counts.active),
              },
              { value: 'organisations', label: 'By organisation' },
              { value: 'invited', label: 'Not joined', count: counts && formatNumber(counts.invited) },
              { value: 'revoked', label: 'Revoked', count: counts && formatNumber(counts.revoked) },
            ]}
          />
        }
        toolbar={
          <>
            <SearchField
              label={
                show === 'organisations' ? 'Search organisations' : 'Search name, e-mail or organisation'
              }
              value={search}
              onSearch={(text) => filter({ search: text })}
            />
            {organisationId && (
              <Button
                variant="light"
                maw="100%"
                rightSection={<X size={16} aria-label="Show all organisations" role="img" />}
                onClick={() => filter({ organisationId: '' })}
              >
                {customers.data?.items[0]?.organisation ?? 'One organisation'}
              </Button>
            )}
          </>
        }
      >
        {show === 'organisations' ? (
          <Organisations search={search} />
        ) : (
          <QueryTable
            label="Customers"
            query={customers}
            rowKey={(customer) => customer.id}
            columns={[
              {
                header: 'Customer',
                cell: ({ id, displayName, invitedEmail }) => (
                  <RowTitle to={to(`/customers/${id}`)} detail={invitedEmail}>
                    {displayName || ERASED}
                  </RowTitle>
                ),
              },
              { header: 'Organisation', width: '28%', cell: (customer) => customer.organisation },
              {
                header: 'Status',
                width: 100,
                cell: (customer) => <MembershipTag status={customer.status} />,
              },
              {
                header: 'Opened',
                width: 110,
                cell: ({ openedCount, documentCount }) =>
                  documentCount > 0
                    ? `${formatNumber(openedCount)} of ${formatNumber(documentCount)}`
                    : 'None sent',
              },
              {
                header: 'Actions',
                actions: true,
                cell: (customer) => (
                  <RowMenu label={`Actions for ${customer.displayName}`} items={actions.for(customer)} />
                ),
              },
            ]}
            empty={
              filtered ? (
                <Empty icon={SearchX} title="No customer matches">
                  Try other words, or another tab.
                </Empty>
              ) : (
                <Empty icon={Users} title="No customers yet">
                  Invite one by e-mail, or import a whole list from CSV or Excel.
                </Empty>
              )
            }
          />
        )}
      </Sheet>
      {actions.dialog}
    </Page>
  );
}
