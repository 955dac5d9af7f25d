import { exportFixture } from '../../../tests/support/fixtures';

const NO_PEOPLE = { from: null, to: [] };

async function exportLines(description) {
  const { readText } = await exportFixture(description, ['csvAddresses']);
  return readText('Addresses.csv').split('\r\n').slice(1, -1);
}

test('the most frequent address comes first, with the name from any message', async () => {
  const mails = [
    { from: 'Zoe@Example.com', to: ['ann@example.com'] },
    { from: { name: "'Zoe Lee'", address: 'zoe@example.com' }, to: [] },
  ];

  expect(await exportLines({ mails })).toEqual(['zoe@example.com,Zoe Lee,2', 'ann@example.com,,1']);
});

test('an address counts once per item', async () => {
  const mail = { from: 'ann@example.com', to: ['ann@example.com'], text: 'ann@example.com' };

  expect(await exportLines({ mails: [mail] })).toEqual(['ann@example.com,,1']);
});

test('organizers, attendees and descriptions of events are included', async () => {
  const event = {
    organizer: 'host@example.com',
    attendees: [{ name: 'Guest', address: 'guest@example.com' }],
    text: 'Ask desk@example.com',
  };

  expect(await exportLines({ events: [event] })).toEqual([
    'desk@example.com,,1',
    'guest@example.com,Guest,1',
    'host@example.com,,1',
  ]);
});

test('X.500 values are not addresses', async () => {
  const mail = { ...NO_PEOPLE, from: { name: 'Ann', address: '/O=ORG/CN=RECIPIENTS/CN=Ann' } };

  expect(await exportLines({ mails: [mail] })).toEqual([]);
});

test('a quoted message ID is not an address', async () => {
  const mail = {
    ...NO_PEOPLE,
    inReplyTo: 'a1@host.example',
    text: 'In <a1@host.example> you wrote',
  };

  expect(await exportLines({ mails: [mail] })).toEqual([]);
});
