import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { ViewerParams } from '../../components/reader/ItemViewer';
import { useAsyncServiceQuery } from '../../hooks/useAsyncServiceQuery';
import { getAdjacentItemIds } from '../../services/browse/itemQueries';
import type { ServiceContext } from '../../services/serviceContext';

interface AdjacentItemButtonsProps {
  params: ViewerParams;
  onSelect: (itemId: number) => void;
}

async function findAdjacentItemIds(
  context: ServiceContext,
  { itemId, query, itemIds = [] }: ViewerParams,
): ReturnType<typeof getAdjacentItemIds> {
  if (query) {
    return getAdjacentItemIds(context, query, itemId);
  }
  const index = itemIds.indexOf(itemId);
  return { previousId: itemIds[index - 1] ?? null, nextId: itemIds[index + 1] ?? null };
}

export function AdjacentItemButtons({ params, onSelect }: AdjacentItemButtonsProps): ReactElement {
  const result = useAsyncServiceQuery(findAdjacentItemIds, [params]);
  const { previousId, nextId } =
    result.status === 'done' ? result.value : { previousId: null, nextId: null };
  return (
    <>
      <IconButton
        icon="chevron-up"
        label="Previous item"
        isDisabled={previousId === null}
        onPress={() => previousId !== null && onSelect(previousId)}
      />
      <IconButton
        icon="chevron-down"
        label="Next item"
        isDisabled={nextId === null}
        onPress={() => nextId !== null && onSelect(nextId)}
      />
    </>
  );
}
