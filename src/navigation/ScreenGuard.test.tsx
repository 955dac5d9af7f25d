import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../tests/support/renderApp';
import { createTestContext } from '../../tests/support/testContext';

test('an unlocked screen shows the locked state to a free user', async () => {
  await renderApp(await createTestContext(), { name: 'Search', params: {} });

  expect(screen.getByText('Read it with Mailtrunk Pro')).toBeOnTheScreen();
});

test('the locked state leads to Upgrade', async () => {
  await renderApp(await createTestContext(), { name: 'Search', params: {} });

  fireEvent.press(screen.getByRole('button', { name: 'See Mailtrunk Pro' }));

  expect(await screen.findByText('Restore purchase')).toBeOnTheScreen();
});
