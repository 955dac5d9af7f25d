import { useEffect, useState } from 'react';
import { useServiceContext } from '../contexts/AppContext';
import { countItems } from '../services/browse/itemQueries';
import type { ItemQuery } from '../types/query';
import { showErrorToast } from './feedback';

/** Returns the number of items of the memoized `query`, or null until they are counted. */
export function useItemCount(query: ItemQuery | null, revision = 0): number | null {
  const context = useServiceContext();
  const [counted, setCounted] = useState<{ query: ItemQuery; count: number } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (query) {
      countItems(context, query).then(
        (count) => isCurrent && setCounted({ query, count }),
        showErrorToast,
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [context, query, revision]);

  return counted?.query === query ? counted.count : null;
}
