import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { exportFixture } from '../../../tests/support/fixtures';
import { renderApp } from '../../../tests/support/renderApp';

async function openShareSheet({ canShareDirectory }) {
  const { context, job, outputDirectory } = await exportFixture({ mails: [{}, {}] }, ['eml']);
  context.sharing.canShareDirectory = canShareDirectory;
  await renderApp(context, {
    name: 'ImportSteps',
    params: { jobId: job.id, destination: 'appleMail' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Share or save' }));
  return { shares: context.sharing.shares, outputDirectory };
}

test('Share passes the output directory to the share sheet', async () => {
  const { shares, outputDirectory } = await openShareSheet({ canShareDirectory: true });

  fireEvent.press(screen.getByRole('button', { name: /^Share,/ }));

  await waitFor(() => expect(shares).toMatchObject([{ path: outputDirectory }]));
});

test('Share is not offered where the system cannot share a directory', async () => {
  await openShareSheet({ canShareDirectory: false });

  expect(screen.queryByRole('button', { name: /^Share,/ })).toBeNull();
});

test('Share as ZIP passes one ZIP file to the share sheet', async () => {
  const { shares } = await openShareSheet({ canShareDirectory: false });

  fireEvent.press(screen.getByRole('button', { name: /^Share as ZIP/ }));

  await waitFor(() => expect(shares).toMatchObject([{ path: expect.stringMatching(/\.zip$/) }]));
});
