import { until } from '../support/wait.js';

/** A one-pixel PNG. */
export const LOGO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const guestList = (rows) => Buffer.from(['email,name,organisation', ...rows].join('\n'));

/** Host calls for one company. A path that does not start with a slash is below that company. */
export function hostOf({ world }, company, token = company.hostToken) {
  const full = (path) =>
    path.startsWith('/') ? path : `/host/companies/${company.id}/${path}`.replace(/\/$/, '');
  const get = (path, query) => world.call('GET', `${full(path)}?${new URLSearchParams(query)}`, { token });
  return {
    get,
    send: (method, path, body) => world.call(method, full(path), { token, body }),
    upload: (method, path, form) => world.call(method, full(path), { token, form }),
    /** Resolves to the error of a call that must fail. */
    refusal: async (method, path, options) =>
      (await world.request(method, full(path), { token, ...options })).body.error,
    /** Every item of a list, fetched two at a time. */
    async all(path, query) {
      const items = [];
      for (let cursor, hasMore = true; hasMore;) {
        const page = await get(path, { ...query, limit: 2, ...(cursor && { cursor }) });
        items.push(...page.items);
        ({ cursor, hasMore } = page);
      }
      return items;
    },
  };
}

/** Waits until every queued mail has gone, so that a test can count them. */
export const mailSettled = (server) =>
  until(async () => {
    const waiting = await server.sql(
      "select from pgboss.job where state < 'completed' and data ->> 'name' in ('invitation-mail', 'reminder-mail')",
    );
    return waiting.length === 0;
  }, 'the mail queue to empty');
