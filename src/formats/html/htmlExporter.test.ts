import fs from 'node:fs';
import path from 'node:path';
import { toByteArray } from 'base64-js';
import { DomUtils, parseDocument } from 'htmlparser2';
import { createRecords } from '../../../dev/fixtures/olmBuilder';
import { createFaultInjector } from '../../../tests/support/faultInjection';
import {
  createDirectoryReader,
  exportFixture,
  importFixture,
} from '../../../tests/support/fixtures';
import { INLINE_IMAGE, PNG_BYTES } from '../../../tests/support/inlineImage';
import { createTestContext } from '../../../tests/support/testContext';
import { exportItemToTemporaryFile } from '../../services/export/exportItem';
import { getJobOutputPath } from '../../services/export/jobOutput';
import { resumeJob, runJob, waitForJob } from '../../services/export/startJob';
import { convertHtmlToText } from '../../utils/htmlToText';
import { INDEX_PAGE_SIZE } from './htmlIndex';

const ROOT_PAGE = 'Web pages/index.html';

const listAttributes = (html, elementName, attributeName) =>
  DomUtils.getElementsByTagName(elementName, parseDocument(html)).map(
    (element) => element.attribs[attributeName],
  );

const decodeDataUrl = (url) => toByteArray(url.split(',')[1].replaceAll('\n', ''));

/** Returns every file that a reader reaches from the root page. A broken link throws. */
function listReachableFiles({ readText }) {
  const reachedPaths = new Set([ROOT_PAGE]);
  for (const pagePath of reachedPaths) {
    for (const url of listAttributes(readText(pagePath), 'a', 'href')) {
      if (!url.includes(':')) {
        reachedPaths.add(path.join(path.dirname(pagePath), decodeURIComponent(url)));
      }
    }
  }
  return [...reachedPaths].sort();
}

const listPageFiles = ({ listFiles }) => listFiles().filter((file) => file.startsWith('Web pages'));

async function exportPage(description) {
  const result = await exportFixture(description, ['html']);
  const html = result.readText(result.listFiles().find((file) => /_\d+\.html$/.test(file)));
  return { ...result, html, text: convertHtmlToText(html) };
}

describe('item pages', () => {
  test('a mail shows every address header and its date with the offset', async () => {
    const { text } = await exportPage({
      mails: [
        {
          from: { name: 'Bo Chen', address: 'bo@example.com' },
          sender: 'list@example.com',
          to: ['ada@example.com'],
          cc: ['cc@example.com'],
          bcc: ['bcc@example.com'],
        },
      ],
    });

    expect(text).toContain(
      'From Bo Chen <bo@example.com>\nSent by list@example.com\nTo ada@example.com\nCc cc@example.com\nBcc bcc@example.com',
    );
    expect(text).toMatch(/\nDate .*\(UTC[+−]\d\d:\d\d\)\n/);
  });

  test('an event shows its time in its own zone and its recurrence in words', async () => {
    const { text } = await exportPage({
      events: [
        {
          start: '2024-04-01T00:00:00',
          timeZone: 'Asia/Tokyo',
          recurrence: { type: 'Weekly', count: 10 },
        },
      ],
    });

    expect(text).toMatch(/When Mon .*2024, 0?9:00.*\(Asia\/Tokyo, UTC\+09:00\)/);
    expect(text).toContain('Repeats Every week on Monday, 10 times');
  });

  test('the file of an all-day event east of UTC has the date of the event', async () => {
    const { listFiles } = await exportPage({
      events: [
        {
          summary: 'New Year',
          start: '2011-12-31T15:00:00',
          timeZone: 'Asia/Tokyo',
          isAllDay: true,
        },
      ],
    });

    expect(listFiles()).toContain('Web pages/Calendars/Calendar/2012-01-01_New Year_1.html');
  });

  test('a contact shows its photo', async () => {
    const { html } = await exportPage({ contacts: [{ photo: PNG_BYTES }] });

    expect(listAttributes(html, 'img', 'src').map(decodeDataUrl)).toEqual([PNG_BYTES]);
  });

  test('markup in headers and names stays text', async () => {
    const markup = '"><img src=x>';
    const { html } = await exportPage({
      mails: [{ subject: markup, from: { name: markup }, attachments: [{ name: markup }] }],
    });

    expect(html).not.toContain('<img');
  });

  test('an inline image is embedded and gets no file of its own', async () => {
    const { html, listFiles } = await exportPage({
      mails: [{ html: '<img src="cid:logo@example">', attachments: [INLINE_IMAGE] }],
    });

    expect(listAttributes(html, 'img', 'src').map(decodeDataUrl)).toEqual([PNG_BYTES]);
    expect(listFiles().filter((file) => file.endsWith('.png'))).toEqual([]);
  });

  test('attachments with one name keep their own bytes', async () => {
    const attachments = ['one', 'two'].map((content) => ({ name: 'a.txt', content }));

    const { listFiles, readText } = await exportPage({ mails: [{ attachments }] });

    const attachmentPaths = listFiles().filter((file) => file.includes('_files/'));
    expect(attachmentPaths.map(readText).sort()).toEqual(['one', 'two']);
  });

  test('a missing attachment is named', async () => {
    const { text } = await exportPage({
      mails: [{ attachments: [{ name: 'Lease.pdf', content: null }] }],
    });

    expect(text).toContain('Lease.pdf Not in the archive');
  });
});

describe('index', () => {
  test('links reach every page and attachment of every kind', async () => {
    const result = await exportFixture(
      {
        mails: [
          { folder: 'Inbox/顧客 #1', subject: '50% off?', attachments: [{ name: '見積 #2.pdf' }] },
        ],
        events: [{ attachments: [{ name: 'Agenda.txt' }] }],
        contacts: [{}],
        groups: [{}],
        notes: [{}],
        tasks: [{}],
      },
      ['html'],
    );

    expect(listReachableFiles(result)).toEqual(listPageFiles(result));
    expect(result.listFiles().filter((file) => /_\d+\.html$/.test(file))).toHaveLength(6);
  });

  test('a folder of several pages links to the first page of each year', async () => {
    const mails = createRecords(INDEX_PAGE_SIZE + 1, (index) => ({
      sentTime: `${index < INDEX_PAGE_SIZE ? 2011 : 2012}-06-01T00:00:00`,
    }));

    const { readText } = await exportFixture({ mails }, ['html']);

    expect(readText(ROOT_PAGE)).toContain('<a href="Email/Inbox/index-2.html">2012</a>');
  });

  test.each([
    [INDEX_PAGE_SIZE, 1],
    [INDEX_PAGE_SIZE + 1, 2],
  ])('%i items fill %i linked pages', async (itemCount, pageCount) => {
    const result = await exportFixture({ mails: createRecords(itemCount, () => ({})) }, ['html']);

    expect(listReachableFiles(result)).toEqual(listPageFiles(result));
    expect(result.listFiles().filter((file) => /Inbox\/index/.test(file))).toHaveLength(pageCount);
  });
});

test('a job that is resumed after a full disk writes the same bytes', async () => {
  const injector = createFaultInjector();
  const context = await createTestContext({ unlocked: true, wrapAdapters: injector.wrapAdapters });
  const archive = await importFixture(context, {
    mails: createRecords(INDEX_PAGE_SIZE + 30, (index) => ({ folder: index < 10 ? 'A' : 'B' })),
    notes: [{}],
  });
  const request = { archiveId: archive.id, outputs: ['html'] };
  const readPages = (job) => {
    const reader = createDirectoryReader(getJobOutputPath(context, job));
    return listPageFiles(reader).map((file) => [file, reader.readText(file)]);
  };
  // A clock that runs fast makes the job store checkpoints in the middle of an index page.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  injector.scheduleFault();
  const expectedPages = readPages(await runJob(context, request));
  const operationCount = injector.getOperationCount();

  for (const fraction of [0.3, 0.6, 0.95]) {
    injector.scheduleFault('diskFull', Math.floor(operationCount * fraction));
    const failedJob = await runJob(context, request);
    expect(failedJob.state).toBe('failed');
    resumeJob(context, failedJob.id);

    expect(readPages(await waitForJob(context, failedJob.id))).toEqual(expectedPages);
  }
  clock.mockRestore();
});

test('a single exported item holds its attachments', async () => {
  const context = await createTestContext({ unlocked: true });
  const content = Uint8Array.from({ length: 300_001 }, (_, index) => index % 251);
  await importFixture(context, { mails: [{ attachments: [{ name: 'Plan.dwg', content }] }] });

  const file = await exportItemToTemporaryFile(context, 1, 'html');

  const html = fs.readFileSync(file.path, 'utf8');
  expect(listAttributes(html, 'a', 'download')).toEqual(['Plan.dwg']);
  expect(listAttributes(html, 'a', 'href').map(decodeDataUrl)).toEqual([content]);
});
