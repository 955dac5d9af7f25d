import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../Button';

interface SelectButtonProps {
  isSelecting: boolean;
  onStart: () => void;
  onEnd: () => void;
}

/** The header action that starts and ends select mode. */
export function SelectButton({ isSelecting, onStart, onEnd }: SelectButtonProps): ReactElement {
  function startSelection(): void {
    Keyboard.dismiss();
    onStart();
  }

  return isSelecting ? (
    <Button variant="text" label="Done" onPress={onEnd} />
  ) : (
    <Button variant="text" label="Select" onPress={startSelection} />
  );
}
