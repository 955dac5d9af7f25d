import { addMonths, format } from 'date-fns';
import { DAY_MS } from '../../src/calendar/localDays';
import type { MailDescription } from '../fixtures/descriptions';
import { createRecords } from '../fixtures/olmBuilder';
import { parseTime } from '../fixtures/xmlValues';
import { ARTICLES, NOTICES, ORDERS, SITE_REPORTS } from './automatedTexts';
import { createFile, createInlineImage } from './files';
import {
  buildBrandedDocument,
  buildInlineImage,
  buildParagraphs,
  buildTable,
  formatDollars,
} from './markup';
import { PEOPLE } from './people';
import { LIBRARY } from './threads/clientThreads';
import { TRIPS } from './trips';

const BILLING = {
  name: 'Tidewater Billing',
  address: 'billing@tidewater.example',
  color: '#0f766e',
};
const AIRLINE = { name: 'Skylark Air', address: 'trips@skylarkair.example', color: '#1d4ed8' };
const SHOP = { name: 'Paper & Rule', address: 'orders@paperandrule.example', color: '#9c5238' };
const NEWSLETTER = { name: 'Room Review', address: 'letter@roomreview.example', color: '#33335c' };
const SERVICE_DESK = { name: 'IT Service Desk', address: 'help@harborpine.example' };

const SHIPPING_TEXT = 'Thank you, Nora. Your parcel should arrive within three working days.';
const CHECK_IN_TEXT = 'Check-in opens 24 hours before departure. One checked bag is included.';

function buildInvoice(index: number): MailDescription {
  const date = addMonths(new Date('2024-11-04T17:00Z'), -index);
  const month = format(addMonths(date, -1), 'MMMM');
  const subject = `Invoice ${20418 - index * 37} is ready`;
  const printingAmount = 140 + ((index * 53) % 190);
  const table = buildTable([
    ['Studio internet', formatDollars(89)],
    ['Large-format printing', formatDollars(printingAmount)],
    ['Total', formatDollars(89 + printingAmount)],
  ]);
  const text = `Your invoice for ${month} is attached as a PDF. We will charge your card on the 15th.`;
  const pdfMarkup = buildBrandedDocument(BILLING, `Invoice for ${month}`, table);
  return {
    folder: index < 2 ? 'Inbox' : 'Receipts',
    subject,
    from: BILLING,
    sentTime: date.getTime(),
    html: buildBrandedDocument(BILLING, subject, buildParagraphs(text) + table, text),
    attachments: [createFile(`Invoice ${format(date, 'yyyy-MM')}.pdf`, pdfMarkup)],
  };
}

function listOrderMails(): MailDescription[] {
  return ORDERS.map(([product, price], index) => ({
    folder: 'Receipts',
    subject: `On its way: ${product}`,
    from: SHOP,
    sentTime: parseTime('2015-02-10T19:24:00') + index * 226 * DAY_MS,
    html: buildBrandedDocument(
      SHOP,
      `Order ${5120 + index * 311} has shipped`,
      buildParagraphs(SHIPPING_TEXT) +
        buildTable([
          [product, formatDollars(price)],
          ['Shipping', 'Free'],
        ]),
      SHIPPING_TEXT,
    ),
  }));
}

function listItineraryMails(): MailDescription[] {
  return TRIPS.map(({ city, date }, index) => ({
    folder: 'Travel',
    subject: `Your trip to ${city} is confirmed`,
    from: AIRLINE,
    categories: ['Travel'],
    sentTime: parseTime(`${date}T18:12:00`) - 24 * DAY_MS,
    html: buildBrandedDocument(
      AIRLINE,
      `Portland to ${city}`,
      buildParagraphs(CHECK_IN_TEXT) +
        buildTable([
          ['Date', format(`${date}T12:00`, 'EEEE, MMMM d, yyyy')],
          ['Flight', `SL ${204 + index * 41}`],
          ['Seat', `${11 + index}A, window`],
        ]),
      CHECK_IN_TEXT,
    ),
  }));
}

function listNewsletterMails(): MailDescription[] {
  return ARTICLES.map(([headline, summary, coverSvg], index) => {
    const cover = createInlineImage(`Cover ${41 + index}.jpg`, coverSvg);
    const link = `<p><a href="https://roomreview.example/issues/${41 + index}">Read the full story</a></p>`;
    return {
      folder: 'Newsletters',
      subject: headline,
      from: NEWSLETTER,
      isRead: index < 6,
      sentTime: parseTime('2022-11-05T15:00:00') + index * 91 * DAY_MS,
      html: buildBrandedDocument(
        NEWSLETTER,
        headline,
        buildInlineImage(cover) + buildParagraphs(summary) + link,
        summary,
      ),
      attachments: [cover],
    };
  });
}

function listSiteReportMails(): MailDescription[] {
  return SITE_REPORTS.map((text, index) => ({
    folder: LIBRARY,
    subject: `Site report, week ${2 + index * 2}`,
    from: PEOPLE.owen,
    cc: [PEOPLE.bo, PEOPLE.grace],
    sentTime: parseTime('2021-02-05T23:40:00') + index * 14 * DAY_MS,
    text: `${text}\n\nOwen`,
  }));
}

function listNoticeMails(): MailDescription[] {
  return NOTICES.map(([date, subject, text]) => ({
    subject,
    text,
    from: SERVICE_DESK,
    sentTime: `${date}T16:00:00`,
  }));
}

/** Returns the mail that expects no reply: invoices, orders, itineraries, newsletters and reports. */
export function listAutomatedMails(): MailDescription[] {
  return [
    ...createRecords(18, buildInvoice),
    ...listOrderMails(),
    ...listItineraryMails(),
    ...listNewsletterMails(),
    ...listSiteReportMails(),
    ...listNoticeMails(),
  ].map((mail) => ({ ...mail, to: [PEOPLE.nora] }));
}
