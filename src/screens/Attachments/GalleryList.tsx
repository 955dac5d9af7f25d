import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import { useServiceContext } from '../../contexts/AppContext';
import { listGalleryPage } from '../../services/gallery/galleryQueries';
import type { GalleryEntry, GalleryQuery } from '../../types/gallery';
import { DocumentCell, PhotoCell } from './GalleryCells';
import type { AttachmentSelection } from './useAttachmentSelection';

const MIN_PHOTO_WIDTH = 105;

interface GalleryListProps {
  /** The list keeps its loaded pages, so a new query needs a new `key`. */
  query: GalleryQuery;
  isGrid: boolean;
  selection: AttachmentSelection;
  onOpenEntry: (entry: GalleryEntry) => void;
}

export function GalleryList({
  query,
  isGrid,
  selection,
  onOpenEntry,
}: GalleryListProps): ReactElement {
  const context = useServiceContext();
  const insets = useSafeAreaInsets();
  const listWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [entries, setEntries] = useState(() => listGalleryPage(context, query, null));
  const Cell = isGrid ? PhotoCell : DocumentCell;

  function loadNextPage(): void {
    const page = listGalleryPage(context, query, entries.at(-1) ?? null);
    if (page.length > 0) {
      setEntries([...entries, ...page]);
    }
  }

  return (
    <FlashList
      data={entries}
      numColumns={isGrid ? Math.floor(listWidth / MIN_PHOTO_WIDTH) : 1}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item: entry }) => (
        <Cell
          entry={entry}
          isChecked={selection.isSelected(entry)}
          onPress={() => (selection.keys ? selection.toggleKey(entry) : onOpenEntry(entry))}
        />
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
