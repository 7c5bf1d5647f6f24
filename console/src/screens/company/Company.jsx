import { use } from 'react';
import { useNavigate, useParams } from 'react-router';
import { IndexTabs } from '../../components/IndexTabs.jsx';
import { Page } from '../../components/Page.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { useCompany } from '../../store/company.js';
import { NotFound } from '../shell/Mishaps.jsx';
import { FeaturesContext, Slot } from '../shell/Slot.jsx';
import { ApiKeys } from './ApiKeys.jsx';
import { AuditLog } from './AuditLog.jsx';
import { Details } from './Details.jsx';
import { Team } from './Team.jsx';

export function Company() {
  const { company, to } = useCompany();
  const navigate = useNavigate();
  const { tab = '' } = useParams();
  const tabs = [
    { value: '', label: 'Details', Panel: Details },
    { value: 'team', label: 'Team', Panel: Team },
    { value: 'api-keys', label: 'API keys', Panel: ApiKeys },
    ...use(FeaturesContext).flatMap(({ companyTab }) => companyTab ?? []),
    { value: 'audit', label: 'Audit log', Panel: AuditLog },
  ];
  const open = tabs.find(({ value }) => value === tab);
  if (!open) return <NotFound />;
  return (
    <Page title="Company" lead={company.name}>
      <Sheet
        flush
        tabs={
          <IndexTabs
            label="Section"
            tabs={tabs}
            value={tab}
            onChange={(value) => navigate(to(`/company/${value}`))}
          />
        }
      >
        <open.Panel />
      </Sheet>
      {tab === '' && <Slot name="companyPanels" props={{}} />}
    </Page>
  );
}
