import { useEffect, useRef } from 'react';
import classes from './IndexTabs.module.css';

/** @import { Tone } from './theme.js' */

/**
 * Index tabs that choose what a sheet shows. Pass them to its `tabs`.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: Value, label: string, count?: import('react').ReactNode, tone?: Tone }[]} props.tabs
 * @param {string} props.value
 * @param {(value: Value) => void} props.onChange
 */
export function IndexTabs({ label, tabs, value, onChange }) {
  const strip = useRef(/** @type {HTMLDivElement | null} */ (null));
  // On a phone the tabs scroll sideways. `scrollIntoView` would move the page as well.
  useEffect(() => {
    const open = strip.current?.querySelector('[aria-pressed="true"]');
    if (open instanceof HTMLElement)
      strip.current?.scrollTo({ left: open.offsetLeft - (strip.current.clientWidth - open.offsetWidth) / 2 });
  }, [value]);
  return (
    <div ref={strip} role="group" aria-label={label} className={`${classes.tabs} no-print`}>
      {tabs.map((tab) => (
        <button
          key={tab.value}
          type="button"
          className={classes.tab}
          style={tab.tone && { color: `var(--${tab.tone})` }}
          aria-pressed={tab.value === value}
          onClick={() => onChange(tab.value)}
        >
          {tab.label} {tab.count !== undefined && <span className={classes.count}>{tab.count}</span>}
        </button>
      ))}
    </div>
  );
}
