import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ItemListScreen(_props: ScreenProps<'ItemList'>): ReactElement {
  return <Screen title="ItemList">{null}</Screen>;
}
