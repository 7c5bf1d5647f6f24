/** @import { Context } from './context.js' */

/**
 * Makes something on first use and keeps it with its server, of which one process can run several.
 * @template T
 * @param {(ctx: Context) => T} create
 * @returns {(ctx: Context) => T}
 */
export function oncePerServer(create) {
  /** @type {WeakMap<Context, T>} */
  const made = new WeakMap();
  return (ctx) => {
    if (!made.has(ctx)) made.set(ctx, create(ctx));
    return /** @type {T} */ (made.get(ctx));
  };
}
