import { screen } from '@testing-library/react-native';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { listArchives } from '../../src/services/archives/archiveQueries';
import { addArchiveThroughPicker } from '../support/archiveScreens';
import { renderApp } from '../support/renderApp';
import { createSourceFile } from '../support/sourceFiles';
import { createTestContext } from '../support/testContext';

test('acceptance check 3: Valid import', async () => {
  const context = await createTestContext();
  await renderApp(context);

  await addArchiveThroughPicker(context, createSourceFile(STANDARD_ARCHIVE));

  for (const name of ['50 emails', '5 events', '10 contacts', '3 notes']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
  expect(listArchives(context)).toMatchObject([
    {
      state: 'ready',
      outlookVersion: '2016plus',
      counts: { mail: 50, event: 5, contact: 10, note: 3 },
    },
  ]);
});
