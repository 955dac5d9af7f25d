import fs from 'node:fs';
import { createAppContainer, createEventSource } from '../../../tests/support/expoMocks/device';
import { createExpoFileSystem } from '../expo/expoFileSystem';
import { addIncomingFileListener } from './incomingFiles';

let container;
let pendingFiles;
let nativeModule;

beforeEach(() => {
  container = createAppContainer();
  pendingFiles = [];
  nativeModule = { ...createEventSource(), takePendingFiles: async () => pendingFiles.splice(0) };
});

function openFile(relativePath, isOpenedInPlace) {
  const path = `${container}/${relativePath}`;
  fs.writeFileSync(path, 'PK');
  pendingFiles.push({ path, isOpenedInPlace });
  nativeModule.sendEvent();
  return path;
}

function receiveSource() {
  return new Promise((resolve) =>
    addIncomingFileListener(nativeModule, createExpoFileSystem(), resolve),
  );
}

test('the file that launched the app is reported', async () => {
  const path = openFile('Mail.olm', true);

  expect(await receiveSource()).toEqual({ name: 'Mail.olm', size: 2, access: 'inPlace', path });
});

test('a file that is opened while the app runs is reported', async () => {
  const source = receiveSource();

  const path = openFile('Mail.olm', true);

  expect(await source).toMatchObject({ path });
});

test('a copy in the inbox moves into the temporary directory', async () => {
  openFile('Documents/Inbox/Mail.olm', false);

  expect(await receiveSource()).toMatchObject({ name: 'Mail.olm', access: 'temporaryCopy' });
  expect(fs.readdirSync(`${container}/Documents/Inbox`)).toEqual([]);
});

test('a file outside the inbox stays where it is, even when the system flags it as a copy', async () => {
  const path = openFile('Documents/Mail.olm', false);

  expect(await receiveSource()).toMatchObject({ access: 'inPlace', path });
});

test('a file that has disappeared is still reported, for the import to explain', async () => {
  const path = openFile('Documents/Inbox/Mail.olm', false);
  fs.rmSync(path);

  expect(await receiveSource()).toMatchObject({ access: 'inPlace', path });
});
