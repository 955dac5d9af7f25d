import { fireEvent, screen } from '@testing-library/react-native';
import { runInActScope } from '../setup/actScope';
import { waitForMacrotask } from './waitUntil';

/** Presses the control once it is shown, and renders the results of the reads that it starts. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await runInActScope(waitForMacrotask);
}

export function pressButton(name) {
  return pressControl('button', name);
}
