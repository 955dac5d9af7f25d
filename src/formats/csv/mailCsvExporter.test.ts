import Papa from 'papaparse';
import { exportFixture } from '../../../tests/support/fixtures';

async function exportRows(...mails) {
  const { readText } = await exportFixture({ mails }, ['csvMail']);
  const rows = Papa.parse(readText('Mail.csv'), { header: true, skipEmptyLines: true }).data;
  return { rows, readText };
}

test('a row has the fields of its message', async () => {
  const { rows } = await exportRows({
    folder: 'Inbox/Clients',
    subject: '明日の会議',
    sentTime: '2012-01-02T15:04:05',
    to: [{ name: 'Bob', address: 'bob@example.com' }, 'eve@example.com'],
    html: '<p>First</p><p>Second</p>',
    isFlagged: true,
    categories: ['Team'],
    attachments: [{ name: 'plan.pdf' }],
    elements: { OPFMessageCopyDueDateTime: '2012-01-09T23:00:00' },
  });

  expect(rows).toMatchObject([
    {
      Date: '2012-01-02 15:04:05',
      'Time zone': 'UTC',
      Folder: 'Inbox › Clients',
      Subject: '明日の会議',
      'From name': 'Alice Sender',
      'From address': 'alice@example.com',
      To: 'Bob <bob@example.com>; eve@example.com',
      Flagged: 'Yes',
      'Follow up by': '2012-01-10',
      Categories: 'Team',
      Attachments: 'plan.pdf',
      Body: 'First\nSecond',
    },
  ]);
});

test('a subject is not evaluated as a formula', async () => {
  const { rows } = await exportRows({ subject: '=1+1' });

  expect(rows[0].Subject).toBe("'=1+1");
});

test('a long body is shortened and reported, and the row count is unchanged', async () => {
  const { rows, readText } = await exportRows({ text: 'one, two\n.'.repeat(4000) }, {});

  expect(rows).toHaveLength(2);
  expect(rows[0].Body).toMatch(/\[shortened]$/);
  expect(readText('Conversion report.txt')).toMatch(/shortened/i);
});
