import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ConversationScreen(_props: ScreenProps<'Conversation'>): ReactElement {
  return <Screen title="Conversation">{null}</Screen>;
}
