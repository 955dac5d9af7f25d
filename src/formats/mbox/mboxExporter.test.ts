import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { exportFixture } from '../../../tests/support/fixtures';
import { exportMbox, getHeader, parseMessage, splitMbox } from '../../../tests/support/mailOutput';

const SOURCE = 'Date: Mon, 2 Jan 2012 15:04:05 +0000\nSubject: Stored\n\nText\n';

test('the From header is not quoted', async () => {
  expect(await exportMbox({})).toContain('\nFrom: Alice Sender <alice@example.com>\n');
});

test('body lines that resemble a separator gain one quote', async () => {
  const mbox = await exportMbox({ text: 'From memory\n>From memory\nFrom: header' });

  expect(mbox).toContain('\n\n>From memory\n>>From memory\nFrom: header\n');
  expect(splitMbox(mbox)).toHaveLength(1);
});

test('lines of an attached message are quoted', async () => {
  const attachments = [
    { mimeType: 'message/rfc822', content: 'Subject: Inner\r\n\r\nFrom me\r\n' },
  ];

  expect(await exportMbox({ attachments })).toContain('Subject: Inner\n\n>From me\n');
});

test.each(['From - Mon Jan  2 15:04:05 2012', '>From - Mon Jan  2 15:04:05 2012'])(
  'a stored source that starts with "%s" gets one separator',
  async (storedSeparator) => {
    const mbox = await exportMbox({ source: `${storedSeparator}\n${SOURCE}` });

    expect(mbox.match(/^>*From /gm)).toEqual(['From ']);
    expect(mbox.split('\n')[1]).toMatch(/^[\w-]+: \S/);
  },
);

test('the file has no carriage return', async () => {
  const mbox = await exportMbox({ text: 'a\rb\r\nc\n', attachments: [{}] }, { source: SOURCE });

  expect(mbox).not.toContain('\r');
  expect(mbox).toContain('a\nb\nc\n');
});

test('a long token starts on the line of its field name', async () => {
  const messageId = `${'x'.repeat(100)}@example.com`;

  const mbox = await exportMbox({ messageId });

  expect(mbox.split('\n')[1]).toMatch(/^Date: /);
  expect(mbox).toContain(`\nMessage-ID: <${messageId}>\n`);
});

test('every folder is a plain file, nested as in Outlook', async () => {
  const { listFiles } = await exportFixture(
    {
      mails: [{ folder: 'Inbox' }, { folder: 'Inbox/Clients' }],
      emptyMailFolders: [{ folder: 'Drafts' }],
    },
    ['mbox'],
  );

  expect(listFiles().filter((path) => path.endsWith('.mbox'))).toEqual([
    'Mail (MBOX)/Drafts.mbox',
    'Mail (MBOX)/Inbox.mbox',
    'Mail (MBOX)/Inbox/Clients.mbox',
  ]);
});

test('the separator and the Date header have the original date', async () => {
  const mbox = await exportMbox({ sentTime: '2012-01-02T15:04:05' });

  expect(mbox.split('\n').slice(0, 2)).toEqual([
    'From alice@example.com Mon Jan  2 15:04:05 2012',
    'Date: Mon, 02 Jan 2012 15:04:05 +0000',
  ]);
});

test.each([
  [{ isRead: true, isFlagged: true }, ['RO', 'F', '0005']],
  [{ isRead: false }, ['O', undefined, '0000']],
])('the state %j is in the status headers', async (state, expected) => {
  const message = await parseMessage(splitMbox(await exportMbox(state))[0]);

  const names = ['status', 'x-status', 'x-mozilla-status'];
  expect(names.map((name) => getHeader(message, name))).toEqual(expected);
});

test('a sender without an address is MAILER-DAEMON in the separator', async () => {
  expect(await exportMbox({ from: { name: 'Ann Lee' } })).toMatch(/^From MAILER-DAEMON /);
});

test('a blank line ends every message', async () => {
  const mbox = await exportMbox({ text: 'first' }, { text: 'x'.repeat(2000) }, { text: 'last\n' });

  expect(mbox.match(/[^\n]\n\nFrom /g)).toHaveLength(2);
  expect(mbox).toMatch(/last\n\n$/);
});

test('identical messages are all kept', async () => {
  const mails = createRecords(3, () => ({ messageId: 'same@example.com', subject: 'Same' }));

  expect(splitMbox(await exportMbox(...mails))).toHaveLength(3);
});
