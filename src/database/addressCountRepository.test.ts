import { createTestContext } from '../../tests/support/testContext';
import { createAddressCounter, deleteAddressCounts } from './addressCountRepository';

const JOB_ID = 1;

test('a resumed job keeps flushed additions and loses pending ones', async () => {
  const { database } = await createTestContext();
  const counter = createAddressCounter(database, JOB_ID);
  counter.addAddress('ann@example.com', '');
  counter.flush();
  counter.addAddress('ann@example.com', '');
  const resumedCounter = createAddressCounter(database, JOB_ID);

  resumedCounter.addAddress('ann@example.com', 'Ann');

  expect([...resumedCounter.listAddresses()]).toEqual([
    { address: 'ann@example.com', displayName: 'Ann', count: 2 },
  ]);
});

test('listing crosses pages by count and then by address', async () => {
  const { database } = await createTestContext();
  const counter = createAddressCounter(database, JOB_ID);
  const addresses = Array.from({ length: 1300 }, (_, index) => `${1000 + index}@example.com`);
  const repeated = addresses.slice(700);
  [...addresses, ...repeated].forEach((address) => counter.addAddress(address, ''));

  const listed = [...counter.listAddresses()].map((row) => row.address);

  expect(listed).toEqual([...repeated, ...addresses.slice(0, 700)]);
});

test('deleting the counts of one job keeps those of another', async () => {
  const { database } = await createTestContext();
  const counters = [1, 2].map((jobId) => createAddressCounter(database, jobId));
  for (const counter of counters) {
    counter.addAddress('ann@example.com', '');
    counter.flush();
  }

  deleteAddressCounts(database, 1, 10);

  expect(counters.map((counter) => [...counter.listAddresses()].length)).toEqual([0, 1]);
});
