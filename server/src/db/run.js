import { Refusal } from '@shared-compliance/contract/errors';

/** @type {Map<string, string>} */
const camelNames = new Map();

/** @param {string} column */
function camel(column) {
  let name = camelNames.get(column);
  if (!name) camelNames.set(column, (name = column.replace(/_(.)/g, (_, letter) => letter.toUpperCase())));
  return name;
}

/** @type {Map<string, string>} */
const statementNames = new Map();

/**
 * @param {import('pg').PoolClient} client
 * @param {{ text: string, values: unknown[] }} query
 * @param {boolean} [prepare] Keeps the plan, which suits only queries whose best plan never varies.
 */
export async function run(client, { text, values }, prepare = false) {
  if (prepare && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  try {
    const { rows, fields } = await client.query({
      name: statementNames.get(text),
      text,
      values,
      rowMode: 'array',
    });
    const names = fields.map((field) => camel(field.name));
    return rows.map((row) => {
      /** @type {Record<string, any>} */
      const object = {};
      for (let index = 0; index < names.length; index++) object[names[index]] = row[index];
      return object;
    });
  } catch (error) {
    // SQL's refuse() raises this code. The embedded engine has its own error class, hence no instanceof.
    const { code, detail, message } = /** @type {import('pg').DatabaseError} */ (error);
    if (code !== 'SC001') throw error;
    throw new Refusal(/** @type {Refusal['code']} */ (detail), message);
  }
}
