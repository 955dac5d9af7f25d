import { IDLE_TASK, listItems } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';
import { concatenateBytes } from '../../utils/bytes';
import { openArchiveReader } from './archiveReader';

const BASE64_LINE_BYTES = 57;
const CONTENT = Uint8Array.from({ length: 150_000 }, (_, index) => index % 251);

async function readAttachmentChunks(getContent) {
  const { context, archive } = await importIntoNewContext({
    mails: [{ attachments: [{ content: CONTENT }] }],
  });
  const reader = openArchiveReader(context, archive.id, IDLE_TASK);
  try {
    const { record } = await reader.readItem(listItems(context, archive.id)[0]);
    return [...reader.readAttachment(getContent(record))];
  } finally {
    reader.close();
  }
}

describe.each([
  ['in the archive file', (record) => record.attachments[0].content],
  ['from a raw source', () => ({ type: 'bytes', bytes: CONTENT })],
])('an attachment %s', (_location, getContent) => {
  test('keeps its bytes', async () => {
    expect(concatenateBytes(await readAttachmentChunks(getContent)).join()).toBe(CONTENT.join());
  });

  test('comes in chunks of whole base64 lines', async () => {
    const chunks = await readAttachmentChunks(getContent);
    expect(chunks.slice(0, -1).map((chunk) => chunk.length % BASE64_LINE_BYTES)).toEqual([0, 0]);
  });
});

test('a missing attachment cannot be read', async () => {
  await expect(readAttachmentChunks(() => ({ type: 'missing' }))).rejects.toMatchObject({
    code: 'attachmentMissing',
  });
});

describe('a body of several megabytes', () => {
  const LINE_COUNT = 100_000;

  async function readLongMail(task) {
    const text = 'Q&A <b> 見積書 😀 &lt;\r\n'.repeat(LINE_COUNT);
    const { context, archive } = await importIntoNewContext({ mails: [{ text }] });
    const reader = openArchiveReader(context, archive.id, task);
    const { record } = await reader.readItem(listItems(context, archive.id)[0]);
    reader.close();
    return record;
  }

  test('is decoded exactly', async () => {
    const { body } = await readLongMail(IDLE_TASK);
    expect(body.content === 'Q&A <b> 見積書 😀 &lt;\n'.repeat(LINE_COUNT)).toBe(true);
  });

  test('is decoded in steps', async () => {
    const task = { yieldIfDue: jest.fn() };
    await readLongMail(task);
    expect(task.yieldIfDue.mock.calls.length).toBeGreaterThan(10);
  });
});
