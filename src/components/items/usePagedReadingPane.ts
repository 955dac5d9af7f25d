import { useMemo } from 'react';
import type { ItemPages } from '../../hooks/useItemPages';
import { useReadingPane, type ReadingPane } from '../reader/useReadingPane';

/** The reading pane of a paged list. The viewer's previous and next follow the list's query. */
export function usePagedReadingPane({ loaded }: ItemPages): ReadingPane {
  const listedItems = useMemo(
    () => loaded?.entries.map(({ item }) => ({ itemId: item.id, query: loaded.query })) ?? [],
    [loaded],
  );
  return useReadingPane(listedItems);
}
