import { act, fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control once it is shown, and renders the results of the reads that it starts. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

export function pressButton(name) {
  return pressControl('button', name);
}
