import { fireEvent, screen } from '@testing-library/react-native';
import { importFixture } from '../../../tests/support/fixtures';
import { pressControl } from '../../../tests/support/readerScreens';
import { renderApp } from '../../../tests/support/renderApp';
import { createTestContext } from '../../../tests/support/testContext';
import { formatDate, formatDayAndMonth } from '../../utils/format';

function waitForEstimate() {
  return screen.findByText(/^Up to/);
}

async function openSheet(lastMailTime = new Date(2019, 5, 15).getTime()) {
  const context = await createTestContext();
  const mails = [new Date(2000, 5, 15).getTime(), lastMailTime].map((sentTime) => ({ sentTime }));
  const archive = await importFixture(context, { mails, contacts: [{}] });
  await renderApp(context, { name: 'Convert', params: { archiveId: archive.id } });
  await waitForEstimate();
  await pressControl('button', /^Dates/);
}

async function expectDatesRow(text) {
  await waitForEstimate();
  expect(screen.getByRole('button', { name: new RegExp(`^Dates, ${text}`) })).toBeOnTheScreen();
}

test('two years, in either order, select all the years between them', async () => {
  await openSheet();

  await pressControl('button', '2018');
  await pressControl('button', '2001');
  await pressControl('button', /^Apply/);

  await expectDatesRow('2001–2018');
});

test('a third year starts a new selection', async () => {
  await openSheet();

  for (const year of ['2001', '2018', '2010']) {
    await pressControl('button', year);
  }
  await pressControl('button', /^Apply/);

  await expectDatesRow('2010\\s');
});

test('exact days can be chosen in any month', async () => {
  await openSheet();
  await pressControl('radio', 'Exact days');

  await pressControl('button', /choose a month/);
  await pressControl('button', '2003');
  await pressControl('button', 'March 2003');
  await pressControl('button', /^Tuesday, (4 Mar|Mar 4)/);
  await pressControl('button', /^Thursday, (20 Mar|Mar 20)/);
  await pressControl('button', /^Apply/);

  await expectDatesRow(
    `${formatDayAndMonth(new Date(2003, 2, 4))} – ${formatDate(new Date(2003, 2, 20))}`,
  );
});

test('one day alone leaves the end open', async () => {
  await openSheet();
  await pressControl('radio', 'Exact days');

  await pressControl('button', /^Monday, (3 Jun|Jun 3)/);
  await pressControl('button', /^Apply/);

  await expectDatesRow(`Since ${formatDate(new Date(2019, 5, 3))}`);
});

test('a preset applies at once', async () => {
  await openSheet(Date.now());

  await pressControl('radio', 'Past year');

  await expectDatesRow('Since');
});

test('a preset that would select nothing is not offered', async () => {
  await openSheet();

  expect(screen.queryByRole('radio', { name: 'Past year' })).toBeNull();
});

test('closing the sheet discards the draft', async () => {
  await openSheet();
  await pressControl('button', '2018');

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

  await expectDatesRow('Any time');
});
