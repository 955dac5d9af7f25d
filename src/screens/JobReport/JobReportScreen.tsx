import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function JobReportScreen(_props: ScreenProps<'JobReport'>): ReactElement {
  return <Screen title="JobReport">{null}</Screen>;
}
