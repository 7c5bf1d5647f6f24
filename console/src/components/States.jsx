import { Alert, Button, Skeleton, Stack, Text, VisuallyHidden } from '@mantine/core';
import { CircleAlert, CircleCheck, CloudOff, Info, TriangleAlert } from 'lucide-react';

/**
 * @import { LucideIcon } from 'lucide-react'
 * @import { ReactNode } from 'react'
 */

export function Loading() {
  return (
    <Stack role="status" aria-busy gap="lg" p="md" py="lg">
      <VisuallyHidden>Loading…</VisuallyHidden>
      {['62%', '84%', '48%'].map((width) => (
        <Skeleton key={width} height={14} width={width} />
      ))}
    </Stack>
  );
}

/**
 * Says that there is nothing here, and what to do next.
 * @param {{ icon: LucideIcon, title: string, children?: ReactNode, action?: ReactNode }} props
 */
export function Empty({ icon: Icon, title, children, action }) {
  return (
    <Stack align="center" gap={4} px="md" py={40} ta="center">
      <Icon size={32} strokeWidth={1.5} color="var(--outline)" />
      <Text fw={600} mt="xs" maw="100%">
        {title}
      </Text>
      <Text size="sm" c="dimmed" maw="26rem" mb={action ? 'sm' : 0}>
        {children}
      </Text>
      {action}
    </Stack>
  );
}

/** @param {{ error: Error & { code?: string }, onRetry: () => void }} props */
export function Failed({ error, onRetry }) {
  const offline = error.code === 'offline';
  return (
    <div role="alert">
      <Empty
        icon={offline ? CloudOff : CircleAlert}
        title={offline ? 'No connection' : 'This could not be loaded'}
        action={
          <Button variant="default" onClick={() => onRetry()}>
            Try again
          </Button>
        }
      >
        {error.message}
      </Empty>
    </div>
  );
}

/**
 * @template Data
 * @typedef {{ data: Data | undefined, error: Error | null, refetch: () => unknown }} Loadable
 */

/**
 * Shows a query's data, or that it is loading or failed. Data already shown outlasts a failed refresh.
 * @template Data
 * @param {{ query: Loadable<Data>, children: (data: Data) => ReactNode }} props
 */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const NOTICE_ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** @param {{ tone?: keyof typeof NOTICE_ICONS, title?: string, children?: ReactNode }} props */
export function Notice({ tone = 'accent', title, children }) {
  const Icon = NOTICE_ICONS[tone];
  return (
    <Alert color={tone} title={title} icon={<Icon size={20} />} role={tone === 'danger' ? 'alert' : 'status'}>
      {children}
    </Alert>
  );
}
