import { fireEvent, screen } from '@testing-library/react-native';
import { runInActScope } from '../../../tests/setup/actScope';
import { addArchiveThroughPicker, pressAndWait } from '../../../tests/support/archiveScreens';
import { listStoredData } from '../../../tests/support/archiveState';
import { renderApp } from '../../../tests/support/renderApp';
import { createSourceFile } from '../../../tests/support/sourceFiles';
import { createTestContext } from '../../../tests/support/testContext';
import { AppError } from '../../types/errors';

async function renderEmptyApp() {
  const context = await createTestContext();
  await renderApp(context);
  return context;
}

/** Starts an import that waits in its first step until `finishCopy` is called. */
async function renderPendingImport() {
  const { name, size, path } = createSourceFile({ mails: [{}] }, 'Family.olm');
  let resolveCopy;
  const copyPermitted = new Promise((resolve) => (resolveCopy = resolve));
  const context = await createTestContext({
    wrapAdapters: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        copyFromUri: (...parameters) =>
          copyPermitted.then(() => fileSystem.copyFromUri(...parameters)),
      },
    }),
  });
  await renderApp(context);
  const source = { name, size, access: 'uri', uri: `file://${path}` };
  await runInActScope(async () => context.documentPicker.emitIncomingFile(source));
  return { context, finishCopy: resolveCopy };
}

test('a cancelled picker says that nothing was added', async () => {
  await addArchiveThroughPicker(await renderEmptyApp(), null);
  expect(await screen.findByText('No file was chosen')).toBeOnTheScreen();
});

test('denied access is explained', async () => {
  await addArchiveThroughPicker(await renderEmptyApp(), new AppError('accessDenied', 'EPERM'));
  expect(await screen.findByText('Mailtrunk was not allowed to open this file')).toBeOnTheScreen();
});

test('another file can be chosen from a failure', async () => {
  const context = await renderEmptyApp();
  await addArchiveThroughPicker(context, createSourceFile(new Uint8Array(10)));
  context.documentPicker.queueResult(createSourceFile({ mails: [{}] }, 'Work.olm'));
  await pressAndWait(context, 'Choose a file');
  expect(await screen.findByRole('heading', { name: 'Work' })).toBeOnTheScreen();
});

test('the sample archive opens', async () => {
  await pressAndWait(await renderEmptyApp(), 'Try a sample archive');
  expect(await screen.findByRole('button', { name: 'Convert' })).toBeOnTheScreen();
});

test('a file from another app shows its progress and then opens', async () => {
  const { finishCopy } = await renderPendingImport();
  expect(screen.getByRole('progressbar', { name: 'Reading Family.olm' })).toBeOnTheScreen();
  finishCopy();
  expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
});

test('Cancel ends the import without an archive', async () => {
  const { context, finishCopy } = await renderPendingImport();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  finishCopy();
  expect(await screen.findByText('The archive was not added.')).toBeOnTheScreen();
  expect(listStoredData(context)).toEqual([]);
});

test('a hidden import ends without leaving the current screen', async () => {
  const { finishCopy } = await renderPendingImport();
  fireEvent.press(screen.getByRole('button', { name: 'Hide' }));
  finishCopy();
  expect(await screen.findByText('Family is ready')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Archives' })).toBeOnTheScreen();
});
