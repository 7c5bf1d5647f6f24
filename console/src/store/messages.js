import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { countUnanswered } from '@shared-compliance/contract/host/inbox';
import { listMessages, markThreadRead } from '@shared-compliance/contract/messages';
import { useDocumentVisibility } from '@mantine/hooks';
import { useEffect } from 'react';
import { call } from './api.js';
import { useCompany } from './company.js';
import { useRoute } from './queries.js';

const PAGE_MESSAGES = 50;

export function useUnanswered() {
  const { params } = useCompany();
  return useRoute(countUnanswered, { params }, { topics: ['messages'] }).data;
}

/**
 * A thread's latest messages, oldest first and kept up to date; the next page is the one before. They count
 * as read while the page is in sight.
 * @param {string} id
 */
export function useConversation(id) {
  const conversation = useInfiniteQuery({
    queryKey: [listMessages.path, id],
    initialPageParam: 'latest',
    queryFn: ({ pageParam: before, signal }) =>
      call(listMessages, { params: { id }, query: { before, limit: PAGE_MESSAGES }, signal }),
    getNextPageParam: ({ items: [first] }) => (first?.seq > 1 ? String(first.seq) : undefined),
    select: ({ pages }) => ({
      readSeq: pages[0].readSeq,
      items: [...pages].reverse().flatMap((page) => page.items),
    }),
    meta: { topics: ['messages'] },
  });

  const { mutate: markRead } = useMutation({
    mutationFn: (/** @type {number} */ seq) => call(markThreadRead, { params: { id }, body: { seq } }),
  });
  const { items = [], readSeq = 0 } = conversation.data ?? {};
  const unreadSeq = items
    .filter(({ senderRole, seq }) => senderRole === 'guest' && seq > readSeq)
    .at(-1)?.seq;
  const inSight = useDocumentVisibility() === 'visible';
  useEffect(() => {
    if (inSight && unreadSeq) markRead(unreadSeq);
  }, [inSight, unreadSeq, markRead]);

  return conversation;
}
