import { useMemo, useState, type ReactElement } from 'react';
import { ExportItemSheet } from '../../components/exports/ExportItemSheet';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { ErrorState } from '../../components/StateView';
import { sanitizeLinkUrl } from '../../formats/html/links';
import { useAsyncServiceQuery } from '../../hooks/useAsyncServiceQuery';
import type { ScreenProps } from '../../navigation/routes';
import { openItem } from '../../services/reader/openItem';
import type { Item } from '../../types/model';
import { AdjacentItemButtons } from './AdjacentItemButtons';
import { ItemContent } from './ItemContent';
import { LinkSheet } from './LinkSheet';
import { ViewerActionsContext, type ViewerActions } from './viewerActions';

export function ItemViewerScreen({ route, navigation }: ScreenProps<'ItemViewer'>): ReactElement {
  const { itemId, query, occurrenceStart } = route.params;
  const result = useAsyncServiceQuery(openItem, [itemId]);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);
  const [exportedItem, setExportedItem] = useState<Item | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const item = result.status === 'done' ? result.value.item : null;
  const archiveId = item?.archiveId;

  const actions = useMemo<ViewerActions>(
    () => ({
      showLink: (url) => setLinkUrl(sanitizeLinkUrl(url)),
      searchPeople: (people) => navigation.push('Search', { archiveId, people }),
      setIsTitleHidden,
    }),
    [archiveId, navigation],
  );

  function showItem(adjacentItemId: number): void {
    setIsTitleHidden(false);
    navigation.setParams({ itemId: adjacentItemId, occurrenceStart: undefined });
  }

  return (
    <Screen
      isScrollable={false}
      subtitle={isTitleHidden ? item?.subject : undefined}
      actions={
        <>
          {query && <AdjacentItemButtons query={query} itemId={itemId} onSelect={showItem} />}
          <IconButton
            icon="share-outline"
            label="Export item"
            isDisabled={!item}
            onPress={() => setExportedItem(item)}
          />
        </>
      }
    >
      {result.status === 'loading' && <SkeletonRows rowCount={3} />}
      {result.status === 'failed' && (
        <ErrorState
          error={result.error}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
      {result.status === 'done' && (
        <ViewerActionsContext.Provider value={actions}>
          <ItemContent
            key={result.value.item.id}
            openedItem={result.value}
            occurrenceStart={occurrenceStart}
          />
        </ViewerActionsContext.Provider>
      )}
      {linkUrl !== null && <LinkSheet url={linkUrl} onClose={() => setLinkUrl(null)} />}
      <ExportItemSheet item={exportedItem} onClose={() => setExportedItem(null)} />
    </Screen>
  );
}
