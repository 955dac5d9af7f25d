import fs from 'node:fs';
import { listJobLog } from '../../src/services/export/jobQueries';
import { FREE_OUTPUTS } from '../../src/types/job';
import { exportFixture } from '../../tests/support/fixtures';
import { SAMPLE_ARCHIVE_PATH } from '../node/nodeDocumentPicker';

test('the bundled sample converts without a skipped item or a warning', async () => {
  const { context, job } = await exportFixture(fs.readFileSync(SAMPLE_ARCHIVE_PATH), [
    ...FREE_OUTPUTS,
  ]);

  expect(job).toMatchObject({ state: 'done', processed: 281, skipped: 0 });
  expect(listJobLog(context, job.id, 'warning', 10)).toEqual([]);
});
