// Regenerates the sample archive that ships with the app. Chromium draws its images and PDFs.
import { chromium } from '@playwright/test';
import type { MailDescription } from '../fixtures/descriptions';
import { writeOlmFile } from '../fixtures/olmBuilder';
import { findChromium } from '../node/chromium';
import { SAMPLE_ARCHIVE_PATH } from '../node/nodeDocumentPicker';
import { listAutomatedMails } from './automatedMails';
import { buildContacts, GROUPS } from './contacts';
import { EVENTS } from './events';
import { NOTES, TASKS } from './notes';
import { renderAttachments } from './renderer';
import { CLIENT_THREADS } from './threads/clientThreads';
import { INBOX_THREADS } from './threads/inboxThreads';
import { PERSONAL_THREADS } from './threads/personalThreads';
import { STUDIO_THREADS } from './threads/studioThreads';
import { listThreadMails } from './threads/thread';

function listMails(): MailDescription[] {
  const threads = [...INBOX_THREADS, ...CLIENT_THREADS, ...STUDIO_THREADS, ...PERSONAL_THREADS];
  return [...threads.flatMap(listThreadMails), ...listAutomatedMails()].sort((first, second) =>
    (first.folder ?? 'Inbox').localeCompare(second.folder ?? 'Inbox'),
  );
}

async function writeSampleArchive(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const byteCount = writeOlmFile(SAMPLE_ARCHIVE_PATH, {
    mails: await renderAttachments(page, listMails()),
    events: await renderAttachments(page, EVENTS),
    contacts: await buildContacts(page),
    groups: GROUPS,
    notes: NOTES,
    tasks: TASKS,
  });
  await browser.close();
  console.log(`Wrote ${byteCount} bytes to ${SAMPLE_ARCHIVE_PATH}`);
}

void writeSampleArchive();
