import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { countUnread, listNotices, markRead, type Notice } from '../core/inbox/endpoints';
import { keyOf, useReadList, type PagedReading } from './api/read';
import { useCall } from './api/send';

/** The notices, which count as read once they have been shown. They stay marked as new for this visit. */
export function useInbox(): PagedReading<Notice> {
  const cache = useQueryClient();
  const call = useCall();
  // Their words depend on the language and the day, so they are never kept.
  const reading = useReadList(listNotices, { input: {} }, { staleTime: 0, gcTime: 0 });
  const until = reading.data?.find(({ read }) => !read)?.createdAt;

  useEffect(() => {
    if (!until) return;
    // If this fails they stay unread, and the next visit marks them.
    call(markRead, { input: { until } }).then(
      () => cache.invalidateQueries({ queryKey: keyOf(countUnread) }),
      () => {},
    );
  }, [cache, call, until]);

  return reading;
}
