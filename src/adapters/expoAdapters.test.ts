import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { createAppContainer } from '../../tests/support/expoMocks/device';
import { createDirectoryReader, importFixture } from '../../tests/support/fixtures';
import { createTestContext } from '../../tests/support/testContext';
import { deleteArchive } from '../services/archives/deleteArchive';
import { getJobOutputPath } from '../services/export/jobOutput';
import { runJob } from '../services/export/startJob';
import { buildSearchIndex } from '../services/search/indexing';
import { createExpoAdapters } from './expoAdapters';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

function createExpoContext(options = {}) {
  createAppContainer();
  return createTestContext({
    ...options,
    wrapAdapters: ({ secureStore }) => ({ ...createExpoAdapters(), secureStore }),
  });
}

async function convertStandardArchive(context) {
  const archive = await importFixture(context, STANDARD_ARCHIVE);
  const outputs = ['eml', 'ics', 'vcf', 'notesHtml'];
  const job = await runJob(context, { archiveId: archive.id, outputs });
  const { listFiles, readText } = createDirectoryReader(getJobOutputPath(context, job));
  const convertedFiles = listFiles().filter((name) => /\/.*\.(eml|ics|vcf|html)$/.test(name));
  return convertedFiles.map((name) => [name, readText(name)]);
}

test('the free conversions give the same files on the Expo adapters as on Node', async () => {
  const expectedFiles = await convertStandardArchive(await createTestContext());

  const files = await convertStandardArchive(await createExpoContext());

  expect(files.length).toBeGreaterThan(50);
  expect(files).toEqual(expectedFiles);
});

test('an indexed archive is deleted through the Expo adapters', async () => {
  const context = await createExpoContext({ unlocked: true });
  const archive = await importFixture(context, STANDARD_ARCHIVE);
  await buildSearchIndex(context, archive.id);

  await deleteArchive(context, archive.id);

  const files = createDirectoryReader(context.fileSystem.directories.data).listFiles();
  expect(files.filter((name) => !name.startsWith('mailtrunk.db'))).toEqual([]);
});
