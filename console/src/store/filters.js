import { useSearchParams } from 'react-router';

/**
 * A page's filters, kept in its address so that Back, reload and links preserve them.
 * @template {Record<string, string>} Filters
 * @param {Filters} defaults
 * @returns {[Filters, (changes: Partial<Filters>) => void]}
 */
export function useFilters(defaults) {
  const [params, setParams] = useSearchParams();
  const filters = Object.entries(defaults).map(([name, value]) => [name, params.get(name) ?? value]);

  /** @param {Partial<Filters>} changes */
  function change(changes) {
    const next = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value === defaults[name]) next.delete(name);
      else next.set(name, String(value));
    }
    setParams(next, { replace: true, preventScrollReset: true });
  }
  return [/** @type {Filters} */ (Object.fromEntries(filters)), change];
}
