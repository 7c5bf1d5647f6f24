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
  return (
    <div role="group" aria-label={label} className={`${classes.tabs} no-print`}>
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
