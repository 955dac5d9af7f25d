import { fireEvent, screen } from '@testing-library/react-native';
import { importFixture } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('acceptance check 7: Gating', async () => {
  const context = await createTestContext({ unlocked: false });
  const archive = await importFixture(context, { mails: [{}] });
  await renderApp(context, { name: 'ArchiveDetail', params: { archiveId: archive.id } });

  fireEvent.press(screen.getByRole('button', { name: /^Browse/ }));

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Browse' })).toBeNull();
});
