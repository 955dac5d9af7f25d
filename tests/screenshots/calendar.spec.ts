import { test } from '@playwright/test';
import { createRecords } from '../../dev/fixtures/olmBuilder';
import { addArchive, addSampleArchive, getButton, openApp } from '../browser/app';
import { captureScreen } from './capture';

/** The browser runs in Pacific time. */
const getLocalTime = (day, hour) => Date.UTC(2024, 10, day, hour + 8);

const TWENTY_YEARS = {
  mails: [...createRecords(20, (index) => ({ sentTime: Date.UTC(2005 + index, 5, 1) }))],
  events: [
    { summary: 'Interview', start: Date.UTC(2005, 5, 14, 12) },
    {
      summary: 'Team standup',
      location: 'Room 4',
      start: getLocalTime(4, 9),
      recurrence: { days: ['monday', 'thursday'], count: 9 },
    },
    {
      summary: 'Design conference',
      location: 'Lisbon',
      isAllDay: true,
      start: Date.UTC(2024, 10, 26),
      end: Date.UTC(2024, 10, 30),
    },
    {
      summary: '京都スタジオの契約についての打ち合わせと、来年度の予算に関するご相談',
      start: getLocalTime(28, 11),
    },
    {
      folder: 'Family',
      summary: 'Night train to Porto',
      start: getLocalTime(28, 22),
      end: getLocalTime(29, 6),
    },
    { summary: null, start: getLocalTime(12, 15) },
  ],
};

async function openMonthView(page) {
  await getButton(page, /^Browse/).click();
  await getButton(page, /^Month view/).click();
}

test('month view', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, TWENTY_YEARS);
  await openMonthView(page);
  await captureScreen(page, 'month');
  await getButton(page, /no events$/)
    .first()
    .click();
  await captureScreen(page, 'month-empty-day');
  await getButton(page, /choose a month/).click();
  await captureScreen(page, 'month-picker');
  await getButton(page, /^2012$/).click();
  await getButton(page, 'September 2012').click();
  await captureScreen(page, 'month-empty');
});

test('month view of the sample', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addSampleArchive(page);
  await openMonthView(page);
  await captureScreen(page, 'month-sample');
});

test('month view without a readable event', async ({ page }) => {
  await openApp(page, { unlocked: true });
  await addArchive(page, { mails: [{}], events: [{ start: null, end: null }] });
  await openMonthView(page);
  await captureScreen(page, 'month-no-events');
});

test('date range', async ({ page }) => {
  await openApp(page);
  await addArchive(page, TWENTY_YEARS);
  await getButton(page, /^Convert$/).click();
  await getButton(page, /^Dates/).click();
  await captureScreen(page, 'dates');
  await getButton(page, /^2012$/).click();
  await getButton(page, /^2018$/).click();
  await captureScreen(page, 'dates-years');
  await page.getByRole('radio', { name: 'Exact days' }).click();
  await getButton(page, /^Tuesday, (10 Jan|Jan 10)/).click();
  await getButton(page, /^Thursday, (19 Jan|Jan 19)/).click();
  await captureScreen(page, 'dates-days');
  await getButton(page, /choose a month/).click();
  await captureScreen(page, 'dates-month-picker');
});
