import moment from 'moment-timezone';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import {
  actAtRecord,
  getOutputReader,
  importJobFixture,
  readJobOutput,
} from '../../../tests/support/jobFixtures';
import { convertHtmlToText } from '../../utils/htmlToText';
import { renameArchive } from '../archives/renameArchive';
import { cancelJob, resumeJob, runJob, waitForJob } from './startJob';

const attachments = [{ name: 'plan.bin', content: new Uint8Array(1_500_000) }];
const ARCHIVE = {
  mails: createRecords(2, (index) => ({
    folder: `Folder ${index}`,
    sentTime: '2023-12-31T20:30:00',
  })),
  notes: [{}],
};
const OUTPUTS = ['html', 'pdf', 'notesHtml'];

function setDeviceZone(zoneId) {
  jest.spyOn(moment.tz, 'guess').mockReturnValue(zoneId);
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(moment.tz.zone(zoneId).utcOffset(0));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a change of time zone', () => setDeviceZone('America/Chicago')],
  ['a rename of the archive', (context, archiveId) => renameArchive(context, archiveId, 'Other')],
])('%s before a resume does not change the output', async (_name, applyChange) => {
  setDeviceZone('Asia/Tokyo');
  const { context, hooks, archiveId } = await importJobFixture(ARCHIVE);
  const request = { archiveId, outputs: OUTPUTS };
  const expectedJob = await runJob(context, request);
  actAtRecord(hooks, 'Message 1', () => cancelJob(context, expectedJob.id + 1));
  const job = await runJob(context, request);
  expect(job.state).toBe('cancelled');

  applyChange(context, archiveId);
  resumeJob(context, job.id);

  expect(readJobOutput(context, await waitForJob(context, job.id))).toEqual(
    readJobOutput(context, expectedJob),
  );
});

test.each([
  ['de-DE', 'Asia/Tokyo', ['Mon 1 Jan 2024, 05:30 (UTC+09:00)', '1,5 MB'], '1 Jan 2024'],
  ['en-US', 'America/Chicago', ['Sun Dec 31, 2023, 2:30 PM (UTC−06:00)', '1.5 MB'], 'Dec 31, 2023'],
])(
  'pages follow the stored %s and %s, not the device',
  async (locale, timeZoneId, pageTexts, indexDate) => {
    const { context, archiveId } = await importJobFixture({
      mails: [{ sentTime: '2023-12-31T20:30:00', attachments }],
    });

    const job = await runJob(context, {
      archiveId,
      outputs: ['html'],
      options: { locale, timeZoneId },
    });

    const { readText } = getOutputReader(context, job);
    const readPage = (name) =>
      convertHtmlToText(readText(`Web pages/Email/Inbox/${name}.html`)).replaceAll('\u00a0', ' ');
    pageTexts.forEach((text) => expect(readPage('2023-12-31_Message 0_1')).toContain(text));
    expect(readPage('index')).toContain(indexDate);
  },
);
