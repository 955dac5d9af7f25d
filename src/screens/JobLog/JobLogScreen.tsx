import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function JobLogScreen(_props: ScreenProps<'JobLog'>): ReactElement {
  return <Screen title="JobLog">{null}</Screen>;
}
