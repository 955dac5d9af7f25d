import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../constants/layout';
import type { GalleryQuery } from '../../types/gallery';
import { AttachmentSheet } from './AttachmentSheet';
import { DocumentCell, PhotoCell } from './GalleryCells';
import { CATEGORY_OPTIONS } from './galleryOptions';
import type { AttachmentSelection } from './useAttachmentSelection';
import { useGalleryEntries } from './useGalleryEntries';

const PHOTO_WIDTH = 140;
const MIN_COLUMN_COUNT = 3;

interface GalleryListProps {
  /** The list keeps its loaded pages, so a new query needs a new `key`. */
  query: GalleryQuery;
  selection: AttachmentSelection;
}

export function GalleryList({ query, selection }: GalleryListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { entries, loadNextPage } = useGalleryEntries(query);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isGrid = CATEGORY_OPTIONS.find(({ category }) => category === query.category)?.isGrid;
  const Cell = isGrid ? PhotoCell : DocumentCell;

  function openEntry(index: number): void {
    if (index === entries.length - 1) {
      loadNextPage();
    }
    if (entries[index]) {
      setOpenIndex(index);
    }
  }

  return (
    <>
      <FlashList
        data={entries}
        numColumns={isGrid ? Math.max(MIN_COLUMN_COUNT, Math.floor(listWidth / PHOTO_WIDTH)) : 1}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item: entry, index }) => (
          <Cell
            entry={entry}
            isChecked={selection.isSelected(entry)}
            onPress={() => (selection.keys ? selection.toggleKey(entry) : openEntry(index))}
          />
        )}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      {openIndex !== null && (
        <AttachmentSheet
          entry={entries[openIndex]!}
          hasPrevious={openIndex > 0}
          hasNext={openIndex < entries.length - 1}
          onStep={(step) => openEntry(openIndex + step)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
