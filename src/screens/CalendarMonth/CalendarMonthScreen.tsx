import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function CalendarMonthScreen(_props: ScreenProps<'CalendarMonth'>): ReactElement {
  return <Screen title="CalendarMonth">{null}</Screen>;
}
