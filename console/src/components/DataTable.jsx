import { Button, VisuallyHidden } from '@mantine/core';
import { Link } from 'react-router';
import classes from './DataTable.module.css';
import { Loaded } from './States.jsx';

/**
 * @import { ReactNode } from 'react'
 * @import { Loadable } from './States.jsx'
 * @import { Tone } from './theme.js'
 */

/**
 * @template Row
 * @typedef {object} Column
 * @property {string} header
 * @property {(row: Row) => ReactNode} cell
 * @property {number | string} [width]
 * @property {boolean} [actions] Holds the row's menu or button: at the right, with no visible header.
 */

/**
 * @template Row
 * @typedef {object} TableProps
 * @property {string} label
 * @property {Column<Row>[]} columns The first names the row. On a narrow sheet the rest wrap under it.
 * @property {(row: Row) => string | number} rowKey
 * @property {(row: Row) => Tone | undefined} [edge] The colour of the row's index edge.
 * @property {ReactNode} [empty]
 */

/**
 * A ruled table, for a flush `Sheet`.
 * @template Row
 * @param {TableProps<Row> & { rows: Row[] }} props
 */
export function DataTable({ label, columns, rows, rowKey, edge, empty }) {
  if (rows.length === 0) return empty;
  return (
    <div className={classes.frame}>
      <table aria-label={label} className={classes.table}>
        <thead>
          <tr>
            {columns.map(({ header, width, actions }) => (
              <th key={header} scope="col" className="label" style={{ width: actions ? 1 : width }}>
                {actions ? <VisuallyHidden>{header}</VisuallyHidden> : header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => {
            const tone = edge?.(row);
            return (
              <tr key={rowKey(row)} style={tone && { boxShadow: `inset 4px 0 var(--${tone})` }}>
                {columns.map(({ header, cell, actions }) => (
                  <td key={header} data-label={header} data-actions={actions}>
                    {cell(row)}
                  </td>
                ))}
              </tr>
            );
          })}
        </tbody>
      </table>
    </div>
  );
}

/** @typedef {{ hasNextPage?: boolean, isFetchingNextPage?: boolean, fetchNextPage?: () => unknown }} Pages */

/** The foot of a list that has more pages. @param {{ query: Pages }} props */
export function ShowMore({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <div className={`${classes.more} no-print`}>
      <Button
        variant="subtle"
        fullWidth
        radius={0}
        aria-busy={query.isFetchingNextPage}
        onClick={() => query.isFetchingNextPage || query.fetchNextPage?.()}
      >
        {query.isFetchingNextPage ? 'Loading…' : 'Show more'}
      </Button>
    </div>
  );
}

/**
 * A `DataTable` of a query's `items`, with its loading, failed and empty states and further pages.
 * @template Row
 * @param {TableProps<Row> & { query: Loadable<{ items: Row[] }> & Pages }} props
 */
export function QueryTable({ query, ...table }) {
  return (
    <Loaded query={query}>
      {({ items }) => (
        <>
          <DataTable rows={items} {...table} />
          <ShowMore query={query} />
        </>
      )}
    </Loaded>
  );
}

/**
 * The cell that names a row. With `to`, the whole row is its link.
 * @param {{ to?: string, detail?: ReactNode, children: ReactNode }} props
 */
export function RowTitle({ to, detail, children }) {
  return (
    <>
      {to ? (
        <Link to={to} className={classes.link}>
          {children}
        </Link>
      ) : (
        <span className={classes.title}>{children}</span>
      )}
      {detail && <div className={classes.detail}>{detail}</div>}
    </>
  );
}
