import { PNG_BYTES } from '../support/inlineImage';

const BO = { name: 'Bo Chen', address: 'bo@northwind.example' };
const ADA = { name: 'Ada Park', address: 'ada@northwind.example' };
const TARO = { name: '山田 太郎', address: 'taro@example.jp' };

const PARAGRAPH =
  '<p>The entrance is wider than on the plan, so the long table should fit after all. The landlord asked us to confirm the move-in date by Friday.</p>';

const NEWSLETTER = `<body bgcolor="#f1ede4"><table width="640" align="center" bgcolor="#ffffff" cellpadding="20" cellspacing="0">
  <tr><td bgcolor="#24433a" style="color:#fff;font:28px Georgia">The Autumn Catalogue</td></tr>
  <tr><td><img src="https://shop.example/hero.jpg" width="600" alt="Oak table"><img src="https://shop.example/open.gif">
  <table width="600"><tr><td width="290" valign="top"><h3>Tables</h3>${PARAGRAPH}</td><td width="20"></td>
  <td width="290" valign="top"><h3>Chairs</h3>${PARAGRAPH}</td></tr></table>
  <a href="https://shop.example@tracking.example/click?campaign=autumn&amp;recipient=48213">shop.example</a></td></tr></table>`;

/** One item per state of the viewer, keyed in the order of their IDs. */
const MAILS = {
  mail: {
    subject: 'Signed lease for the Kyoto studio',
    from: BO,
    to: [ADA, TARO],
    cc: ['maya@northwind.example'],
    sentTime: '2024-11-28T17:41:00',
    isFlagged: true,
    categories: ['Kyoto'],
    messageId: 'lease@northwind.example',
    html: `<div style="color:#1f497d"><p>Hi Ada,</p><p style="color:black">Both copies are attached. <font color="red">Please sign page 4.</font></p>
      ${PARAGRAPH.repeat(12)}<blockquote>Did the lease arrive?</blockquote><img src="https://mail.example/open.gif"></div>`,
    attachments: [
      { name: 'Lease.pdf', mimeType: 'application/pdf', content: 'a'.repeat(1_200_000) },
      { name: 'Entrance.png', mimeType: 'image/png', content: PNG_BYTES },
      { name: 'Costs.xlsx', mimeType: 'application/octet-stream' },
    ],
  },
  newsletter: { subject: 'The Autumn Catalogue', from: 'news@shop.example', html: NEWSLETTER },
  japanese: {
    subject:
      'Re: 京都スタジオの賃貸契約書と入居日の確認、および来週の打ち合わせの日程調整についてのご相談（再送）です',
    from: TARO,
    inReplyTo: 'lease@northwind.example',
    text: 'アダ様\n\n資料を添付します。ご確認をお願いします。\nhttps://example.jp/kyoto\n\n> 契約書は届きましたか？',
    attachments: [{ name: '見積書.pdf', content: null }],
  },
  previewOnly: { subject: 'Minutes', from: BO, text: null, preview: 'Here are the minutes of' },
  empty: { subject: null, from: null, to: [], text: '' },
  checksum: { subject: 'Invoice', from: BO, text: 'The total is 4,200.', crc32: 1 },
  damaged: { xml: '<email><OPFMessageCopySubject>Cut' },
};

const EVENTS = {
  event: {
    summary: 'Weekly design sync',
    location: 'Room 4, Shibuya office',
    start: '2024-04-01T00:00:00',
    timeZone: 'Asia/Tokyo',
    recurrence: { type: 'Weekly', count: 10 },
    deletedOccurrences: ['2024-04-15T00:00:00'],
    reminderSeconds: 600,
    organizer: ADA.address,
    attendees: [ADA, TARO, { name: 'Maya Okafor', address: 'maya@northwind.example', type: 1 }],
    text: 'Bring the latest floor plan and the paper samples.',
  },
  allDayEvent: {
    summary: 'Paper fair',
    start: '2024-06-03T00:00:00',
    end: '2024-06-06T00:00:00',
    isAllDay: true,
    busyStatus: 3,
    html: '<p>Hall 2.</p><ul><li>Tickets</li><li><a href="https://fair.example">Floor plan</a></li></ul>',
    attachments: [{ name: 'Tickets.pdf' }],
  },
};

export const VIEWER_ARCHIVE = {
  mails: Object.values(MAILS),
  events: Object.values(EVENTS),
  contacts: [
    {
      firstName: 'Maya',
      lastName: 'Okafor',
      jobTitle: 'Creative director',
      company: 'Northwind',
      mobilePhone: '+1 503 555 0142',
      workPhone: '+1 503 555 0100',
      emails: ['maya@northwind.example'],
      workAddress: { street: 'Pier 9, Suite 210', city: 'Portland', state: 'OR', zip: '97209' },
      webPage: 'northwind.example',
      birthday: '1982-07-09T00:00:00',
      notes: 'Prefers mornings.',
    },
  ],
  notes: [
    {
      title: 'Questions for the landlord',
      html: '<p>Ask on Friday:</p><ol><li>Can the lease be renewed early?</li><li>Who keeps the garden?</li></ol>',
    },
  ],
};

/** The import numbers items in this order, from 1. */
export const VIEWER_ITEM_NAMES = [...Object.keys(MAILS), ...Object.keys(EVENTS), 'contact', 'note'];

/** Opens the item as a Spotlight result does, from any screen. */
export function openViewerItem(page, itemName) {
  const itemId = VIEWER_ITEM_NAMES.indexOf(itemName) + 1;
  return page.evaluate((id) => devControls.systemSearch.openResult(id), itemId);
}
