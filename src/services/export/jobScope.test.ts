import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { STANDARD_ARCHIVE } from '../../../dev/fixtures/standardArchive';
import { importFixture } from '../../../tests/support/fixtures';
import { findItemId, getOutputReader, importJobFixture } from '../../../tests/support/jobFixtures';
import { FREE_OUTPUTS, UNLOCKED_OUTPUTS } from '../../types/job';
import { listFolders } from '../archives/archiveQueries';
import { estimateJob, measureScope } from './estimateJob';
import { runJob } from './startJob';

const createRange = (start, end) => ({ start: Date.parse(start), end: Date.parse(end) });

/** Four Mondays from 4 March 2024; the one on 11 March is moved to 1 June. */
const SERIES = [
  {
    uid: 'series',
    summary: 'Standup',
    start: '2024-03-04T09:00:00',
    recurrence: { type: 'Weekly', count: 4 },
  },
  {
    uid: 'series',
    summary: 'Moved standup',
    start: '2024-06-01T09:00:00',
    recurrenceId: '2024-03-11T09:00:00',
  },
];

async function countItemsInRange(description, dateRange, outputs) {
  const { context, archiveId } = await importJobFixture(description);
  return estimateJob(await measureScope(context, { archiveId, dateRange }), outputs).itemCount;
}

describe('folders', () => {
  test('only the folders of the scope are written', async () => {
    const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE);
    const folder = listFolders(context, archiveId).find(({ name }) => name === 'Projects');
    const job = await runJob(context, {
      archiveId,
      outputs: ['mbox'],
      scopeFolderIds: [folder.id],
    });
    expect(getOutputReader(context, job).listFiles()).toEqual([
      'Conversion report.txt',
      'Mail (MBOX)/Inbox/Projects.mbox',
    ]);
  });

  test('a folder of several pages is written once, in date order', async () => {
    const mails = createRecords(1100, (index) => ({ sentTime: (2000 - index) * 86_400_000 }));
    const { context, archiveId } = await importJobFixture({ mails });
    const job = await runJob(context, { archiveId, outputs: ['mbox'] });
    const mailbox = getOutputReader(context, job).readText('Mail (MBOX)/Inbox.mbox');
    expect(mailbox.match(/^Subject: .*/gm)).toEqual(
      mails.map((_, index) => `Subject: Message ${index}`).reverse(),
    );
  });

  test('mails of one date keep the order of the archive across pages', async () => {
    const mails = createRecords(250, (index) => ({
      sentTime: (index < 5 ? 1001 : 1002) * 86_400_000,
    }));
    const { context, archiveId } = await importJobFixture({ mails });
    const job = await runJob(context, { archiveId, outputs: ['mbox'] });
    const mailbox = getOutputReader(context, job).readText('Mail (MBOX)/Inbox.mbox');
    expect(mailbox.match(/^Subject: .*/gm)).toEqual(
      mails.map((_, index) => `Subject: Message ${index}`),
    );
  });
});

describe('date range', () => {
  test('it includes its start and excludes its end', async () => {
    const times = ['2024-02-29T23:59:59', '2024-03-01T00:00:00', '2024-04-01T00:00:00'];
    const { context, archiveId } = await importJobFixture({
      mails: times.map((sentTime) => ({ sentTime })),
    });
    const dateRange = createRange('2024-03-01', '2024-04-01');
    const job = await runJob(context, { archiveId, outputs: ['eml'], dateRange });
    expect(getOutputReader(context, job).listFiles()).toEqual([
      'Conversion report.txt',
      'Mail (EML)/Inbox/2024-03-01_Message 1_2.eml',
    ]);
  });

  test('it does not apply to contacts', async () => {
    const range = createRange('1990-01-01', '1990-01-02');
    expect(await countItemsInRange({ contacts: createRecords(2) }, range, ['vcf'])).toBe(2);
  });

  test('it includes an event that began before it and is still going on', async () => {
    const events = [{ start: '2024-02-28T09:00:00', end: '2024-03-02T09:00:00' }];
    const range = createRange('2024-03-01', '2024-04-01');
    expect(await countItemsInRange({ events }, range, ['ics'])).toBe(1);
  });

  test.each([
    ['a later occurrence', '2024-03-18', '2024-03-19', 2],
    ['only a moved occurrence', '2024-06-01', '2024-06-02', 2],
    ['only days between occurrences', '2024-03-19', '2024-03-25', 0],
    ['only the original date of a moved occurrence', '2024-03-11', '2024-03-12', 0],
  ])('a series with %s in it gives the expected records', async (_name, start, end, count) => {
    const range = createRange(start, end);
    expect(await countItemsInRange({ events: SERIES }, range, ['ics'])).toBe(count);
  });

  test('a range that matches nothing refuses the job', async () => {
    const { context, archiveId } = await importJobFixture({ mails: createRecords(1) });
    const dateRange = createRange('1990-01-01', '1990-01-02');
    await expect(
      runJob(context, { archiveId, outputs: ['mbox'], dateRange }),
    ).rejects.toMatchObject({
      code: 'nothingToExport',
    });
  });
});

describe('selection', () => {
  test.each(['Standup', 'Moved standup'])('%s brings its whole series', async (subject) => {
    const { context, archiveId } = await importJobFixture({ events: [...SERIES, {}] });
    const selection = { type: 'items', itemIds: [findItemId(context, subject)] };
    const job = await runJob(context, { archiveId, outputs: ['ics'], selection });
    const { listFiles, readText } = getOutputReader(context, job);
    expect(job.total).toBe(2);
    expect(readText(listFiles()[0]).match(/^SUMMARY:.*/gm)).toEqual([
      'SUMMARY:Standup',
      'SUMMARY:Moved standup',
    ]);
  });

  test('a query covers its items except the excluded ones', async () => {
    const { context, archiveId } = await importJobFixture(STANDARD_ARCHIVE);
    const selection = {
      type: 'query',
      query: { archiveId, kinds: ['mail'] },
      excludedItemIds: [1],
    };
    const job = await runJob(context, { archiveId, outputs: ['eml'], selection });
    expect(getOutputReader(context, job).listFiles()).toHaveLength(49);
  });

  test('items of another archive are left out', async () => {
    const { context, archiveId } = await importJobFixture({ mails: [{ subject: 'Own' }] });
    await importFixture(context, { mails: [{ subject: 'Foreign' }] });
    const itemIds = ['Own', 'Foreign'].map((subject) => findItemId(context, subject));
    const selection = { type: 'items', itemIds };
    expect((await runJob(context, { archiveId, outputs: ['eml'], selection })).total).toBe(1);
  });
});

test.each([...FREE_OUTPUTS, ...UNLOCKED_OUTPUTS])(
  'the estimate for %s is not below the real size',
  async (output) => {
    const attachments = [{ name: 'data.bin', content: new Uint8Array(50_000) }];
    const { context, archiveId } = await importJobFixture({
      ...STANDARD_ARCHIVE,
      mails: createRecords(20, () => ({ attachments })),
    });
    const estimate = estimateJob(await measureScope(context, { archiveId }), [output]);
    const job = await runJob(context, { archiveId, outputs: [output] });
    const reportBytes = getOutputReader(context, job).readBytes('Conversion report.txt').length;
    expect(estimate.outputBytes).toBeGreaterThanOrEqual(job.outputBytes - reportBytes);
  },
);
