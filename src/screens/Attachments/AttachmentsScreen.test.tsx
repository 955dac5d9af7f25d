import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';

const MAIL = {
  subject: 'Signed lease',
  attachments: [{ name: 'Lease.pdf' }, { name: 'Rent.xlsx', mimeType: 'application/octet-stream' }],
};

async function renderGallery(mail = MAIL) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importFixture(context, { mails: [mail] });
  await renderApp(context, { name: 'Attachments', params: { archiveId: archive.id } });
  return context;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('an archive without attachments shows the empty state', async () => {
  await renderGallery({});

  expect(screen.getByText('No attachments')).toBeOnTheScreen();
});

test('a type filter hides the other types', async () => {
  await renderGallery();

  fireEvent.press(screen.getByRole('radio', { name: 'PDFs' }));

  expect(await screen.findByText('Lease.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Rent.xlsx')).toBeNull();
});

test('an attachment opens through the system', async () => {
  const context = await renderGallery();

  pressButton(/^Lease\.pdf/);
  pressButton('Open or save');

  await waitFor(() => expect(context.sharing.shares[0].path).toMatch(/\/Lease\.pdf$/));
});

test('an attachment leads to its item', async () => {
  await renderGallery();

  pressButton(/^Lease\.pdf/);
  pressButton(/Show where it came from/);

  expect(await screen.findByTestId('html-view')).toBeOnTheScreen();
});

test('select all covers every attachment of the filter', async () => {
  await renderGallery();

  pressButton('Select');
  pressButton('Select all');

  expect(await screen.findByRole('button', { name: 'Save 2' })).toBeEnabled();
});
