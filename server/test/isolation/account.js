async function leavingGuest({ world, company, secret }) {
  const guest = await world.addGuest(company, { displayName: `Leaver ${secret}` });
  await world.call('POST', '/account/delete-request', guest);
  return guest;
}

/**
 * Everyone in the scene asks for deletion in turn. So each company gets a host who stays, and each user a
 * request that this host never confirms, which keeps them all from being erased.
 */
async function keepEveryone({ server }) {
  await server.sql(`
    insert into memberships (company_id, invited_email, role, display_name, invited_at)
    select id, 'stays@example.com', 'host', 'Stays', now() from companies on conflict do nothing;

    with keeper as (insert into companies (name, time_zone, created_at) values ('Keeper', 'UTC', now()) returning id),
    invited as (
      insert into memberships (company_id, invited_email, role, display_name, invited_at, status)
      select keeper.id, users.id || '@example.com', 'host', 'Kept', now(), 'revoked' from keeper, users
      returning id, company_id, split_part(invited_email, '@', 1)::uuid as user_id),
    asked as (
      insert into account_deletions select id, now(), now() + interval '30 days' from users
      on conflict do nothing returning *)
    insert into deletion_requests (membership_id, company_id, user_id, requested_at, due_at)
    select id, company_id, user_id, requested_at, due_at from invited join asked using (user_id)`);
}

export const cases = {
  'POST /account/delete-request': { own: true, endsSession: true, request: keepEveryone },
  'GET /account/delete-request': { own: true },
  'DELETE /account/delete-request': { own: true },
  'GET /host/companies/:id/deletion-requests': {
    request: async (scene) => (await leavingGuest(scene), { params: { id: scene.company.id } }),
  },
  'POST /host/deletion-requests/:id/confirm': {
    request: async (scene) => ({ params: { id: (await leavingGuest(scene)).id } }),
  },
};
