import { Button, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { Check } from 'lucide-react';
import { Link } from 'react-router';
import { Sheet } from '../../components/Sheet.jsx';
import { useCompany } from '../../store/company.js';

/** Shown until a company has customers and documents. @param {{ totals: { customers: number, documents: number } }} props */
export function FirstSteps({ totals }) {
  const { company, to } = useCompany();
  if (totals.customers > 0 && totals.documents > 0) return null;
  const steps = [
    {
      title: 'Add your logo',
      detail: 'Customers pick you out by it in the app.',
      done: Boolean(company.logoUrl),
      action: 'Add logo',
      path: '/company',
    },
    {
      title: 'Invite your customers',
      detail: 'One by one, or from a spreadsheet.',
      done: totals.customers > 0,
      action: 'Invite',
      path: '/customers',
    },
    {
      title: 'Publish your first documents',
      detail: 'You see who gets what before anything is sent.',
      done: totals.documents > 0,
      action: 'Publish',
      path: '/documents/publish',
    },
  ];
  return (
    <Sheet title="First steps">
      <Stack component="ol" m={0} p={0}>
        {steps.map(({ title, detail, done, action, path }, index) => (
          <Group component="li" key={title} wrap="nowrap">
            <ThemeIcon variant="light" color={done ? 'success' : 'accent'} size={32} fw={700}>
              {done ? <Check size={18} role="img" aria-label="Done" /> : index + 1}
            </ThemeIcon>
            <div style={{ flex: 1 }}>
              <Text fw={600}>{title}</Text>
              <Text size="sm" c="dimmed">
                {detail}
              </Text>
            </div>
            {!done && (
              <Button component={Link} to={to(path)} variant="default" w={100} px={0}>
                {action}
              </Button>
            )}
          </Group>
        ))}
      </Stack>
    </Sheet>
  );
}
