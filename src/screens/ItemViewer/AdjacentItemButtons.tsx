import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useAsyncServiceQuery } from '../../hooks/useAsyncServiceQuery';
import { getAdjacentItemIds } from '../../services/browse/itemQueries';
import type { ItemQuery } from '../../types/query';

interface AdjacentItemButtonsProps {
  query: ItemQuery;
  itemId: number;
  onSelect: (itemId: number) => void;
}

export function AdjacentItemButtons({
  query,
  itemId,
  onSelect,
}: AdjacentItemButtonsProps): ReactElement {
  const result = useAsyncServiceQuery(getAdjacentItemIds, [query, itemId]);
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
