import type { ReactElement } from 'react';
import type { ItemPages } from '../../hooks/useItemPages';
import { SkeletonRows } from '../SkeletonRows';
import { ErrorState } from '../StateView';
import { EntryList, type EntryListProps } from './EntryList';

interface PagedEntryListProps extends Omit<
  EntryListProps,
  'entries' | 'searchText' | 'onEndReached'
> {
  pages: ItemPages;
  emptyState: ReactElement;
}

/** An `EntryList` with its loading, empty and error states. */
export function PagedEntryList({
  pages: { loaded, error, loadNextPage, retry },
  emptyState,
  ...listProps
}: PagedEntryListProps): ReactElement {
  if (error !== null) {
    return <ErrorState error={error} action={{ label: 'Try again', onPress: retry }} />;
  }
  if (!loaded) {
    return <SkeletonRows />;
  }
  if (loaded.entries.length === 0) {
    return emptyState;
  }
  return (
    <EntryList
      // Another query starts at the top of a new list.
      key={JSON.stringify(loaded.query)}
      {...listProps}
      entries={loaded.entries}
      searchText={loaded.query.text}
      onEndReached={loaded.nextCursor === null ? undefined : loadNextPage}
    />
  );
}
