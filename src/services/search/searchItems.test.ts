import { createRecords } from '../../../dev/fixtures/olmBuilder';
import {
  createIndexedArchive,
  getSubjects,
  importAndIndex,
  listAllResults,
} from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { listFolders } from '../archives/archiveQueries';
import { countItems, getAdjacentItemIds } from '../browse/itemQueries';
import { searchItems } from './searchItems';

const FILLER = 'lorem ipsum dolor sit amet '.repeat(400);

test.each([
  ['a subject', { mails: [{ subject: 'Zebra' }] }],
  ['the end of a long body', { mails: [{ html: `<p>${FILLER}</p><p>zebra</p>` }] }],
  ['a sender name', { mails: [{ from: { name: 'Ann Zebra' } }] }],
  ['a Bcc address', { mails: [{ bcc: ['ann@zebra.example'] }] }],
  ['an attachment name', { mails: [{ attachments: [{ name: 'my_zebra.pdf' }] }] }],
  ['a raw MIME source', { mails: [{ source: 'Subject: Signed\r\n\r\nA zebra' }] }],
  ['an event location', { events: [{ location: 'Zebra room' }] }],
  ['an event description', { events: [{ text: 'Feed the zebra' }] }],
  ['an attendee', { events: [{ attendees: [{ name: 'Zebra', address: 'z@example.com' }] }] }],
  ['a company', { contacts: [{ company: 'Zebra Ltd' }] }],
  ['a postal address', { contacts: [{ homeAddress: { city: 'Zebra' } }] }],
  ['a note', { notes: [{ html: '<p>zebra</p>' }] }],
])('searches %s', async (_description, description) => {
  const { listResults } = await createIndexedArchive(description);

  expect(await listResults({ text: 'zebra' })).toHaveLength(1);
});

test('does not search markup', async () => {
  const { listResults } = await createIndexedArchive({
    mails: [{ html: '<style>.zebra {}</style><p class="zebra">Hello</p>' }],
  });

  expect(await listResults({ text: 'zebra' })).toEqual([]);
});

test('a phrase does not match across fields', async () => {
  const { listResults } = await createIndexedArchive({ mails: [{ subject: 'red', text: 'fox' }] });

  expect(await listResults({ text: '"red fox"' })).toEqual([]);
});

test('finds a Japanese name typed without its space', async () => {
  const { listResults } = await createIndexedArchive({
    mails: [{ from: { name: '山田 太郎', address: 'taro@example.jp' } }],
  });

  expect(await listResults({ text: '山田太郎' })).toHaveLength(1);
});

test('the snippet starts shortly before a match deep in the body', async () => {
  const { listResults } = await createIndexedArchive({
    mails: [{ text: `${FILLER}we met at the Café\nMozart.` }],
  });

  const [{ snippet }] = await listResults({ text: 'cafe' });

  expect(snippet).toBe('…sit amet we met at the Café Mozart.');
});

test('the snippet shows the term that the subject does not', async () => {
  const { listResults } = await createIndexedArchive({
    mails: [
      { subject: 'Lease', text: `The lease. ${FILLER}`, attachments: [{ name: 'kyoto.pdf' }] },
    ],
  });

  const [{ snippet }] = await listResults({ text: 'lease kyoto' });

  expect(snippet).toBe('kyoto.pdf');
});

describe('filters', () => {
  const description = {
    mails: [
      { subject: 'zebra 2020', sentTime: '2020-06-01T00:00:00' },
      { subject: 'zebra 2022', sentTime: '2022-06-01T00:00:00', folder: 'Zoo' },
    ],
    notes: [{ title: 'zebra note', createdTime: '2010-01-01T00:00:00', modifiedTime: null }],
  };

  test('by type', async () => {
    const { listSubjects } = await createIndexedArchive(description);

    expect(await listSubjects({ text: 'zebra', kinds: ['note'] })).toEqual(['zebra note']);
  });

  test('by folder', async () => {
    const { context, archive, listSubjects } = await createIndexedArchive(description);
    const folderIds = [listFolders(context, archive.id).find(({ name }) => name === 'Zoo').id];

    expect(await listSubjects({ text: 'zebra', folderIds })).toEqual(['zebra 2022']);
  });

  test('by a date range that includes its start and not its end', async () => {
    const { listSubjects } = await createIndexedArchive(description);
    const dateRange = { start: Date.UTC(2020, 5, 1), end: Date.UTC(2022, 5, 1) };

    expect(await listSubjects({ text: 'zebra', dateRange })).toEqual(['zebra 2020']);
  });

  test.each(['', 'zebra'])('by the span of a series, with the text "%s"', async (text) => {
    const createSeries = (summary, recurrence) => ({
      summary: `zebra ${summary}`,
      start: '2020-01-06T09:00:00',
      recurrence: { type: 'Weekly', ...recurrence },
    });
    const { listSubjects } = await createIndexedArchive({
      events: [
        createSeries('ended', { count: 3 }),
        createSeries('long', { count: 100 }),
        createSeries('endless', {}),
        { summary: 'zebra single', start: '2020-01-06T09:00:00' },
      ],
    });
    const dateRange = { start: Date.UTC(2021, 0, 1), end: Date.UTC(2021, 1, 1) };

    expect(await listSubjects({ text, dateRange })).toEqual(['zebra long', 'zebra endless']);
  });
});

describe('an index of several partitions', () => {
  const MAIL_COUNT = 4200;
  const mails = createRecords(MAIL_COUNT, (index) => ({
    subject: `${index} zebra`,
    sentTime: Date.UTC(2020, 0, 1) + index * 60_000,
  }));

  test('pages through every result once, newest first', async () => {
    const { listSubjects } = await createIndexedArchive({ mails });

    expect(await listSubjects({ text: 'zebra' }, 333)).toEqual(
      mails.map(({ subject }) => subject).reverse(),
    );
  });

  test('counts every result', async () => {
    const { context } = await createIndexedArchive({ mails });

    expect(await countItems(context, { text: 'zebra' })).toBe(MAIL_COUNT);
  });

  test('finds the previous result in an earlier partition', async () => {
    const { context, listResults } = await createIndexedArchive({
      mails: mails.map((mail, index) => ({ ...mail, text: index % 4199 ? 'cat' : 'okapi' })),
    });
    const [newest, oldest] = await listResults({ text: 'okapi' });

    expect(await getAdjacentItemIds(context, { text: 'okapi' }, oldest.item.id)).toEqual({
      previousId: newest.item.id,
      nextId: null,
    });
  });
});

test('a search of all archives merges their results by date', async () => {
  const context = await createTestContext({ unlocked: true });
  const createMails = (years) =>
    years.map((year) => ({ subject: `zebra ${year}`, sentTime: Date.UTC(year, 0, 1) }));
  await importAndIndex(context, { mails: createMails([2010, 2012, 2013, 2014]) });
  await importAndIndex(context, { mails: createMails([2011, 2015]) });

  expect(getSubjects(await listAllResults(context, { text: 'zebra' }, 2))).toEqual(
    [2015, 2014, 2013, 2012, 2011, 2010].map((year) => `zebra ${year}`),
  );
});

test('a search of one archive leaves the others out', async () => {
  const { context, listSubjects } = await createIndexedArchive({ mails: [{ subject: 'zebra 1' }] });
  await importAndIndex(context, { mails: [{ subject: 'zebra 2' }] });

  expect(await listSubjects({ text: 'zebra' })).toEqual(['zebra 1']);
});

test('searching needs the unlock', async () => {
  const context = await createTestContext();

  await expect(searchItems(context, { text: 'a' })).rejects.toMatchObject({ code: 'locked' });
});
