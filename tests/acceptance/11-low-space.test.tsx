import { screen } from '@testing-library/react-native';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { addArchiveThroughPicker } from '../support/archiveScreens';
import { listStoredData } from '../support/archiveState';
import { createContextWithFreeSpace } from '../support/importContexts';
import { renderApp } from '../support/renderApp';
import { createSourceFile } from '../support/sourceFiles';

test('acceptance check 11: Low space', async () => {
  const source = createSourceFile(STANDARD_ARCHIVE);
  const context = await createContextWithFreeSpace(Math.floor(source.size * 1.09));
  await renderApp(context);

  await addArchiveThroughPicker(context, source);

  expect(await screen.findByText('Not enough free space')).toBeOnTheScreen();
  expect(listStoredData(context)).toEqual([]);
});
