import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { createIndexedArchive } from '../../../tests/support/searchFixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { listFolders } from '../archives/archiveQueries';
import { countItems, getAdjacentItemIds, listItemPage, listMatchingKinds } from './itemQueries';

test('lists dated items newest first, then undated ones, then contacts by name', async () => {
  const { listSubjects } = await createIndexedArchive({
    mails: [
      { subject: '1965', sentTime: '1965-01-01T00:00:00' },
      { subject: '2022', sentTime: '2022-01-01T00:00:00' },
    ],
    events: [{ summary: '2021', start: '2021-01-01T00:00:00' }],
    notes: [{ title: 'undated', createdTime: null, modifiedTime: null }],
    contacts: ['Zoe', 'ann', 'Émile'].map((name) => ({
      firstName: name,
      lastName: null,
      displayName: name,
    })),
  });

  expect(await listSubjects({}, 2)).toEqual([
    '2022',
    '2021',
    '1965',
    'undated',
    'ann',
    'Émile',
    'Zoe',
  ]);
});

test('pages neither skip nor repeat items that have the same date', async () => {
  const mails = createRecords(25, (index) => ({
    subject: `${index}`,
    sentTime: Date.UTC(2020, 0),
  }));
  const { listSubjects } = await createIndexedArchive({ mails });

  expect(await listSubjects({}, 4)).toEqual(mails.map(({ subject }) => subject));
});

test('a full last page has no cursor', async () => {
  const { context } = await createIndexedArchive({ mails: createRecords(3) });

  expect((await listItemPage(context, {}, { pageSize: 3 })).nextCursor).toBeNull();
});

test.each(['unread', 'flagged', 'attachments'])('filters by %s', async (flag) => {
  const { listSubjects } = await createIndexedArchive({
    mails: [
      { subject: 'plain', isRead: true },
      { subject: 'unread', isRead: false },
      { subject: 'flagged', isRead: true, isFlagged: true },
      { subject: 'attachments', isRead: true, attachments: [{}] },
    ],
  });

  expect(await listSubjects({ flag })).toEqual([flag]);
});

test.each([[['A']], [['A', 'C']], [[]]])('counts the items of the folders %j', async (names) => {
  const { context, archive } = await createIndexedArchive({
    mails: [{ folder: 'A' }, { folder: 'B' }, { folder: 'C' }],
  });
  const folderIds = listFolders(context, archive.id)
    .filter(({ name }) => names.includes(name))
    .map(({ id }) => id);

  expect(await countItems(context, { folderIds })).toBe(names.length);
});

test('leaves out tasks and contact groups', async () => {
  const { context } = await createIndexedArchive({ contacts: [{}], groups: [{}], tasks: [{}] });

  expect(await countItems(context, {})).toBe(1);
});

test('previous and next follow the filtered list', async () => {
  const { context, listResults } = await createIndexedArchive({
    mails: createRecords(7, (index) => ({ isFlagged: index % 2 === 0 })),
  });
  const itemIds = (await listResults({ flag: 'flagged' })).map(({ item }) => item.id);

  expect(await getAdjacentItemIds(context, { flag: 'flagged' }, itemIds[2])).toEqual({
    previousId: itemIds[1],
    nextId: itemIds[3],
  });
});

test('lists the kinds that a query matches', async () => {
  const { context } = await createIndexedArchive({
    mails: [{ subject: 'zebra' }],
    events: [{}],
    notes: [{ title: 'zebra' }],
  });

  expect(await listMatchingKinds(context, { text: 'zebra' })).toEqual(['mail', 'note']);
});

test('listing needs the unlock', async () => {
  await expect(listItemPage(await createTestContext(), {})).rejects.toMatchObject({
    code: 'locked',
  });
});
