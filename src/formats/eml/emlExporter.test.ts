import { basename } from 'node:path';
import { exportFixture } from '../../../tests/support/fixtures';
import { exportEml } from '../../../tests/support/mailOutput';

async function exportFileNames(mails, options = {}) {
  const { listFiles } = await exportFixture({ mails }, ['eml'], { options });
  return listFiles()
    .filter((path) => path.endsWith('.eml'))
    .map((path) => basename(path));
}

test('every line of a multipart message ends with CRLF', async () => {
  const attachments = [{}, { mimeType: 'message/rfc822', content: 'Subject: Inner\n\nText\n' }];

  const { text } = await exportEml({ text: 'a\rb\nc', attachments });

  expect(text).not.toMatch(/(?<!\r)\n|\r(?!\n)/);
  expect(text).toMatch(/\r\n$/);
});

test('a long subject is shortened by bytes and the next message is written', async () => {
  const names = await exportFileNames([{ subject: '会'.repeat(300) }, { subject: 'Next' }]);

  expect(names).toEqual([
    expect.stringMatching(/_Next_2\.eml$/),
    expect.stringMatching(/会_1\.eml$/),
  ]);
  expect(new TextEncoder().encode(names[1]).length).toBeLessThanOrEqual(240);
});

test.each([
  ['dateSubjectId', '2012-01-02_Plan_1.eml'],
  ['dateSenderSubjectId', '2012-01-02_Alice Sender_Plan_1.eml'],
  ['subjectDateId', 'Plan_2012-01-02_1.eml'],
])('the naming %s gives %s', async (emlNaming, expected) => {
  const mail = { subject: 'Plan', sentTime: '2012-01-02T15:04:05' };

  expect(await exportFileNames([mail], { emlNaming })).toEqual([expected]);
});

test('a file is in the directory of its folder', async () => {
  const { path } = await exportEml({ folder: 'Inbox/Clients' });

  expect(path).toMatch(/^Mail \(EML\)\/Inbox\/Clients\/[^/]+\.eml$/);
});
