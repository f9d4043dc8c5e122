import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../core/api/endpoint';
import { addFavourite, listFavourites, removeFavourite } from '../core/forecast/favourites';
import { keyOf, useRead, type Reading } from './api/read';
import { hasCode } from './api/send';
import { useWrite } from './api/write';

export const useFavourites = (): Reading<Page<{ id: string }>> =>
  useRead(listFavourites, {}, { saved: true });

export function useFavouriteIds(): ReadonlySet<string> {
  const items = useFavourites().data?.items;
  return useMemo(() => new Set(items?.map(({ id }) => id)), [items]);
}

/** The change shows at once, and is taken back if the server refuses it. */
export function useSetFavourite(): (beachId: string, favourite: boolean) => Promise<void> {
  const cache = useQueryClient();
  const add = useWrite(addFavourite, [listFavourites]);
  const remove = useWrite(removeFavourite, [listFavourites]);
  const queryKey = keyOf(listFavourites, {});

  function show(id: string, favourite: boolean): void {
    cache.setQueryData<Page<{ id: string }>>(queryKey, (page) => {
      const others = page?.items.filter((item) => item.id !== id) ?? [];
      return { items: favourite ? [...others, { id }] : others, nextCursor: null };
    });
  }

  return async (beachId, favourite) => {
    await cache.cancelQueries({ queryKey });
    show(beachId, favourite);
    await (favourite ? add : remove)({ params: { beachId } }).catch((error: unknown) => {
      if (!hasCode(error, 'dropped')) show(beachId, !favourite);
      throw error;
    });
  };
}
