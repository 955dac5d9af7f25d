import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ItemViewerScreen(_props: ScreenProps<'ItemViewer'>): ReactElement {
  return <Screen title="ItemViewer">{null}</Screen>;
}
