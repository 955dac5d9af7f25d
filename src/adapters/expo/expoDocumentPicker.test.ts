import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { createAppContainer, nativeModules } from '../../../tests/support/expoMocks/device';
import { createExpoDocumentPicker } from './expoDocumentPicker';
import { createExpoFileSystem } from './expoFileSystem';

const { getDocumentAsync } = nativeModules.ExpoDocumentPicker;

let container;
let picker;

beforeEach(() => {
  container = createAppContainer();
  picker = createExpoDocumentPicker(createExpoFileSystem());
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
});

afterEach(() => jest.restoreAllMocks());

test('a cancelled picker gives no file', async () => {
  expect(await picker.pickArchive()).toBeNull();
});

test('the picker offers the types that the app declares, and makes no second copy', async () => {
  const declaredTypes = appConfig.expo.ios.infoPlist.UTImportedTypeDeclarations.flatMap(
    (declaration) => declaration.UTTypeTagSpecification['public.mime-type'],
  );

  await picker.pickArchive();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: declaredTypes, copyToCacheDirectory: false }),
  );
});

test('the copy that iOS makes moves into the temporary directory', async () => {
  const copyPath = `${container}/tmp/Mail #1.olm`;
  fs.writeFileSync(copyPath, 'PK');
  const uri = pathToFileURL(copyPath).href;
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Mail #1.olm', size: 2, uri }] });

  const source = await picker.pickArchive();

  expect(source).toMatchObject({ name: 'Mail #1.olm', size: 2, access: 'temporaryCopy' });
  expect(source.path).toContain(`${container}/Caches/Temporary/`);
  expect([fs.existsSync(copyPath), fs.existsSync(source.path)]).toEqual([false, true]);
});

test('Android returns the content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const asset = { name: 'Mail.olm', size: 2, uri: 'content://documents/primary%3AMail.olm' };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });

  expect(await picker.pickArchive()).toEqual({ ...asset, access: 'uri' });
});

test('the bundled sample is read in place', async () => {
  const path = `${container}/sample.olm`;
  fs.writeFileSync(path, 'PK');
  const downloadAsync = async () => ({ localUri: pathToFileURL(path).href });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });

  expect(await picker.loadSampleArchive()).toMatchObject({ access: 'inPlace', path, size: 2 });
});
