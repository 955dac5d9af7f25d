import { createIndexedArchive, importAndIndex } from '../../../tests/support/searchFixtures';
import { findPeople } from './people';
import { getPersonKey } from './personKey';

const BO = { name: 'Bo Chén', address: 'Bo@Example.com' };
const people = [getPersonKey(BO)];

test.each([
  ['author', { mails: [{ from: BO }] }],
  ['recipient', { mails: [{ to: ['bo@example.com'] }] }],
  ['Bcc recipient', { mails: [{ bcc: [BO] }] }],
  ['attendee', { events: [{ attendees: [BO] }] }],
  ['organizer', { events: [{ organizer: BO.address }] }],
])('the people filter finds an item by its %s', async (_role, description) => {
  const { listResults } = await createIndexedArchive(description);

  expect(await listResults({ people })).toHaveLength(1);
});

test('the people filter ignores a mention and a similar address', async () => {
  const { listResults } = await createIndexedArchive({
    mails: [{ text: 'Ask bo@example.com' }, { from: 'bo@example.com.au' }],
  });

  expect(await listResults({ people })).toEqual([]);
});

test('several identities, one without an address, combine with a date range', async () => {
  const { listSubjects } = await createIndexedArchive({
    mails: [
      { subject: 'address', from: BO, sentTime: Date.UTC(2022, 0) },
      { subject: 'name', from: { name: 'Chen, Bo' }, sentTime: Date.UTC(2021, 0) },
      { subject: 'too old', from: BO, sentTime: Date.UTC(2010, 0) },
      { subject: 'someone else', sentTime: Date.UTC(2021, 0) },
    ],
  });

  const subjects = await listSubjects({
    people: [...people, getPersonKey({ name: 'Chen, Bo', address: '' })],
    dateRange: { start: Date.UTC(2020, 0), end: null },
  });

  expect(subjects).toEqual(['address', 'name']);
});

test('text narrows the items of a person', async () => {
  const { listSubjects } = await createIndexedArchive({
    mails: [
      { subject: 'zebra 1', from: BO },
      { subject: 'okapi', from: BO },
      { subject: 'zebra 2' },
    ],
  });

  expect(await listSubjects({ people, text: 'zebra' })).toEqual(['zebra 1']);
});

test('people are suggested by the start of a word, most frequent first', async () => {
  const { context } = await createIndexedArchive({
    mails: [
      { from: 'chet@example.com', to: [BO] },
      { from: BO, to: [BO, 'rachel@example.com'] },
    ],
  });

  expect(findPeople(context, 'che')).toEqual([
    { key: 'bo@example.com', ...BO, itemCount: 2 },
    { key: 'chet@example.com', name: '', address: 'chet@example.com', itemCount: 1 },
  ]);
});

test('a person in two archives is suggested once', async () => {
  const { context } = await createIndexedArchive({ mails: [{ from: BO }] });
  await importAndIndex(context, { mails: [{ from: BO.address }] });

  expect(findPeople(context, 'chen')).toMatchObject([{ name: BO.name, itemCount: 2 }]);
});
