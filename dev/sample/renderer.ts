import type { Page } from '@playwright/test';
import type { AttachmentDescription } from '../fixtures/descriptions';

const JPEG_QUALITY = 78;

export async function renderImage(
  page: Page,
  svg: string,
  type: 'jpeg' | 'png',
): Promise<Uint8Array> {
  await page.setContent(svg);
  return page
    .locator('svg')
    .screenshot({ type, quality: type === 'jpeg' ? JPEG_QUALITY : undefined });
}

async function renderContent(
  page: Page,
  { mimeType, content }: AttachmentDescription,
): Promise<AttachmentDescription['content']> {
  switch (mimeType) {
    case 'application/pdf':
      await page.setContent(String(content));
      return page.pdf({ printBackground: true, margin: { top: 60, left: 60, right: 60 } });
    case 'image/jpeg':
      return renderImage(page, String(content), 'jpeg');
    case 'image/png':
      return renderImage(page, String(content), 'png');
    default:
      return content;
  }
}

/** Returns `records` with the markup of each attachment converted to the file that it describes. */
export async function renderAttachments<
  Description extends { attachments?: AttachmentDescription[] },
>(page: Page, records: Description[]): Promise<Description[]> {
  const renderedRecords: Description[] = [];
  for (const record of records) {
    const attachments: AttachmentDescription[] = [];
    for (const attachment of record.attachments ?? []) {
      attachments.push({ ...attachment, content: await renderContent(page, attachment) });
    }
    renderedRecords.push({ ...record, attachments });
  }
  return renderedRecords;
}
