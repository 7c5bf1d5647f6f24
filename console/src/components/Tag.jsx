import { Badge } from '@mantine/core';

/** A state or type, always written out. @param {{ tone?: import('./theme.js').Tone, children: import('react').ReactNode }} props */
export const Tag = ({ tone = 'neutral', children }) => (
  <Badge
    component="span"
    variant="light"
    color={tone}
    radius={4}
    tt="none"
    fz="xs"
    fw={600}
    lts={0}
    h={22}
    px={8}
    miw="max-content"
  >
    {children}
  </Badge>
);
