import { Anchor, Stack, Text } from '@mantine/core';
import { useReveal } from '../../components/use-reveal.js';
import { formatNumber, plural } from '../../store/format.js';

/** @import { Addressee } from '@shared-compliance/contract/host/library' */

const FIRST_PEOPLE = 12;

/** Everyone by name and address, under their organisation. @param {{ people: Addressee[] }} props */
export function Addressees({ people }) {
  const { shown, more } = useReveal(people, FIRST_PEOPLE);
  const organisations = [...new Set(shown.map(({ organisation }) => organisation))];
  const total = new Set(people.map(({ organisation }) => organisation)).size;
  return (
    <Stack gap="xs" align="flex-start">
      <div className="label">
        To {plural(people.length, 'person', 'people')} in {plural(total, 'organisation')}
      </div>
      {organisations.map((name) => (
        <Text key={name} component="div" size="sm" maw="100%">
          <Text inherit fw={600}>
            {name}
          </Text>
          {shown
            .filter(({ organisation }) => organisation === name)
            .map(({ membershipId, displayName, email }) => (
              <div key={membershipId}>
                {displayName}{' '}
                <Text span inherit c="dimmed">
                  {email}
                </Text>
              </div>
            ))}
        </Text>
      ))}
      {more.hasNextPage && (
        <Anchor
          component="button"
          type="button"
          fz="sm"
          fw={600}
          py="sm"
          my={-8}
          onClick={more.fetchNextPage}
        >
          Show more ({formatNumber(people.length - shown.length)} not listed)
        </Anchor>
      )}
    </Stack>
  );
}
