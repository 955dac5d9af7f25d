import type { ReactElement } from 'react';
import { ItemViewer } from '../../components/reader/ItemViewer';
import type { ScreenProps } from '../../navigation/routes';
import { AdjacentItemButtons } from './AdjacentItemButtons';

export function ItemViewerScreen({
  route: { params },
  navigation,
}: ScreenProps<'ItemViewer'>): ReactElement {
  const isFromList = Boolean(params.query ?? params.itemIds);
  return (
    <ItemViewer
      params={params}
      actions={
        isFromList && (
          <AdjacentItemButtons
            params={params}
            onSelect={(itemId) => navigation.setParams({ itemId })}
          />
        )
      }
    />
  );
}
