import { createTestContext } from '../../tests/support/testContext';
import { runInTransaction } from './transaction';

test('an error rolls back every statement of the transaction', async () => {
  const { database } = await createTestContext();
  database.executeScript('CREATE TABLE numbers (value INTEGER)');

  expect(() =>
    runInTransaction(database, () => {
      database.runStatement('INSERT INTO numbers VALUES (?)', [1]);
      database.runStatement('INSERT INTO absent_table VALUES (1)');
    }),
  ).toThrow('no such table');

  expect(database.getAllRows('SELECT value FROM numbers')).toEqual([]);
});
