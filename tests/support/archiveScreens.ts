import { fireEvent, screen } from '@testing-library/react-native';
import { runInActScope } from '../setup/actScope';
import { waitUntilIdle } from './archiveState';
import { waitForMacrotask } from './waitUntil';

/** Presses a button, and waits for the tasks that it starts and for the renders that follow. */
export async function pressAndWait(context, name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await runInActScope(async () => {
    await waitForMacrotask();
    await waitUntilIdle(context);
  });
}

/** Taps Add archive and answers the picker with `result`: a source, an error or null. */
export async function addArchiveThroughPicker(context, result) {
  context.documentPicker.queueResult(result);
  await pressAndWait(context, 'Add archive');
}
