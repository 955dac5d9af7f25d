import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function AttachmentsScreen(_props: ScreenProps<'Attachments'>): ReactElement {
  return <Screen title="Attachments">{null}</Screen>;
}
