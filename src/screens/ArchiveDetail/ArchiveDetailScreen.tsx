import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ArchiveDetailScreen(_props: ScreenProps<'ArchiveDetail'>): ReactElement {
  return <Screen title="ArchiveDetail">{null}</Screen>;
}
