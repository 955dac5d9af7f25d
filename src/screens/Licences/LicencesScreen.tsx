import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function LicencesScreen(_props: ScreenProps<'Licences'>): ReactElement {
  return <Screen title="Licences">{null}</Screen>;
}
