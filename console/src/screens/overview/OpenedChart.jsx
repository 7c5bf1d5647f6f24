import { Text, VisuallyHidden } from '@mantine/core';
import { Sheet } from '../../components/Sheet.jsx';
import { formatDay, formatNumber, plural } from '../../store/format.js';
import classes from './OpenedChart.module.css';

/** @param {{ weeks: { start: string, sent: number, opened: number }[] }} props */
export function OpenedChart({ weeks }) {
  const sent = weeks.reduce((sum, week) => sum + week.sent, 0);
  const opened = weeks.reduce((sum, week) => sum + week.opened, 0);
  const busiest = Math.max(1, ...weeks.map((week) => week.sent));
  /** @param {(typeof weeks)[number]} week */
  const describe = (week) =>
    `Week of ${formatDay(week.start)}: ${formatNumber(week.opened)} of ${formatNumber(week.sent)} opened`;

  return (
    <Sheet title="Opened against sent">
      <Text size="sm" c="dimmed">
        {sent === 0 ? (
          `Nothing was sent in the last ${weeks.length} weeks.`
        ) : (
          <>
            <Text span size="xl" fw={700} c="var(--ink)" className="figures">
              {formatNumber(opened)}
            </Text>{' '}
            of {plural(sent, 'copy', 'copies')} opened in the last {weeks.length} weeks
          </>
        )}
      </Text>
      {sent > 0 && (
        <>
          <ol className={classes.bars} data-top={formatNumber(busiest)}>
            {weeks.map((week) => (
              <li key={week.start} title={describe(week)}>
                <VisuallyHidden>{describe(week)}</VisuallyHidden>
                {week.sent > 0 && (
                  <div className={classes.sent} style={{ height: `${(100 * week.sent) / busiest}%` }}>
                    <div
                      className={classes.opened}
                      style={{ height: `${(100 * week.opened) / week.sent}%` }}
                    />
                  </div>
                )}
              </li>
            ))}
          </ol>
          <div className={classes.foot} aria-hidden>
            <span>{formatDay(weeks[0].start)}</span>
            <span className={classes.key}>
              <i className={classes.opened} /> Opened <i className={classes.sent} /> Sent
            </span>
            <span>This week</span>
          </div>
        </>
      )}
    </Sheet>
  );
}
