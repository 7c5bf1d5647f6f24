import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAnnouncement, useT } from '../../components';
import { selectIsForeground } from '../../store/connection/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCursor, selectLatestUnread, selectReadSeq } from '../../store/messages/selectors';
import { markRead } from '../../store/messages/sync';

/**
 * Marks the thread read while it is in sight.
 * @param {string} companyId
 * @returns {number} The seq after which messages were unread when it came into sight.
 */
export function useReading(companyId) {
  const t = useT();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isSynced = useAppSelector((state) => selectCursor(state, companyId) !== null);
  const unread = useAppSelector((state) => selectLatestUnread(state, companyId));
  const readSeq = useAppSelector((state) => selectReadSeq(state, companyId));
  const inSight = isFocused && isForeground && isSynced;

  const [arrival, setArrival] = useState({ inSight: false, newAfterSeq: Infinity });
  if (arrival.inSight !== inSight)
    setArrival({ inSight, newAfterSeq: inSight && unread ? readSeq : Infinity });

  useAnnouncement(inSight && unread ? t('messages.newFrom', { sender: unread.senderName }) : undefined);
  useEffect(() => {
    if (inSight && unread) void dispatch(markRead(companyId));
  }, [dispatch, companyId, inSight, unread]);

  return arrival.newAfterSeq;
}
