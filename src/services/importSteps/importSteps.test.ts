import { listImportGuides } from './importGuides';
import { listImportWarnings } from './importWarnings';

function createJob(outputs, writtenCounts, options = {}) {
  return {
    outputs,
    options,
    writtenCounts: { mail: 0, event: 0, contact: 0, note: 0, group: 0, ...writtenCounts },
  };
}

const listTitles = (warnings) => warnings.map(({ title }) => title);

test('only formats that the job wrote items to get a guide', () => {
  const guides = listImportGuides(createJob(['ics', 'vcf', 'pdf'], { event: 1, mail: 1 }));

  expect(guides.map(({ destination }) => destination)).toEqual(['calendar']);
});

test('a job with MBOX and EML gets the MBOX steps', () => {
  const guides = listImportGuides(createJob(['eml', 'mbox'], { mail: 1 }));

  expect(guides.map(({ output }) => output)).toEqual(['mbox', 'mbox']);
});

test('an event count at the iCloud limit gives no warning', () => {
  expect(listImportWarnings('calendar', createJob(['ics'], { event: 50_000 }), [])).toEqual([]);
});

test.each([
  ['calendar', 'event'],
  ['contacts', 'contact'],
])('a %s count above the iCloud limit gives a warning', (destination, kind) => {
  const warnings = listImportWarnings(destination, createJob([], { [kind]: 50_001 }), []);

  expect(listTitles(warnings)).toEqual([expect.stringContaining(`${kind}s, and this export has`)]);
});

test('more than 100 calendars give a warning', () => {
  const folders = Array(101).fill({ kind: 'calendar', processed: 1 });

  expect(listTitles(listImportWarnings('calendar', createJob([], {}), folders))).toEqual([
    'iCloud holds up to 100 calendars, and this export has 101',
  ]);
});

test('kept invitees give a warning', () => {
  const warnings = listImportWarnings('calendar', createJob([], {}, { keepsInvitees: true }), []);

  expect(listTitles(warnings)).toEqual(['Importing may invite everyone again']);
});

test('repeated Message-IDs of all folders give one warning for Apple Mail', () => {
  const folders = [{ repeatedMessageIdCount: 2 }, { repeatedMessageIdCount: 1 }];

  expect(listTitles(listImportWarnings('appleMail', createJob([], {}), folders))).toEqual([
    'Apple Mail may show 3 fewer emails',
  ]);
});
