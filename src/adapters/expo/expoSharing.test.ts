import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createAppContainer, nativeModules } from '../../../tests/support/expoMocks/device';
import { expoSharing } from './expoSharing';

const { pickDirectoryAsync } = nativeModules.FileSystem;

let sourcePath;
let pickedDirectory;

beforeEach(() => {
  const container = createAppContainer();
  sourcePath = `${container}/Documents/Q&A #1?.eml`;
  fs.writeFileSync(sourcePath, 'new');
  pickedDirectory = `${container}/tmp`;
  pickDirectoryAsync.mockResolvedValue({ uri: pathToFileURL(pickedDirectory).href });
});

test('the share sheet receives the URI of the file', async () => {
  await expoSharing.sharePath(sourcePath, {});

  expect(fileURLToPath(nativeModules.ExpoSharing.shareAsync.mock.lastCall[0])).toBe(sourcePath);
});

test('sharing a missing file reports fileNotFound', async () => {
  await expect(expoSharing.sharePath(`${sourcePath}.missing`, {})).rejects.toMatchObject({
    code: 'fileNotFound',
  });
});

test('a copy keeps its name in the picked directory', async () => {
  await expoSharing.copyToPickedDirectory(sourcePath);

  expect(fs.readdirSync(pickedDirectory)).toEqual(['Q&A #1?.eml']);
});

test('a copy never replaces a file of the same name', async () => {
  fs.writeFileSync(`${pickedDirectory}/Q&A #1?.eml`, 'old');

  await expoSharing.copyToPickedDirectory(sourcePath);

  const contents = ['Q&A #1?.eml', 'Q&A #1?.eml 2/Q&A #1?.eml'].map((name) =>
    fs.readFileSync(`${pickedDirectory}/${name}`, 'utf8'),
  );
  expect(contents).toEqual(['old', 'new']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'the code %s is a cancellation, not an error',
  async (code) => {
    pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

    expect(await expoSharing.copyToPickedDirectory(sourcePath)).toBe(false);
  },
);
