import { Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { listEarlierDocuments, sendEarlierDocuments } from '@shared-compliance/contract/host/library';
import { PAGE_MAX_ITEMS } from '@shared-compliance/contract/limits';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { useCompany } from '../../store/company.js';
import { TYPE_LABELS } from '../../store/documents.js';
import { formatNumber, plural } from '../../store/format.js';
import { useAction, useRoute } from '../../store/queries.js';

/**
 * A colleague invited later gets earlier documents only when a host confirms this list.
 * @param {{ customer: import('@shared-compliance/contract/host/memberships').HostedMembership, onClose: () => void }} props
 */
export function EarlierDocuments({ customer, onClose }) {
  const { clock } = useCompany();
  const params = { id: customer.id };
  const earlier = useRoute(
    listEarlierDocuments,
    { params, query: { limit: PAGE_MAX_ITEMS } },
    { topics: [] },
  );
  // Only what the host ticks is sent, whatever joins the list meanwhile.
  const [ticked, setTicked] = useState(/** @type {string[]} */ ([]));
  const send = useAction(sendEarlierDocuments, {
    inline: true,
    done: ({ sent }) => `${plural(sent, 'document')} sent to ${customer.displayName}.`,
    onDone: onClose,
  });

  return (
    <Dialog title={`Send earlier documents to ${customer.displayName}?`} size={600} onClose={onClose}>
      <Loaded query={earlier}>
        {({ items, total }) => (
          <Stack>
            <Text size="sm">
              Colleagues at {customer.organisation} already hold {plural(total, 'document')}. Nothing is sent
              unless you choose it
              {total > items.length && `; the newest ${formatNumber(items.length)} are listed`}.
            </Text>
            <Checkbox
              label={<b>Select all</b>}
              checked={ticked.length === items.length}
              indeterminate={ticked.length > 0 && ticked.length < items.length}
              onChange={(event) => setTicked(event.currentTarget.checked ? items.map(({ id }) => id) : [])}
            />
            <Checkbox.Group aria-label="Earlier documents" value={ticked} onChange={setTicked}>
              <Stack gap="sm" mah="40vh" p={4} m={-4} style={{ overflowY: 'auto' }}>
                {items.map(({ id, title, type, publishedAt }) => (
                  <Checkbox
                    key={id}
                    value={id}
                    label={title}
                    description={`${TYPE_LABELS[type]} · ${clock.date(publishedAt)}`}
                  />
                ))}
              </Stack>
            </Checkbox.Group>
            {send.error && <Notice tone="danger">{send.error.message}</Notice>}
            <Group justify="flex-end" gap="xs">
              <Button variant="default" onClick={onClose}>
                Not now
              </Button>
              <Button
                disabled={ticked.length === 0}
                loading={send.isPending}
                onClick={() => send.mutate({ params, body: { documentIds: ticked } })}
              >
                Send {ticked.length > 0 && plural(ticked.length, 'document')}
              </Button>
            </Group>
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
}
