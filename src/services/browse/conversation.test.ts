import {
  createIndexedArchive,
  getSubjects,
  importAndIndex,
} from '../../../tests/support/searchFixtures';
import { countConversationMails, getConversation } from './conversation';

/** Dates the mails in the given order, and names them by their index. */
function assignDatesAndSubjects(mails) {
  return mails.map((mail, index) => ({
    subject: `${index}`,
    sentTime: Date.UTC(2020, 0, 1 + index),
    ...mail,
  }));
}

async function listConversationOfOldest(mails) {
  const { context, listResults } = await createIndexedArchive({
    mails: assignDatesAndSubjects(mails),
  });
  const oldest = (await listResults({})).at(-1);
  return getSubjects(getConversation(context, oldest.item.id).entries);
}

/** 22 bytes that differ in their GUID, and 5 more for each reply. */
function createThreadIndex(guidCharacter, replyCount) {
  return btoa(`\x01time.${guidCharacter.repeat(16)}${'reply'.repeat(replyCount)}`);
}

test('follows In-Reply-To across folders, oldest first', async () => {
  const subjects = await listConversationOfOldest([
    { messageId: 'a@x', folder: 'Archive' },
    { messageId: 'other@x' },
    { messageId: 'b@x', inReplyTo: 'a@x' },
    { messageId: 'c@x', inReplyTo: 'b@x', folder: 'Sent Items' },
  ]);

  expect(subjects).toEqual(['0', '2', '3']);
});

test('links replies whose common parent is not in the archive', async () => {
  const subjects = await listConversationOfOldest([
    { references: ['absent@x'] },
    { references: ['absent@x', 'also-absent@x'] },
  ]);

  expect(subjects).toEqual(['0', '1']);
});

test('joins two branches through the mail that links them', async () => {
  const subjects = await listConversationOfOldest([
    { messageId: 'root@x' },
    { messageId: 'left@x', inReplyTo: 'root@x' },
    { messageId: 'right@x', inReplyTo: 'root@x' },
    { inReplyTo: 'left@x' },
    { inReplyTo: 'right@x' },
  ]);

  expect(subjects).toEqual(['0', '1', '2', '3', '4']);
});

test('follows Thread-Index', async () => {
  const subjects = await listConversationOfOldest([
    { threadIndex: createThreadIndex('a', 0) },
    { threadIndex: createThreadIndex('b', 1) },
    { threadIndex: createThreadIndex('a', 2) },
  ]);

  expect(subjects).toEqual(['0', '2']);
});

test('an equal subject does not link mails that have no Message-ID', async () => {
  const mail = { subject: 'Hello', messageId: null };

  expect(await listConversationOfOldest([mail, mail])).toEqual(['Hello']);
});

test('counts the mails of a conversation', async () => {
  const { context, listResults } = await createIndexedArchive({
    mails: assignDatesAndSubjects([{}, { messageId: 'a@x' }, { inReplyTo: 'a@x' }]),
  });

  const counts = (await listResults({})).map(({ item }) =>
    countConversationMails(context, item.id),
  );

  expect(counts).toEqual([2, 2, 1]);
});

test('a conversation stays within its archive', async () => {
  const description = { mails: [{ messageId: 'a@x' }] };
  const { context, listResults } = await createIndexedArchive(description);
  await importAndIndex(context, description);
  const [{ item }] = await listResults({});

  expect(getConversation(context, item.id).entries).toHaveLength(1);
});
