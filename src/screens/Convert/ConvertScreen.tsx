import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ConvertScreen(_props: ScreenProps<'Convert'>): ReactElement {
  return <Screen title="Convert">{null}</Screen>;
}
