import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function PrivacyScreen(_props: ScreenProps<'Privacy'>): ReactElement {
  return <Screen title="Privacy">{null}</Screen>;
}
