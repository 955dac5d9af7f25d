import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { sanitizeLinkUrl } from '../../formats/html/links';
import { useAsyncServiceQuery } from '../../hooks/useAsyncServiceQuery';
import { useAppNavigation, type RouteParams } from '../../navigation/routes';
import { openItem } from '../../services/reader/openItem';
import type { Item } from '../../types/model';
import { ExportItemSheet } from '../exports/ExportItemSheet';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { SkeletonRows } from '../SkeletonRows';
import { ErrorState } from '../StateView';
import { ItemContent } from './ItemContent';
import { LinkSheet } from './LinkSheet';
import { ViewerActionsContext, type ViewerActions } from './viewerActions';

export type ViewerParams = RouteParams['ItemViewer'];

interface ItemViewerProps {
  params: ViewerParams;
  /** True beside a list, whose screen has the back button. */
  isPane?: boolean;
  /** Header buttons before Export item. */
  actions?: ReactNode;
}

export function ItemViewer({
  params: { itemId, itemIds, occurrenceStart },
  isPane = false,
  actions,
}: ItemViewerProps): ReactElement {
  const navigation = useAppNavigation();
  const result = useAsyncServiceQuery(openItem, [itemId]);
  const [linkUrl, setLinkUrl] = useState<string | null>(null);
  const [exportedItem, setExportedItem] = useState<Item | null>(null);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const item = result.status === 'done' ? result.value.item : null;
  const archiveId = item?.archiveId;
  const isInConversation = itemIds !== undefined;

  const viewerActions = useMemo<ViewerActions>(
    () => ({
      showLink: (url) => setLinkUrl(sanitizeLinkUrl(url)),
      searchPeople: (people) => navigation.push('Search', { archiveId, people }),
      showConversation: isInConversation ? null : () => navigation.push('Conversation', { itemId }),
      setIsTitleHidden,
    }),
    [archiveId, isInConversation, itemId, navigation],
  );

  return (
    <Screen
      isScrollable={false}
      isPane={isPane}
      hasBackButton={!isPane}
      subtitle={isTitleHidden ? item?.subject : undefined}
      actions={
        <>
          {actions}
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
          action={isPane ? undefined : { label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
      {result.status === 'done' && (
        <ViewerActionsContext.Provider value={viewerActions}>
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
