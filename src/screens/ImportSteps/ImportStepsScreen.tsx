import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ImportStepsScreen(_props: ScreenProps<'ImportSteps'>): ReactElement {
  return <Screen title="ImportSteps">{null}</Screen>;
}
