import { exportCsvRows } from '../support/csvRows';

test('acceptance check 8: Recurrence expansion', async () => {
  const series = {
    start: '2024-03-04T09:00:00',
    recurrence: { type: 'Weekly', count: 10 },
    deletedOccurrences: ['2024-03-18T09:00:00'],
  };

  const { rows } = await exportCsvRows({ events: [series] }, 'csvEvents', 'Calendar.csv', {
    options: { expandRecurrence: true },
  });

  expect(rows).toHaveLength(9);
  expect(rows.map((row) => row.Start)).not.toContain('2024-03-18 09:00:00');
});
