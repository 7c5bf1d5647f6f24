// PostgreSQL's own autovacuum thresholds.
const DUE = `
  select relid::regclass::text as name from pg_stat_user_tables
  where n_dead_tup > 50 + 0.2 * n_live_tup or n_mod_since_analyze > 50 + 0.1 * n_live_tup`;

/**
 * The embedded database has no autovacuum. Without this its tables only grow, and its plans are made
 * with no statistics. One table at a time, so that requests are served in between.
 * @param {import('./connections.js').Connections} connections
 */
export async function vacuumWhereDue(connections) {
  const { rows } = await connections.use('owner', (client) => client.query(DUE));
  for (const { name } of rows)
    await connections.use('owner', (client) => client.query(`vacuum (analyze) ${name}`));
}
