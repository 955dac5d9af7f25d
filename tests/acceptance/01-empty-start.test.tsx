import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('acceptance check 1: Empty start', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByRole('heading', { name: 'Add an .olm archive' })).toBeOnTheScreen();
  expect(screen.getByText('Export one from Outlook for Mac')).toBeOnTheScreen();
});
