import { exportFixture } from '../support/fixtures';

test('acceptance check 10: Address extraction', async () => {
  const mails = [
    { text: 'Write to only.in.body@example.org.' },
    { text: 'Only.In.Body@Example.org' },
  ];

  const { readText } = await exportFixture({ mails }, ['csvAddresses']);

  const lines = readText('Addresses.csv').split('\r\n');
  expect(lines.filter((line) => /only\.in\.body/i.test(line))).toEqual([
    'only.in.body@example.org,,2',
  ]);
});
