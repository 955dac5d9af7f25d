import { buildListRows } from './listRows';

function createEntry(item, event = null) {
  return { item: { id: 1, kind: 'mail', dateUtc: null, ...item }, snippet: '', event };
}

function listTitles(entries, headerStyle = 'monthOrInitial') {
  return buildListRows(entries, headerStyle).map((row) => row.title ?? '-');
}

test('each month has one header, and so have the items without a date', () => {
  const dates = [Date.UTC(2024, 10, 20), Date.UTC(2024, 10, 10), Date.UTC(2023, 10, 10), null];

  expect(listTitles(dates.map((dateUtc) => createEntry({ dateUtc })))).toEqual([
    ...['November 2024', '-', '-'],
    ...['November 2023', '-'],
    ...['No date', '-'],
  ]);
});

test('an all-day event is under the month of its own date', () => {
  const midnightInTokyo = Date.UTC(2024, 9, 31, 15);
  const entry = createEntry({ kind: 'event', dateUtc: midnightInTokyo }, { isAllDay: true });

  expect(listTitles([entry])).toEqual(['November 2024', '-']);
});

test('contacts are grouped by their initial, without its accent', () => {
  const names = ['Emil', 'émile', '山田', '王'];

  expect(listTitles(names.map((subject) => createEntry({ kind: 'contact', subject })))).toEqual([
    ...['E', '-', '-'],
    ...['#', '-', '-'],
  ]);
});
