import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { SelectButton } from '../../components/items/SelectButton';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useBackAction } from '../../hooks/useBackAction';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listCategoryTotals } from '../../services/gallery/galleryQueries';
import type { GalleryQuery } from '../../types/gallery';
import { formatBytes, formatCount } from '../../utils/format';
import { GalleryFilters } from './GalleryFilters';
import { GalleryList } from './GalleryList';
import { DEFAULT_ORDER } from './galleryOptions';
import { SaveSelectionBar } from './SaveSelectionBar';
import { useAttachmentSelection } from './useAttachmentSelection';

export function AttachmentsScreen({ route, navigation }: ScreenProps<'Attachments'>): ReactElement {
  const { archiveId } = route.params;
  const totals = useServiceQuery(listCategoryTotals, [archiveId]);
  const [query, setQuery] = useState<GalleryQuery>({
    archiveId,
    category: null,
    order: DEFAULT_ORDER,
  });
  const selection = useAttachmentSelection();
  useBackAction(selection.keys && (() => selection.setKeys(null)));

  if (totals.length === 0) {
    return (
      <Screen title="Attachments" isScrollable={false}>
        <StateView
          icon="attach"
          title="No attachments"
          message="Photos and documents appear here when an archive’s emails or events have them."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const shownTotals = totals.filter(({ category }) => category === (query.category ?? category));
  const totalCount = shownTotals.reduce((sum, { count }) => sum + count, 0);
  const totalBytes = shownTotals.reduce((sum, { byteCount }) => sum + byteCount, 0);

  /** A selection never holds attachments that the filter hides. */
  function changeQuery(nextQuery: GalleryQuery): void {
    if (selection.keys && nextQuery.category !== query.category) {
      selection.setKeys([]);
    }
    setQuery(nextQuery);
  }

  return (
    <Screen
      title="Attachments"
      subtitle={`${formatCount(totalCount, 'file')} · ${formatBytes(totalBytes)}`}
      isScrollable={false}
      actions={
        <>
          {!selection.keys && (
            <IconButton
              icon="search"
              label="Search by file name"
              onPress={() => navigation.push('Search', { archiveId })}
            />
          )}
          <SelectButton
            isSelecting={selection.keys !== null}
            onStart={() => selection.setKeys([])}
            onEnd={() => selection.setKeys(null)}
          />
        </>
      }
      footer={
        selection.keys && (
          <SaveSelectionBar
            query={query}
            totalCount={totalCount}
            keys={selection.keys}
            onChange={selection.setKeys}
          />
        )
      }
    >
      <GalleryFilters query={query} totals={totals} onChange={changeQuery} />
      <GalleryList key={`${query.category}/${query.order}`} query={query} selection={selection} />
    </Screen>
  );
}
