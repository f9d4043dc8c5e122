import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Page } from '../core/api/endpoint';
import { listBlocked } from '../core/moderation/endpoints';
import { listFreshReports, listReports } from '../core/reports/endpoints';
import { watchReports } from '../core/reports/live';
import { isFresh, isShown, type Report, type ReportMessage } from '../core/reports/report';
import { MINUTE } from '../core/time';
import { keyOf, useRead, useReadList, type PagedReading } from './api/read';
import { useDevice } from './deviceContext';
import { onForeground, useOnline } from './network';
import { useNow } from './now';

export function useFreshReports(): Report[] {
  const now = useNow();
  const { data } = useRead(listFreshReports, {}, { saved: true, refetchInterval: 2 * MINUTE });
  return data?.items.filter((report) => isFresh(report, now)) ?? [];
}

/** A beach's reports of the last day, newest first, kept up to date over the socket. */
export function useLiveReports(beachId: string): PagedReading<Report> {
  const cache = useQueryClient();
  const { apiUrl } = useDevice();
  const online = useOnline();
  const now = useNow();
  const args = { params: { beachId }, input: {} };
  const queryKey = keyOf(listReports, args);
  const { data, ...reading } = useReadList(listReports, args);
  // The socket does not know who is listening.
  const blocked = useRead(listBlocked, {}, { saved: true, staleTime: 10 * MINUTE }).data?.items;

  // A load that is under way may have missed something, so it starts again.
  const reload = useEffectEvent(
    () => void cache.cancelQueries({ queryKey }).then(() => cache.invalidateQueries({ queryKey })),
  );

  const take = useEffectEvent((report: ReportMessage['report']) => {
    const added =
      report.status === 'visible' && !blocked?.some(({ id }) => id === report.authorId)
        ? [report]
        : [];
    if (cache.isFetching({ queryKey })) reload();
    cache.setQueryData<InfiniteData<Page<Report>>>(queryKey, (known) => {
      const pages = known?.pages.map((page, index) => ({
        ...page,
        items: [...(index === 0 ? added : []), ...page.items.filter(({ id }) => id !== report.id)],
      }));
      return known && pages && { ...known, pages };
    });
  });

  useEffect(() => {
    if (!online) return undefined;
    const connect = (): WebSocket => new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    const watch = (): (() => void) =>
      watchReports({
        beachId,
        connect,
        onConnected: () => reload(),
        onReport: (report) => take(report),
      });
    let stop = watch();
    // A socket that slept in the background may be dead without knowing it.
    const stopRestarting = onForeground(() => {
      stop();
      stop = watch();
    });
    return () => {
      stopRestarting();
      stop();
    };
  }, [apiUrl, beachId, online]);

  const shown = useMemo(
    () =>
      data
        ?.filter((report) => isShown(report, now))
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [data, now],
  );
  return { ...reading, data: shown };
}
