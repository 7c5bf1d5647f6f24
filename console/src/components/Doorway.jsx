import { Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import classes from './Doorway.module.css';

/** @import { ReactNode } from 'react' */

const TABS = ['due_diligence', 'packaging_declaration', 'test_result', 'inspection'];

/** The closed binder: every page seen before a company is open. @param {{ title: string, lead?: ReactNode, children?: ReactNode }} props */
export function Doorway({ title, lead, children }) {
  useDocumentTitle(`${title} · Supplier console`);
  return (
    <main className={classes.ground}>
      <div>
        <div className={classes.tabs} aria-hidden>
          {TABS.map((tone) => (
            <span key={tone} style={{ background: `var(--${tone})` }} />
          ))}
        </div>
        <div className={classes.spine}>
          <Text fw={700} size="lg">
            Shared Compliance
          </Text>
          <div className="label">Supplier console</div>
        </div>
        <Stack className={classes.sheet} gap="lg">
          <div>
            <Title order={1}>{title}</Title>
            {lead && (
              <Text size="sm" c="dimmed" mt="xs">
                {lead}
              </Text>
            )}
          </div>
          {children}
        </Stack>
      </div>
    </main>
  );
}
