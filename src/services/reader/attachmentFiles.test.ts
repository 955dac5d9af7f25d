import fs from 'node:fs';
import path from 'node:path';
import { importFixture } from '../../../tests/support/fixtures';
import { createTestContext } from '../../../tests/support/testContext';
import { writeAttachmentToTemporaryFile } from './attachmentFiles';

async function createContextWithAttachment(attachment, unlocked = true) {
  const context = await createTestContext({ unlocked });
  await importFixture(context, { mails: [{ attachments: [attachment] }] });
  return context;
}

test('the file has the exact bytes of an attachment of several chunks', async () => {
  const content = Uint8Array.from({ length: 500_000 }, (_, index) => index % 251);
  const context = await createContextWithAttachment({ content });

  const file = await writeAttachmentToTemporaryFile(context, 1, 0);

  expect(fs.readFileSync(file.path).equals(content)).toBe(true);
});

test('a name with a path stays inside the temporary directory', async () => {
  const context = await createContextWithAttachment({ name: '../../見積書.pdf' });

  const file = await writeAttachmentToTemporaryFile(context, 1, 0);

  expect(path.relative(context.fileSystem.directories.temporary, file.path)).toMatch(
    /^archive-1\/[\d-]+\/見積書\.pdf$/,
  );
});

test('a missing attachment is reported and leaves no file', async () => {
  const context = await createContextWithAttachment({ content: null });

  await expect(writeAttachmentToTemporaryFile(context, 1, 0)).rejects.toMatchObject({
    code: 'attachmentMissing',
  });
  expect(fs.readdirSync(`${context.fileSystem.directories.temporary}/archive-1`)).toEqual([]);
});

test('a free user cannot read an attachment', async () => {
  const context = await createContextWithAttachment({}, false);

  await expect(writeAttachmentToTemporaryFile(context, 1, 0)).rejects.toMatchObject({
    code: 'locked',
  });
});
