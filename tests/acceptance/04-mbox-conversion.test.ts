import { STANDARD_ARCHIVE } from '../../dev/fixtures/standardArchive';
import { exportFixture } from '../support/fixtures';
import { splitMbox } from '../support/mailOutput';

test('acceptance check 4: MBOX conversion', async () => {
  const { listFiles, readText } = await exportFixture(STANDARD_ARCHIVE, ['mbox']);

  const messageCounts = listFiles()
    .filter((path) => path.endsWith('.mbox'))
    .map((path) => [path, splitMbox(readText(path)).length]);

  expect(Object.fromEntries(messageCounts)).toEqual({
    'Mail (MBOX)/Inbox.mbox': 30,
    'Mail (MBOX)/Inbox/Projects.mbox': 10,
    'Mail (MBOX)/Sent Items.mbox': 10,
  });
});
