import { readAllItems } from '../../../tests/support/archiveState';
import { importIntoNewContext } from '../../../tests/support/importContexts';

const MASTER = {
  uid: 'series',
  summary: 'Weekly',
  start: '2024-03-04T09:00:00',
  recurrence: { type: 'Weekly', count: 4 },
};
const OVERRIDE = {
  uid: 'series',
  summary: 'Moved',
  start: '2024-03-12T10:00:00',
  recurrenceId: '2024-03-11T09:00:00',
};

async function importEvents(events) {
  const { context, archive } = await importIntoNewContext({ events });
  return (await readAllItems(context, archive.id)).map(({ record }) => record);
}

test('an override that precedes its master is linked to it', async () => {
  const [override, master] = await importEvents([OVERRIDE, MASTER]);
  expect(override.series).toMatchObject({ uid: 'series', master: { summary: 'Weekly' } });
  expect(master.series.overrides.map((event) => event.summary)).toEqual(['Moved']);
});

test('the master of an override lists all its overrides', async () => {
  const laterOverride = { ...OVERRIDE, summary: 'Later', recurrenceId: '2024-03-18T09:00:00' };
  const [override] = await importEvents([OVERRIDE, MASTER, laterOverride]);
  const summaries = override.series.master.series.overrides.map((event) => event.summary);
  expect(summaries).toEqual(['Moved', 'Later']);
});

test('an override is not linked to a master in another calendar', async () => {
  const [master, override] = await importEvents([MASTER, { ...OVERRIDE, folder: 'Other' }]);
  expect(master.series.overrides).toEqual([]);
  expect(override.series.master).toBeNull();
});

test('an override without a master is an event with a UID of its own', async () => {
  const [override] = await importEvents([OVERRIDE]);
  expect(override.recurrenceId).toBeNull();
  expect(override.series.uid).not.toBe('series');
});

test('of two series with one UUID, an override joins the one that spans it', async () => {
  const earlierMaster = { ...MASTER, summary: 'Earlier', start: '2020-03-02T09:00:00' };
  const [, master, override] = await importEvents([earlierMaster, MASTER, OVERRIDE]);
  expect(override.series).toMatchObject({ uid: master.series.uid, master: { summary: 'Weekly' } });
});

test('of 100 series with one UUID, each override joins the one that spans it', async () => {
  const years = Array.from({ length: 100 }, (_value, index) => 1950 + index);
  const events = await importEvents(
    years.flatMap((year) => [
      { ...MASTER, summary: `${year}`, start: `${year}-03-04T09:00:00` },
      { ...OVERRIDE, recurrenceId: `${year}-03-11T09:00:00` },
    ]),
  );
  const overrides = events.filter(({ summary }) => summary === 'Moved');
  expect(overrides.map(({ series }) => Number(series.master.summary))).toEqual(years);
});

describe('events with a shared or empty UUID', () => {
  const events = [{ uid: 'same' }, { uid: 'same' }, { uid: null }, { uid: null }];
  const importUids = async () => (await importEvents(events)).map((event) => event.series.uid);

  test('get distinct UIDs', async () => {
    expect(new Set(await importUids()).size).toBe(4);
  });

  test('get the same UIDs on every import', async () => {
    expect(await importUids()).toEqual(await importUids());
  });
});
