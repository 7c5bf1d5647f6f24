import { useDebouncedValue } from '@mantine/hooks';
import { listCustomers, listOrganisations } from '@shared-compliance/contract/host/customers';
import { RECIPIENTS_MAX } from '@shared-compliance/contract/limits';
import { useCompany } from './company.js';
import { plural } from './format.js';
import { readAll, usePagedRoute } from './queries.js';

/** @import { Organisation } from '@shared-compliance/contract/host/customers' */

/**
 * One pick: a person, an organisation, or every organisation.
 * @typedef {{ key: string, label: string, detail?: string, membershipIds: string[], organisationIds: string[] }} Choice
 */

export const EVERYONE = 'everyone';
const SUGGESTIONS = 8;
const TYPING_PAUSE_MS = 150;

/**
 * @param {{ id: string, displayName: string, organisation?: string, invitedEmail?: string }} membership
 * @returns {Choice}
 */
export const personChoice = ({ id, displayName, organisation, invitedEmail }) => ({
  key: id,
  label: displayName,
  detail: [organisation, invitedEmail].filter(Boolean).join(' · '),
  membershipIds: [id],
  organisationIds: [],
});

/** @type {(organisation: Organisation) => Choice} */
const organisationChoice = ({ id, name, customerCount }) => ({
  key: id,
  label: name,
  detail: `Whole organisation · ${plural(customerCount, 'person', 'people')}`,
  membershipIds: [],
  organisationIds: [id],
});

/** Picks as the host API takes them. @param {Choice[]} choices */
export const addressingOf = (choices) => ({
  membershipIds: [...new Set(choices.flatMap((choice) => choice.membershipIds))].sort(),
  organisationIds: [...new Set(choices.flatMap((choice) => choice.organisationIds))].sort(),
});

/**
 * The first few people and organisations that match, found by the server.
 * @param {string} typed
 * @param {{ enabled: boolean, peopleOnly?: boolean }} options
 */
export function useSuggestions(typed, { enabled, peopleOnly }) {
  const { params } = useCompany();
  const [search] = useDebouncedValue(typed.trim(), TYPING_PAUSE_MS);
  const request = { params, query: { search, limit: SUGGESTIONS } };
  const people = usePagedRoute(listCustomers, request, { enabled, topics: ['customers'] });
  const organisations = usePagedRoute(listOrganisations, request, {
    enabled: enabled && !peopleOnly,
    topics: ['customers'],
  });

  // Matches of earlier text are hidden: a click on one would send a document to the wrong customer.
  const settled =
    search === typed.trim() &&
    (peopleOnly ? [people] : [people, organisations]).every(
      (query) => query.data && !query.isPlaceholderData,
    );
  const total = people.data?.total ?? 0;
  /** @type {Choice} */
  const everyone = {
    key: EVERYONE,
    label: 'All customers',
    detail: plural(total, 'person', 'people'),
    membershipIds: [],
    organisationIds: [],
  };

  return {
    settled,
    error: people.error ?? organisations.error,
    everyone: settled && !peopleOnly && !search && total > 1 && total <= RECIPIENTS_MAX ? [everyone] : [],
    organisations: (settled && !peopleOnly && organisations.data?.items.map(organisationChoice)) || [],
    people: (settled && people.data?.items.map(personChoice)) || [],
    morePeople: people.hasNextPage,
    moreOrganisations: organisations.hasNextPage,
    async loadEveryone() {
      const all = await readAll(listOrganisations, { params });
      return { ...everyone, organisationIds: all.map(({ id }) => id) };
    },
  };
}
