import fs from 'node:fs';
import path from 'node:path';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { actAtRecord, findItemId, importJobFixture } from '../../../tests/support/jobFixtures';
import { exportItemToTemporaryFile } from './exportItem';
import { runJob } from './startJob';

const ATTACHMENTS = [{ name: 'agenda.ics', content: 'attached' }];

async function exportItem(description, subject, format) {
  const { context } = await importJobFixture(description);
  const file = await exportItemToTemporaryFile(context, findItemId(context, subject), format);
  return { ...file, text: fs.readFileSync(file.path, 'utf8') };
}

test.each([
  [{ mails: [{ subject: 'Plan' }] }, 'Plan.eml', 'message/rfc822', 'Subject: Plan'],
  [
    { events: [{ summary: 'Plan', attachments: ATTACHMENTS }] },
    'Plan.ics',
    'text/calendar',
    'SUMMARY:Plan',
  ],
  [{ contacts: [{ displayName: 'Plan' }] }, 'Plan.vcf', 'text/vcard', 'FN:Plan'],
  [{ notes: [{ title: 'Plan' }] }, 'Plan.html', 'text/html', '<title>Plan'],
])('the native format of %j is %s', async (description, fileName, mimeType, expectedText) => {
  const file = await exportItem(description, 'Plan', 'native');
  expect([path.basename(file.path), file.mimeType]).toEqual([fileName, mimeType]);
  expect(file.text).toContain(expectedText);
});

test.each(['html', 'pdf'])('%s leaves exactly one file', async (format) => {
  const file = await exportItem(
    { mails: [{ subject: 'A/B', attachments: ATTACHMENTS }] },
    'A/B',
    format,
  );
  expect(fs.readdirSync(path.dirname(file.path))).toEqual([`AB.${format}`]);
});

test('a modified occurrence is exported with its series', async () => {
  const events = [
    { uid: 'a', start: '2024-03-04T09:00:00', recurrence: { type: 'Daily', count: 3 } },
    {
      uid: 'a',
      summary: 'Moved',
      start: '2024-03-05T11:00:00',
      recurrenceId: '2024-03-05T09:00:00',
    },
  ];
  const { text } = await exportItem({ events }, 'Moved', 'native');
  expect(text.match(/^(RRULE|RECURRENCE-ID)/gm)).toEqual(['RRULE', 'RECURRENCE-ID']);
});

test('an item can be exported while a job runs on its archive', async () => {
  const { context, hooks, archiveId } = await importJobFixture({ mails: createRecords(3) });
  let exported;
  actAtRecord(
    hooks,
    'Message 1',
    () => (exported = exportItemToTemporaryFile(context, 1, 'native')),
  );
  await runJob(context, { archiveId, outputs: ['eml'] });
  expect(fs.readFileSync((await exported).path, 'utf8')).toContain('Subject: Message 0');
});

test('it is refused without the unlock', async () => {
  const { context } = await importJobFixture({ mails: [{}] }, { unlocked: false });
  await expect(exportItemToTemporaryFile(context, 1, 'native')).rejects.toMatchObject({
    code: 'locked',
  });
});
