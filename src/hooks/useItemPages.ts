import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import type { PageRequest } from '../services/browse/itemQueries';
import type { ServiceContext } from '../services/serviceContext';
import type { ItemPage, ItemQuery } from '../types/query';
import { showErrorToast } from './feedback';

const MIN_RELOAD_SIZE = 20;

type PageLoader = (
  context: ServiceContext,
  query: ItemQuery,
  request: PageRequest,
) => Promise<ItemPage>;

export interface LoadedItems extends ItemPage {
  query: ItemQuery;
}

export interface ItemPages {
  /** Null at first. After a change of query, the earlier items stay until the new ones arrive. */
  loaded: LoadedItems | null;
  /** The failure of the first page. */
  error: unknown;
  loadNextPage: () => void;
  retry: () => void;
}

/**
 * Loads the pages of `query`, which must be memoized; null loads nothing. A change of `revision`
 * reads the loaded items again without shortening the list.
 */
export function useItemPages(
  loadPage: PageLoader,
  query: ItemQuery | null,
  revision = 0,
): ItemPages {
  const context = useServiceContext();
  const [loaded, setLoaded] = useState<LoadedItems | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const itemsBeingExtended = useRef<LoadedItems | null>(null);

  const getReloadSize = useEffectEvent(() =>
    loaded?.query === query ? Math.max(loaded.entries.length, MIN_RELOAD_SIZE) : undefined,
  );

  if (!query && loaded) {
    setLoaded(null);
  }

  useEffect(() => {
    if (!query) {
      return undefined;
    }
    let isCurrent = true;
    loadPage(context, query, { pageSize: getReloadSize() }).then(
      (page) => {
        if (isCurrent) {
          setLoaded({ ...page, query });
          setError(null);
        }
      },
      (cause: unknown) => isCurrent && setError(cause),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, loadPage, query, revision, attemptCount]);

  async function appendPage(base: LoadedItems): Promise<void> {
    itemsBeingExtended.current = base;
    try {
      const page = await loadPage(context, base.query, { afterItemId: base.nextCursor });
      const entries = [...base.entries, ...page.entries];
      setLoaded((current) => (current === base ? { ...base, ...page, entries } : current));
    } catch (cause) {
      itemsBeingExtended.current = null;
      showErrorToast(cause);
    }
  }

  function loadNextPage(): void {
    if (loaded && loaded.nextCursor !== null && loaded !== itemsBeingExtended.current) {
      void appendPage(loaded);
    }
  }

  return { loaded, error, loadNextPage, retry: () => setAttemptCount((count) => count + 1) };
}
