import { ActionIcon } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { CloudOff, Menu, X } from 'lucide-react';
import { use, useEffect, useMemo, useRef, useState } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { CompanyContext, workingFor } from '../../store/company.js';
import { useLiveUpdates } from '../../store/live.js';
import { remember } from '../../store/remembered.js';
import classes from './Shell.module.css';
import { FeaturesContext } from './Slot.jsx';
import { Account, CompanySwitcher, SpineLink } from './Spine.jsx';

/**
 * @import { User } from '@shared-compliance/contract/auth'
 * @import { Company } from '@shared-compliance/contract/companies'
 */

/** @param {{ company: Company, companies: Company[], user: User }} props */
export function Shell({ company, companies, user }) {
  const open = useMemo(() => workingFor(company, user), [company, user]);
  const connected = useLiveUpdates(company.id);
  const [unfolded, setUnfolded] = useState(false);
  const main = useRef(/** @type {HTMLElement | null} */ (null));
  const { pathname } = useLocation();

  useEffect(() => remember({ companyId: company.id }), [company.id]);
  useDidUpdate(() => {
    setUnfolded(false);
    // As after a page load, the keyboard starts at the new page, unless that page has placed the focus.
    if (!main.current?.contains(document.activeElement)) main.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <CompanyContext value={open}>
      <div className={classes.shell}>
        <header className={`${classes.spine} no-print`} data-unfolded={unfolded || undefined}>
          <button type="button" className={classes.skip} onClick={() => main.current?.focus()}>
            Skip to content
          </button>
          <div className={classes.top}>
            <CompanySwitcher companies={companies} />
            <ActionIcon
              className={classes.burger}
              aria-label="Menu"
              aria-expanded={unfolded}
              onClick={() => setUnfolded(!unfolded)}
            >
              {unfolded ? <X /> : <Menu />}
            </ActionIcon>
          </div>
          <div className={classes.fold}>
            <nav aria-label="Console" className={classes.links} onClick={() => setUnfolded(false)}>
              {use(FeaturesContext).map(({ nav }) => nav && <SpineLink key={nav.path} {...nav} />)}
            </nav>
            <Account />
          </div>
        </header>
        <main ref={main} tabIndex={-1} className={classes.main}>
          <div role="status" className={`${classes.offline} no-print`}>
            {!connected && (
              <p>
                <CloudOff size={16} /> No connection. This page may be out of date, and will catch up by
                itself.
              </p>
            )}
          </div>
          <div className={classes.content}>
            <Outlet />
          </div>
        </main>
      </div>
      <ScrollRestoration />
    </CompanyContext>
  );
}
