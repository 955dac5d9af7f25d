import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function JobScreen(_props: ScreenProps<'Job'>): ReactElement {
  return <Screen title="Job">{null}</Screen>;
}
