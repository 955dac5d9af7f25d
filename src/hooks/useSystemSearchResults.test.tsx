import { act, screen } from '@testing-library/react-native';
import { importFixture } from '../../tests/support/fixtures';
import { renderApp } from '../../tests/support/renderApp';
import { createTestContext } from '../../tests/support/testContext';
import { deleteArchive } from '../services/archives/deleteArchive';
import { applyOwnership } from '../services/entitlement/entitlementSync';

const FIRST_ITEM_ID = 1;

async function createContextWithMail(unlocked = true) {
  const context = await createTestContext({ unlocked });
  const archive = await importFixture(context, { mails: [{ subject: 'Signed lease' }] });
  return { context, archive };
}

const tapResult = (context) => act(async () => context.systemSearch.openResult(FIRST_ITEM_ID));

test('a result opens its item from a cold start', async () => {
  const { context } = await createContextWithMail();
  context.systemSearch.openResult(FIRST_ITEM_ID);

  await renderApp(context);

  expect(await screen.findByText('Signed lease')).toBeOnTheScreen();
});

test('a result opens its item while the app runs', async () => {
  const { context } = await createContextWithMail();
  await renderApp(context);

  await tapResult(context);

  expect(await screen.findByText('Signed lease')).toBeOnTheScreen();
});

test('a result of a deleted archive shows a message', async () => {
  const { context, archive } = await createContextWithMail();
  await deleteArchive(context, archive.id);
  await renderApp(context);

  await tapResult(context);

  expect(await screen.findByText('This item is no longer in Mailtrunk')).toBeOnTheScreen();
});

test('a locked app opens the result only after the purchase', async () => {
  const { context } = await createContextWithMail(false);
  await renderApp(context);
  await tapResult(context);
  expect(screen.queryByText('Signed lease')).toBeNull();

  await act(() => applyOwnership(context, 'owned'));

  expect(await screen.findByText('Signed lease')).toBeOnTheScreen();
});
