import { ChevronRight } from 'lucide-react';
import { Link } from 'react-router';
import classes from './AttentionRow.module.css';

/**
 * One kind of thing that is waiting, and the way to it. It is absent while there is none.
 * @param {object} props
 * @param {number | undefined} props.count
 * @param {[one: string, many: string]} props.what Follows the count: "message is unanswered".
 * @param {string} [props.detail] The most pressing one or two.
 * @param {import('./theme.js').Tone} [props.tone]
 * @param {string} props.to
 */
export function AttentionRow({ count, what, detail, tone = 'accent', to }) {
  if (!count) return null;
  return (
    <li className={classes.row}>
      <Link to={to}>
        <span
          className={classes.count}
          style={{ color: `var(--${tone})`, background: `var(--${tone}-wash)` }}
        >
          {count.toLocaleString('en-GB')}
        </span>{' '}
        <span className={classes.words}>
          <b>{what[count === 1 ? 0 : 1]}</b> <span>{detail}</span>
        </span>
        <ChevronRight size={18} color="var(--muted)" />
      </Link>
    </li>
  );
}

/**
 * Ruled `AttentionRow`s. Each row loads by itself, so the style sheet decides when `empty` shows.
 * @param {{ children: import('react').ReactNode, empty: import('react').ReactNode }} props
 */
export const AttentionList = ({ children, empty }) => (
  <>
    <ul className={classes.list}>{children}</ul>
    <div className={classes.empty}>{empty}</div>
  </>
);
