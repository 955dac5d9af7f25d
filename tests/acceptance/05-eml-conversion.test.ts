import { basename } from 'node:path';
import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { exportFixture } from '../support/fixtures';

test('acceptance check 5: EML conversion', async () => {
  const { listFiles } = await exportFixture(STANDARD_ARCHIVE, ['eml']);

  const names = listFiles()
    .filter((path) => path.endsWith('.eml'))
    .map((path) => basename(path));

  expect(names).toHaveLength(50);
  expect(new Set(names).size).toBe(50);
});
