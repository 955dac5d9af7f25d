import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen(_props: ScreenProps<'About'>): ReactElement {
  return <Screen title="About">{null}</Screen>;
}
