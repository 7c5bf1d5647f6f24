import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { openJobs } from '../adapters/jobs.js';
import { inTransaction } from '../db/connections.js';
import { migrate } from '../db/migrate.js';
import { listTables } from '../db/tables.js';
import { OperatorError } from '../operator-error.js';
import { fileOf, JOBS } from './dump.js';
import { readLines } from './lines.js';

/**
 * @import { PoolClient } from 'pg'
 * @import { Connections } from '../db/connections.js'
 * @import { Table } from '../db/tables.js'
 * @import { Manifest } from './dump.js'
 */

const BATCH_CHARACTERS = 2 * 1024 * 1024;

/** @param {PoolClient} client @param {Table} table @param {string} folder */
async function loadTable(client, table, folder) {
  const { name, columns } = table;
  let batch = '';
  async function flush() {
    const insert = `insert into ${name} (${columns}) overriding system value select ${columns} from json_populate_recordset(null::${name}, $1)`;
    await client.query(insert, [`[${batch.slice(1)}]`]);
    batch = '';
  }
  for await (const line of readLines(createReadStream(join(folder, fileOf(table))))) {
    batch += `,${line}`;
    if (batch.length > BATCH_CHARACTERS) await flush();
  }
  await flush();
}

/** @param {PoolClient} client */
async function advanceSequences(client) {
  const { rows } = await client.query(`
    select format('select setval(%L, max(%I)) from %I', pg_get_serial_sequence(quote_ident(table_name), column_name), column_name, table_name) as statement
    from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`);
  for (const { statement } of rows) await client.query(statement);
}

/** Refuses a database that holds a company, and makes the dump's tables. @param {Connections} connections @param {Manifest} manifest */
export async function prepareToLoad(connections, { schemaVersion }) {
  await connections.use('owner', async (client) => {
    const { rows } = await client.query("select to_regclass('companies') as found");
    if (rows[0].found && (await client.query('select from companies limit 1')).rowCount) {
      throw new OperatorError('That database already holds companies. Use an empty one.');
    }
  });
  await migrate(connections, schemaVersion);
  await (await openJobs(connections, () => {})).stop();
}

/**
 * Loads a dump in one transaction, and migrates it to this release.
 * @param {Connections} connections Prepared by `prepareToLoad`.
 * @param {string} folder
 * @param {{ rewound: boolean }} history Whether devices may have synced past the dump. Their cursors then
 *   must not be trusted, so every epoch is renewed.
 */
export async function loadTables(connections, folder, { rewound }) {
  await connections.use('owner', (client) =>
    inTransaction(client, async () => {
      // Names come from this database, which is at the dump's version, and never from the dump.
      const tables = await listTables(client);
      await client.query(`truncate ${tables.map(({ name }) => name)}`);
      for (const table of tables) {
        await client.query(`alter table ${table.name} disable trigger user`);
        await loadTable(client, table, folder);
        if (rewound && table.columns.includes('epoch'))
          await client.query(`update ${table.name} set epoch = gen_random_uuid()`);
        await client.query(`alter table ${table.name} enable trigger user; analyze ${table.name}`);
      }
      await loadTable(client, JOBS, folder);
      await advanceSequences(client);
    }),
  );
  await migrate(connections);
}
