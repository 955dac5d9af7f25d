import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function BrowseScreen(_props: ScreenProps<'Browse'>): ReactElement {
  return <Screen title="Browse">{null}</Screen>;
}
