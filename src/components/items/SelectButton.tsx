import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { ItemSelector } from '../../hooks/useItemSelection';
import { Button } from '../Button';

/** The header action that starts and ends select mode. */
export function SelectButton({ selector }: { selector: ItemSelector }): ReactElement {
  function startSelection(): void {
    Keyboard.dismiss();
    selector.resetSelection(false);
  }

  return selector.state ? (
    <Button variant="text" label="Done" onPress={selector.endSelection} />
  ) : (
    <Button variant="text" label="Select" onPress={startSelection} />
  );
}
