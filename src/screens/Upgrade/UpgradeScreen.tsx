import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function UpgradeScreen(_props: ScreenProps<'Upgrade'>): ReactElement {
  return <Screen title="Upgrade">{null}</Screen>;
}
