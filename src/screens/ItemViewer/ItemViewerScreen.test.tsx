import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { createFakeDragSource } from '../../../dev/fakeDragSource';
import { runInActScope } from '../../../tests/setup/actScope';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { deleteArchive } from '../../services/archives/deleteArchive';
import { buildSearchIndex } from '../../services/search/indexing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const BO = { name: 'Bo Chen', address: 'bo@example.com' };

async function renderViewer(description, { params = {}, views = {}, unlocked = true } = {}) {
  const context = await createTestContext({ unlocked });
  const archive = await importFixture(context, description);
  await buildSearchIndex(context, archive.id);
  await renderApp(context, { name: 'ItemViewer', params: { itemId: 1, ...params } }, views);
  return context;
}

const getHtmlView = () => screen.getByTestId('html-view');

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

describe('mail', () => {
  test('the body is sanitized and the blocked images are counted', async () => {
    await renderViewer({ mails: [{ html: '<p>Hello</p><img src="https://example.com/a.gif">' }] });

    expect(getHtmlView().props.html).toContain('<p>Hello</p></article>');
    expect(screen.getByText('1 remote image blocked')).toBeOnTheScreen();
  });

  test('the headers expand to show every recipient', async () => {
    await renderViewer({ mails: [{ to: [BO], bcc: ['hidden@example.com'] }] });

    await pressButton(/^To Bo Chen and 1 more/);

    expect(screen.getByRole('button', { name: 'hidden@example.com, Bcc' })).toBeOnTheScreen();
  });

  test('next shows the older mail of the list', async () => {
    const mails = [
      { subject: 'Newer', sentTime: '2024-01-02T00:00:00' },
      { subject: 'Older', sentTime: '2024-01-01T00:00:00' },
    ];
    await renderViewer({ mails }, { params: { query: { archiveId: 1 } } });

    await pressButton('Next item');

    expect(await screen.findByRole('heading', { name: 'Older' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next item' })).toBeDisabled();
  });

  test('a tap on the sender lists their mail', async () => {
    await renderViewer({
      mails: [{ from: BO }, { from: BO, subject: 'Also from Bo' }, { subject: 'From another' }],
    });

    await pressButton(/^From Bo Chen/);

    expect(await screen.findByText('Also from Bo')).toBeOnTheScreen();
    expect(screen.queryByText('From another')).toBeNull();
  });

  test('a mail with a reply leads to its conversation', async () => {
    await renderViewer({
      mails: [{ messageId: 'a@example.com' }, { inReplyTo: 'a@example.com', text: 'The reply' }],
    });

    await pressButton('Conversation, 2 emails');

    expect(await screen.findByText(/The reply/)).toBeOnTheScreen();
  });

  test('Export item shares the mail as a file', async () => {
    const { sharing } = await renderViewer({ mails: [{ subject: 'Lease' }] });

    await pressButton('Export item');
    await pressButton(/^Email file/);

    await waitFor(() => expect(sharing.shares[0]?.path).toMatch(/Lease\.eml$/));
  });
});

describe('links', () => {
  async function tapLink(url) {
    await renderViewer({ mails: [{}] });
    await runInActScope(async () => getHtmlView().props.onLinkPress(url));
  }

  test('a link shows its real host and is not opened yet', async () => {
    await tapLink('https://bank.example@other.example/login');

    expect(screen.getByText('other.example')).toBeOnTheScreen();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('a confirmed link opens', async () => {
    await tapLink('https://example.com/a');

    await pressButton('Open in browser');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
  });

  test('a link to another app is not offered', async () => {
    await tapLink('shortcuts://run-shortcut');

    expect(screen.queryByRole('button', { name: 'Open in browser' })).toBeNull();
  });
});

describe('attachments', () => {
  const mails = [{ attachments: [{ name: 'Plan.txt', content: 'The plan' }] }];

  test('a tap passes the attachment to the share sheet', async () => {
    const { sharing } = await renderViewer({ mails });

    await pressButton(/^Attachment Plan\.txt/);

    await waitFor(() => expect(sharing.shares).toHaveLength(1));
    expect(fs.readFileSync(sharing.shares[0].path, 'utf8')).toBe('The plan');
  });

  test('a drag provides the attachment file', async () => {
    const { DragSource, droppedFiles, setAcceptsDrop } = createFakeDragSource();
    setAcceptsDrop(true);
    await renderViewer({ mails }, { views: { DragSource } });

    fireEvent(screen.getByText('Plan.txt'), 'touchStart');

    await waitFor(() => expect(droppedFiles).toHaveLength(1));
    expect(fs.readFileSync(droppedFiles[0].path, 'utf8')).toBe('The plan');
  });
});

describe('event', () => {
  const series = {
    start: '2024-04-01T12:00:00',
    timeZone: 'Asia/Tokyo',
    recurrence: { type: 'Weekly', count: 10 },
  };

  test('the original time zone is noted', async () => {
    await renderViewer({ events: [series] });

    expect(screen.getByText(/in Tokyo, its original time zone$/)).toBeOnTheScreen();
  });

  test('the recurrence and its deleted dates are given in words', async () => {
    await renderViewer({ events: [{ ...series, deletedOccurrences: ['2024-04-15T12:00:00'] }] });

    expect(screen.getByText('Every week on Monday, 10 times')).toBeOnTheScreen();
    expect(screen.getByText(/^Except (Apr 15|15 Apr)/)).toBeOnTheScreen();
  });

  test('an occurrence from the month view shows its own date', async () => {
    const occurrenceStart = Date.parse('2024-05-13T12:00:00Z');

    await renderViewer({ events: [series] }, { params: { occurrenceStart } });

    expect(screen.getAllByText(/May.* 2024/)).not.toHaveLength(0);
    expect(screen.queryByText(/Apr.* 2024/)).toBeNull();
  });

  test('an organizer who also attends is listed once, by name', async () => {
    await renderViewer({ events: [{ organizer: BO.address, attendees: [BO] }] });

    expect(screen.getAllByRole('button', { name: /Bo Chen|bo@/ })).toEqual([
      screen.getByRole('button', { name: 'Bo Chen, Organizer' }),
    ]);
  });
});

describe('contact', () => {
  const contacts = [{ mobilePhone: '+44 (0)20 7946 0000 ext. 12', emails: ['bo@example.com'] }];

  test.each([
    ['Call', 'tel:+442079460000'],
    ['Write', 'mailto:bo@example.com'],
  ])('%s opens %s', async (buttonName, expectedUrl) => {
    await renderViewer({ contacts });

    await pressButton(buttonName);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('a value can be copied', async () => {
    await renderViewer({ contacts });

    await pressButton('Copy bo@example.com');

    expect(setStringAsync).toHaveBeenCalledWith('bo@example.com');
  });
});

test.each([
  ['note', { notes: [{ title: 'Garden' }] }],
  ['task', { tasks: [{ name: 'Garden' }] }],
  ['contact group', { groups: [{ name: 'Garden' }] }],
])('a %s opens under its title', async (_kind, description) => {
  await renderViewer(description);

  expect(screen.getByRole('heading', { name: 'Garden' })).toBeOnTheScreen();
});

describe('states', () => {
  test.each([
    ['has only a preview', { text: null, preview: 'The start' }, /Only the beginning/],
    ['fails its checksum', { crc32: 1 }, 'This email may be damaged'],
    ['is malformed', { xml: '<email><OPFMessageCopySubject>Cut' }, /damaged and cannot be read/],
    ['has no body', { text: '' }, 'This email has no text.'],
  ])('a mail that %s shows a notice', async (_name, mail, expectedText) => {
    await renderViewer({ mails: [mail, {}] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('deleting the archive replaces the open mail with a message', async () => {
    const context = await renderViewer({ mails: [{}] });

    await runInActScope(() => deleteArchive(context, 1));

    expect(await screen.findByText('This item is no longer in Mailtrunk')).toBeOnTheScreen();
  });

  test('a free user sees no content', async () => {
    await renderViewer({ mails: [{}] }, { unlocked: false });

    expect(screen.getByText('Read it with Mailtrunk Pro')).toBeOnTheScreen();
    expect(screen.queryByTestId('html-view')).toBeNull();
  });
});
