import { screen, waitFor } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton, pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';

const MAIL = {
  subject: 'Signed lease',
  from: { name: 'Bo Chen' },
  attachments: [{ name: 'Lease.pdf' }, { name: 'Rent.xlsx', mimeType: 'application/octet-stream' }],
};

async function renderGallery(mail = MAIL) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importFixture(context, { mails: [mail] });
  await renderApp(context, { name: 'Attachments', params: { archiveId: archive.id } });
  return context;
}

test('an archive without attachments shows the empty state', async () => {
  await renderGallery({});

  expect(screen.getByText('No attachments')).toBeOnTheScreen();
});

test('a type filter hides the other types', async () => {
  await renderGallery();

  await pressControl('radio', 'PDFs');

  expect(await screen.findByText('Lease.pdf')).toBeOnTheScreen();
  expect(screen.queryByText('Rent.xlsx')).toBeNull();
});

test('an attachment opens through the system', async () => {
  const context = await renderGallery();

  await pressButton(/^Lease\.pdf/);
  await pressButton('Open or save');

  await waitFor(() => expect(context.sharing.shares[0].path).toMatch(/\/Lease\.pdf$/));
});

test('an attachment leads to its item', async () => {
  await renderGallery();

  await pressButton(/^Lease\.pdf/);
  await pressButton(/^Show the email/);

  expect(await screen.findByTestId('html-view')).toBeOnTheScreen();
});

test('a row names the sender and subject of its mail', async () => {
  await renderGallery();

  expect(screen.getByRole('button', { name: /^Lease\.pdf/ })).toHaveTextContent(
    /Bo Chen · Signed lease/,
  );
});

test('next shows the following attachment of the list', async () => {
  await renderGallery();
  await pressButton(/^Rent\.xlsx/);

  await pressButton('Next attachment');

  expect(screen.getByRole('heading', { name: 'Lease.pdf' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next attachment' })).toBeDisabled();
});

test('select all covers every attachment of the filter', async () => {
  await renderGallery();

  await pressButton('Select');
  await pressButton('Select all');

  expect(await screen.findByRole('button', { name: 'Save 2' })).toBeEnabled();
});
