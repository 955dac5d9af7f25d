import { basename } from 'node:path';
import { exportFixture } from '../../../tests/support/fixtures';

const MAIL_WITH_LOGO = {
  html: '<img src="cid:logo">',
  attachments: [
    { name: 'logo.png', mimeType: 'image/png', contentId: 'logo' },
    { name: 'plan.pdf' },
  ],
};

async function exportAttachments(description, options = {}) {
  const { listFiles, readBytes } = await exportFixture(description, ['attachments'], { options });
  const paths = listFiles().filter((path) => path.startsWith('Attachments/'));
  return { paths, names: paths.map((path) => basename(path)), readBytes };
}

test('files are arranged by kind, folder and item', async () => {
  const attachments = [{ name: 'plan.pdf' }];

  const { paths } = await exportAttachments({
    mails: [{ subject: 'Plan', sentTime: '2012-01-02T15:04:05', attachments }],
    events: [{ summary: 'Review', start: '2012-02-03T09:00:00', attachments }],
  });

  expect(paths).toEqual([
    expect.stringMatching(/^Attachments\/Calendars\/Calendar\/2012-02-03_Review_\d\/plan\.pdf$/),
    expect.stringMatching(/^Attachments\/Email\/Inbox\/2012-01-02_Plan_\d\/plan\.pdf$/),
  ]);
});

test('a file has the exact bytes', async () => {
  const content = Uint8Array.of(0, 13, 10, 255);

  const { paths, readBytes } = await exportAttachments({ mails: [{ attachments: [{ content }] }] });

  expect(readBytes(paths[0])).toEqual(content);
});

test('unsafe and repeated names become safe and unique', async () => {
  const attachments = [{ name: '../a.txt' }, { name: 'A.txt' }];

  const { names } = await exportAttachments({ mails: [{ attachments }] });

  expect(names).toEqual(['A 2.txt', 'a.txt']);
});

test('a part of a stored source is decoded', async () => {
  const source =
    'Content-Type: image/gif; name=dot.gif\nContent-Transfer-Encoding: base64\n\nAAH/\n';

  const { paths, readBytes } = await exportAttachments({ mails: [{ source }] });

  expect(readBytes(paths[0])).toEqual(Uint8Array.of(0, 1, 255));
});

test.each([
  [true, ['logo.png', 'plan.pdf']],
  [false, ['plan.pdf']],
])('includesInlineImages %s writes %j', async (includesInlineImages, expected) => {
  const { names } = await exportAttachments({ mails: [MAIL_WITH_LOGO] }, { includesInlineImages });

  expect(names).toEqual(expected);
});

test('a selection writes only its attachments', async () => {
  const selectedAttachments = [{ itemId: 1, attachmentIndex: 0 }];

  const { names } = await exportAttachments(
    { mails: [MAIL_WITH_LOGO] },
    { selectedAttachments, includesInlineImages: false },
  );

  expect(names).toEqual(['logo.png']);
});

test('a missing attachment leaves no file', async () => {
  const attachments = [{ name: 'gone.pdf', content: null }, { name: 'kept.pdf' }];

  expect((await exportAttachments({ mails: [{ attachments }] })).names).toEqual(['kept.pdf']);
});
