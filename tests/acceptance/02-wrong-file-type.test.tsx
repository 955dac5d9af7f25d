import { screen } from '@testing-library/react-native';
import { encodeUtf8 } from '../../src/utils/bytes';
import { addArchiveThroughPicker } from '../support/archiveScreens';
import { listStoredData } from '../support/archiveState';
import { renderApp } from '../support/renderApp';
import { createSourceFile } from '../support/sourceFiles';
import { createTestContext } from '../support/testContext';

test('acceptance check 2: Wrong file type', async () => {
  const context = await createTestContext();
  await renderApp(context);

  await addArchiveThroughPicker(context, createSourceFile(encodeUtf8('!BDN'), 'Mail.pst'));

  expect(await screen.findByText('Windows .pst files are not supported')).toBeOnTheScreen();
  expect(listStoredData(context)).toEqual([]);
});
