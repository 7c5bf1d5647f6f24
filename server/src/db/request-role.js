import { OperatorError } from '../operator-error.js';

/**
 * Refuses to serve if row-level security would not hold for requests.
 * @param {import('./connections.js').Connections} connections
 */
export async function assertRequestsAreConfined(connections) {
  const { rows } = await connections.use('request', (client) =>
    client.query(`
      select rolname from pg_roles where rolname = current_user and (rolsuper or rolbypassrls or exists (
        select from pg_class where relnamespace = 'public'::regnamespace and pg_has_role(relowner, 'usage')))`),
  );
  if (rows.length > 0) {
    throw new OperatorError(
      `The role ${rows[0].rolname} bypasses row-level security. It must not be a superuser, have BYPASSRLS, or own tables or belong to their owner.`,
    );
  }
}
