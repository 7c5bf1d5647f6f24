import { SimpleGrid, Text } from '@mantine/core';

/**
 * Facts, each a small capital label over its value. Those without a value are left out.
 * @param {{ facts: { label: string, value: import('react').ReactNode, wide?: boolean }[], columns?: number }} props
 */
export function Facts({ facts, columns = 2 }) {
  return (
    <SimpleGrid component="dl" cols={{ base: 2, sm: columns }} spacing="md" m={0}>
      {facts
        .filter(({ value }) => value || value === 0)
        .map(({ label, value, wide }) => (
          <div key={label} style={wide ? { gridColumn: '1 / -1' } : undefined}>
            <dt className="label">{label}</dt>
            <Text component="dd" size="sm" mt={2}>
              {value}
            </Text>
          </div>
        ))}
    </SimpleGrid>
  );
}
