import { addMonths, format } from 'date-fns';
import type { MailDescription } from '../fixtures/descriptions';
import { createRecords } from '../fixtures/olmBuilder';
import { parseTime } from '../fixtures/xmlValues';
import { drawInterior, drawLandscape, drawTiles, PALETTES } from './drawings/scenes';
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

const DAY_MS = 86_400_000;

const BILLING = {
  name: 'Tidewater Billing',
  address: 'billing@tidewater.example',
  color: '#0f766e',
};
const AIRLINE = { name: 'Skylark Air', address: 'trips@skylarkair.example', color: '#1d4ed8' };
const SHOP = { name: 'Paper & Rule', address: 'orders@paperandrule.example', color: '#9c5238' };
const NEWSLETTER = { name: 'Room Review', address: 'letter@roomreview.example', color: '#33335c' };
const SERVICE_DESK = { name: 'IT Service Desk', address: 'help@harborpine.example' };

const ORDERS = [
  ['Tracing paper, 6 rolls', 54],
  ['Brass scale ruler', 38],
  ['Basswood sheets', 72.5],
  ['Laser measure', 129],
  ['Cutting mat, A1', 46],
  ['Linen sample binders', 88],
  ['Fineliners, box of 24', 41.75],
  ['Daylight desk lamp', 164],
  ['Model trees, 1:50', 23.4],
  ['Plotter ink', 212],
  ['Cork pinboard', 67],
  ['Dot grid notebooks', 58.8],
  ['Moisture meter', 94],
  ['Watercolour half pans', 36.2],
  ['Archive boxes', 49.9],
  ['Folding rule', 18.5],
] as const;

const ARTICLES = [
  [
    'The case for the window seat',
    'It takes two feet of floor and becomes the place where everybody wants to be. Five architects explain how deep, how high and which way to face.',
  ],
  [
    'Lime plaster is back',
    'It breathes, it heals its own cracks and it forgives an uneven wall. We spent a week with the last crew in town that mixes it by hand.',
  ],
  [
    'One tile, forty floors',
    'A quarter circle on a square is all it takes. A short history of the pattern that mathematicians and masons both claim.',
  ],
  [
    'Why restaurants got so loud',
    'Hard surfaces photograph well and sound terrible. An acoustician suggests three fixes that cost less than a new menu.',
  ],
  [
    'A cabin for one winter',
    'Nineteen square metres, one stove and no road. Its builder tells us what she would change, and it is only the door.',
  ],
  [
    'Colours that survive north light',
    'Grey turns blue and white turns grey. These eight warm shades hold their nerve on the darkest afternoon.',
  ],
  [
    'The second life of a gym floor',
    'Salvage yards are selling maple with the court lines still on it. We follow one floor from a school to a bookshop.',
  ],
  [
    'In praise of the corridor',
    'Open plans removed the pause between rooms. A new generation of houses is putting it back.',
  ],
  [
    'Gardens the size of a table',
    'The courtyards of Kyoto bring light, air and rain into the middle of a narrow house. Here is how they work.',
  ],
] as const;

const SITE_REPORTS = [
  'Fencing is up and the last books have gone into storage.',
  'The false ceiling is out. The trusses look even better than we hoped.',
  'Rain cost us two days, so we stripped the radiators indoors instead.',
  'The mosaic is boarded over and safe. The conservator starts next month.',
  'The steel tie is in, and Farid has signed it off.',
  'We cut the opening for the skylight. Half the street came to watch.',
  'The glass arrived with one pane cracked. A replacement is ten days away.',
  'Rewiring is finished on the ground floor and passed inspection.',
  'The first coat of plaster is on. Please keep the windows open.',
  'The new ramp is poured, and we have only one paw print to fill.',
  'Jonas has fitted the first window seat. The crew eats lunch in it.',
  'Floors are sanded and oiled. Socks only until Thursday.',
  'The shelving is complete, apart from the corner by the returns desk.',
  'Lights are working and the clock is back above the door.',
  'Cleaning is done and the books return on Monday. It has been a pleasure.',
];

const NOTICES = [
  [
    '2024-10-02',
    'Your mailbox is almost full',
    'You are using 48.2 GB of 50 GB. Consider exporting older mail to an archive.',
  ],
  [
    '2024-02-19',
    'New scanner by the kitchen',
    'It takes sheets up to A0 and sends them straight to the project folder.',
  ],
  [
    '2023-07-07',
    'File server maintenance on Saturday',
    'Drawings will be unavailable from 8 until noon. Please close them before you leave.',
  ],
  [
    '2022-11-15',
    'Your new laptop is ready',
    'Everything has been copied across. Bring the old one when you collect it.',
  ],
  [
    '2021-05-03',
    'Two-step sign-in starts next week',
    'Setting it up takes five minutes, and Sam can help.',
  ],
] as const;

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
    html: buildBrandedDocument(BILLING, subject, buildParagraphs(text) + table),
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
      buildParagraphs('Thank you, Nora. Your parcel should arrive within three working days.') +
        buildTable([
          [product, formatDollars(price)],
          ['Shipping', 'Free'],
        ]),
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
      buildParagraphs('Check-in opens 24 hours before departure. One checked bag is included.') +
        buildTable([
          ['Date', format(`${date}T12:00`, 'EEEE, MMMM d, yyyy')],
          ['Flight', `SL ${204 + index * 41}`],
          ['Seat', `${11 + index}A, window`],
        ]),
    ),
  }));
}

function listNewsletterMails(): MailDescription[] {
  const palettes = Object.values(PALETTES);
  return ARTICLES.map(([headline, summary], index) => {
    const palette = palettes[index % palettes.length] ?? PALETTES.clay;
    const covers = [
      drawInterior(palette, index),
      drawLandscape(palette, index),
      drawTiles(palette),
    ];
    const cover = createInlineImage(`Cover ${41 + index}.jpg`, covers[index % 3] ?? '');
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
