import { randomId } from '@mantine/hooks';
import { changeVisit, planVisit } from '@shared-compliance/contract/host/visits';
import { dayPhase } from '@shared-compliance/contract/visit-day';
import { useState } from 'react';
import { useCompany } from './company.js';
import { useRouteForm } from './forms.js';
import { addressingOf, personChoice } from './recipients.js';
import { guestName } from './visits.js';

/** @import { Site } from '@shared-compliance/contract/host/sites' */
/** @import { HostedVisit } from '@shared-compliance/contract/host/visits' */

/** Each row of a list has a key, so that removing one leaves the others' inputs alone. @template T @param {T} row */
export const keyed = (row) => ({ ...row, key: randomId() });

/** @param {HostedVisit | undefined} visit @param {boolean} isCopy @param {Site[]} sites */
const valuesOf = (visit, isCopy, sites) => ({
  siteName: visit?.siteName ?? (sites.length === 1 ? sites[0].siteName : ''),
  visitDate: visit && !isCopy ? visit.visitDate : '',
  membershipIds: (visit && !isCopy ? visit.guests : []).map((guest) =>
    personChoice({ ...guest, id: guest.membershipId, displayName: guestName(guest) }),
  ),
  stops: (visit?.stops ?? []).map(({ time, title, notes }) => keyed({ time, title, notes })),
  bringItems: visit?.bringItems.join('\n') ?? '',
  contacts: (visit?.contacts ?? []).map(keyed),
  documentIds: (visit?.documents ?? []).map(({ id, title }) => ({ id, title })),
});

/**
 * The form that plans a visit, or changes one.
 * @param {object} options
 * @param {Site[]} options.sites
 * @param {HostedVisit} [options.visit] The visit to change.
 * @param {HostedVisit} [options.like] A visit whose programme a new one starts from.
 * @param {(visit: HostedVisit) => void} options.onDone
 */
export function useVisitForm({ sites, visit, like, onDone }) {
  const { params } = useCompany();
  const [initialValues] = useState(() => valuesOf(visit ?? like, !visit, sites));
  /** @param {string} name */
  const siteNamed = (name) => sites.find(({ siteName }) => siteName === name);
  /** @param {string} name */
  const placeOf = (name) => (visit && name === initialValues.siteName ? visit : siteNamed(name));

  /** @param {typeof initialValues} values */
  const planOf = (values) => ({
    visitDate: values.visitDate,
    membershipIds: addressingOf(values.membershipIds).membershipIds,
    stops: values.stops,
    contacts: values.contacts,
    bringItems: values.bringItems.split('\n').filter((item) => item.trim()),
    documentIds: values.documentIds.map(({ id }) => id),
  });

  const form = useRouteForm(visit ? changeVisit : planVisit, {
    params: visit ? { id: visit.id } : params,
    initialValues,
    toInput(values) {
      // A missing site is reported once, by `check`.
      const site = siteNamed(values.siteName) ?? { siteName: '', siteLat: 0, siteLng: 0 };
      if (!visit) return { ...site, ...planOf(values) };
      // Only what was edited is sent, so that a colleague's change to the rest is kept.
      /** @type {Record<string, unknown>} */
      const before = planOf(initialValues);
      const edited = Object.entries(planOf(values)).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
      );
      return { ...(values.siteName !== initialValues.siteName && site), ...Object.fromEntries(edited) };
    },
    check({ siteName, visitDate, membershipIds }) {
      const place = placeOf(siteName);
      const isOver =
        place && visitDate && dayPhase({ visitDate, timeZone: place.timeZone }, Date.now()) === 'over';
      return {
        siteName: place ? null : 'Choose a site, or add one.',
        visitDate: visitDate ? (isOver ? 'This day is over at the site.' : null) : 'Choose a day.',
        membershipIds: membershipIds.length > 0 ? null : 'Choose at least one guest.',
      };
    },
    done: visit ? 'Visit changed.' : 'Visit planned. Its guests will be told.',
    onDone,
  });
  return { ...form, place: placeOf(form.form.values.siteName) };
}
