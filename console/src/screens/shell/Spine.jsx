import { Menu, Text, VisuallyHidden } from '@mantine/core';
import { Check, ChevronsUpDown, LogOut } from 'lucide-react';
import { Link, NavLink } from 'react-router';
import { CompanyMark } from '../../components/CompanyMark.jsx';
import { useCompany } from '../../store/company.js';
import { useSignOut } from '../../store/session.js';
import classes from './Shell.module.css';

/** @param {{ companies: import('@shared-compliance/contract/companies').Company[] }} props */
export function CompanySwitcher({ companies }) {
  const { company } = useCompany();
  const name = (
    <>
      <CompanyMark company={company} size={36} />
      <Text component="span" fw={700} lh={1.2} lineClamp={3} flex={1}>
        {company.name}
      </Text>
    </>
  );
  if (companies.length === 1) return <div className={classes.company}>{name}</div>;
  return (
    <Menu position="bottom-start" width={280}>
      <Menu.Target>
        <button type="button" className={classes.company}>
          {name}
          <VisuallyHidden>Switch company</VisuallyHidden>
          <ChevronsUpDown size={16} />
        </button>
      </Menu.Target>
      <Menu.Dropdown>
        {companies.map((other) => (
          <Menu.Item
            key={other.id}
            component={Link}
            to={`/${other.id}`}
            aria-current={other.id === company.id}
            leftSection={<CompanyMark company={other} size={28} />}
            rightSection={other.id === company.id && <Check size={16} />}
          >
            {other.name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/** @param {NonNullable<import('./Slot.jsx').Feature['nav']>} props */
export function SpineLink({ label, path, icon: Icon, useCount = () => 0 }) {
  const { to } = useCompany();
  const count = useCount() ?? 0;
  return (
    <NavLink to={to(path)} end={path === ''} className={classes.link}>
      <Icon size={18} />
      {label}{' '}
      {count > 0 && (
        <span className={classes.count}>
          {count > 99 ? '99+' : count} <VisuallyHidden>waiting</VisuallyHidden>
        </span>
      )}
    </NavLink>
  );
}

export function Account() {
  const { user } = useCompany();
  const signOut = useSignOut();
  return (
    <div className={classes.account}>
      <Text size="sm" px="sm" truncate title={user.email}>
        {user.email}
      </Text>
      <button type="button" className={classes.link} onClick={() => signOut.mutate()}>
        <LogOut size={18} /> Sign out
      </button>
    </div>
  );
}
