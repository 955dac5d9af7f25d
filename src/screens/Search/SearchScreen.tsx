import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function SearchScreen(_props: ScreenProps<'Search'>): ReactElement {
  return <Screen title="Search">{null}</Screen>;
}
