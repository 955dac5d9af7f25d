import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ArchivesScreen(_props: ScreenProps<'Archives'>): ReactElement {
  return <Screen title="Archives">{null}</Screen>;
}
