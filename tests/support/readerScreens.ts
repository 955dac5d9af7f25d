import { fireEvent, screen } from '@testing-library/react-native';
import { runInActScope } from '../setup/actScope';

/** Presses the control once it is shown, and renders the results of the reads that it starts. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await runInActScope(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export function pressButton(name) {
  return pressControl('button', name);
}
