import { screen } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressButton } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';

const WEEKLY = {
  summary: 'Choir',
  start: new Date(2019, 2, 4, 12).getTime(),
  recurrence: { count: 6 },
};
const OLD = { summary: 'Interview', start: new Date(2005, 5, 14, 12).getTime() };

async function renderMonth(events) {
  const context = await createTestContext({ unlocked: true });
  const archive = await importFixture(context, { events, mails: [{}] });
  await renderApp(context, { name: 'CalendarMonth', params: { archiveId: archive.id } });
}

test('it opens at the event closest to today', async () => {
  await renderMonth([OLD, WEEKLY]);

  expect(screen.getByText('4 events in March')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Choir/ })).toBeOnTheScreen();
});

test('a day without events shows the empty state', async () => {
  await renderMonth([WEEKLY]);

  await pressButton(/^Tuesday, (5 Mar|Mar 5)/);

  expect(screen.getByText(/^No events on this day/)).toBeOnTheScreen();
});

test('the next month shows its first day with events', async () => {
  await renderMonth([{ ...WEEKLY, start: new Date(2019, 2, 5, 12).getTime() }]);

  await pressButton('Next month');

  expect(screen.getByRole('heading', { name: /^Tuesday, (2 Apr|Apr 2)/ })).toBeOnTheScreen();
});

test('any month of the archive is two taps from the month picker', async () => {
  await renderMonth([OLD, WEEKLY]);

  await pressButton(/choose a month/);
  await pressButton('2005');
  await pressButton('June 2005');

  expect(screen.getByRole('button', { name: /^Interview/ })).toBeOnTheScreen();
});

test('an empty month leads to one with events', async () => {
  await renderMonth([OLD]);
  await pressButton('Next month');

  await pressButton('Go to June 2005');

  expect(screen.getByRole('button', { name: /^Interview/ })).toBeOnTheScreen();
});

test('an occurrence opens in the viewer with its own date', async () => {
  await renderMonth([WEEKLY]);
  await pressButton(/^Monday, (18 Mar|Mar 18)/);

  await pressButton(/^Choir/);

  expect(await screen.findAllByText(/18 Mar\b|Mar 18/)).not.toHaveLength(0);
});

test('an archive without events has an empty state', async () => {
  await renderMonth([]);

  expect(screen.getByText('No events here')).toBeOnTheScreen();
});
