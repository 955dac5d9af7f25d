import fs from 'node:fs';
import { fromByteArray } from 'base64-js';
import { exportFixture } from '../../../tests/support/fixtures';
import { listLines, parseCards } from '../../../tests/support/icalendar';
import { exportItemToTemporaryFile } from '../../services/export/exportItem';

const readValue = (card, name) => card.getFirstPropertyValue(name);

function createJpeg(length) {
  const bytes = Uint8Array.from({ length }, (_, index) => index);
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

async function exportContact(contact) {
  const result = await exportFixture({ contacts: [contact] }, ['vcf']);
  const text = result.readText('Contacts/Contacts.vcf');
  return { ...result, text, card: parseCards(text)[0] };
}

test('a name keeps its five parts', async () => {
  const elements = {
    OPFContactCopyMiddleName: 'M;N',
    OPFContactCopyTitle: 'Dr',
    OPFContactCopySetNameSuffix: 'Jr',
  };

  const { card } = await exportContact({ firstName: '太郎', lastName: '山田', elements });

  expect(readValue(card, 'n')).toEqual(['山田', '太郎', 'M;N', 'Dr', 'Jr']);
});

test('a display name without parts becomes the given name', async () => {
  const { card } = await exportContact({ firstName: null, lastName: null, displayName: 'Plumber' });

  expect(readValue(card, 'n')[1]).toBe('Plumber');
});

test('a contact with only a company is a company card', async () => {
  const { text } = await exportContact({ firstName: null, lastName: null, company: 'Acme; Inc' });

  expect(listLines(text)).toEqual(
    expect.arrayContaining(['FN:Acme\\; Inc', 'ORG:Acme\\; Inc', 'X-ABShowAs:COMPANY']),
  );
});

test('a postal address keeps its parts and line breaks', async () => {
  const homeAddress = { street: '1 Main St\nFlat 2', city: 'Leeds', zip: 'LS1 1AA' };

  const { card } = await exportContact({ homeAddress });

  expect(readValue(card, 'adr')).toEqual(['', '', '1 Main St\nFlat 2', 'Leeds', '', 'LS1 1AA', '']);
});

test('a standard label is a TYPE', async () => {
  const { card } = await exportContact({ mobilePhone: '+81 3 1234 5678' });

  expect(card.getFirstProperty('tel').getParameter('type')).toEqual(['CELL', 'VOICE']);
});

test('other labels are property groups', async () => {
  const { text } = await exportContact({
    anniversary: '2015-09-17T22:00:00',
    elements: { OPFContactCopyRadioPhone: '666' },
  });

  expect(listLines(text).filter((line) => line.startsWith('item'))).toEqual([
    'item1.TEL:666',
    'item1.X-ABLabel:Radio',
    'item2.X-ABDATE:2015-09-18',
    'item2.X-ABLabel:_$!<Anniversary>!$_',
  ]);
});

test('a birthday without a year tells Contacts to omit it', async () => {
  const { text } = await exportContact({ birthday: '1604-05-09T00:00:00' });

  expect(listLines(text)).toContain('BDAY;X-APPLE-OMIT-YEAR=1604:1604-05-09');
});

test('fields without a property follow the note', async () => {
  const { card } = await exportContact({
    notes: 'Met in Kyoto',
    elements: { OPFContactCopyBusinessOffice: '4F' },
  });

  expect(readValue(card, 'note')).toBe('Met in Kyoto\n\nOffice: 4F');
});

test('categories are separate values', async () => {
  const { card } = await exportContact({ categories: ['Family', 'VIP'] });

  expect(card.getFirstProperty('categories').getValues()).toEqual(['Family', 'VIP']);
});

test('a photo is folded base64 in the syntax of vCard 3.0', async () => {
  const photo = createJpeg(600);

  const { text, card } = await exportContact({ photo });

  expect(text).toMatch(/^PHOTO;ENCODING=b;TYPE=JPEG:.{48}\r\n .{74}\r\n/m);
  expect(String(readValue(card, 'photo'))).toBe(fromByteArray(photo));
});

test('a photo above the limit of iCloud is saved as a file and reported', async () => {
  const photo = createJpeg(230_000);

  const { card, readBytes, readText } = await exportContact({ displayName: 'Ada', photo });

  expect(card.hasProperty('photo')).toBe(false);
  expect(fromByteArray(readBytes('Contacts/Contacts  (photos)/Ada_1.jpeg'))).toBe(
    fromByteArray(photo),
  );
  expect(readText('Conversion report.txt')).toContain('photo');
});

test('a single exported contact keeps a large photo in its card', async () => {
  const { context } = await exportContact({ photo: createJpeg(230_000) });

  const { path } = await exportItemToTemporaryFile(context, 1, 'native');

  expect(parseCards(fs.readFileSync(path, 'utf8'))[0].hasProperty('photo')).toBe(true);
});

describe('a group', () => {
  async function exportGroupCards(members) {
    const { readText } = await exportFixture({ groups: [{ name: 'Choir', members }] }, ['vcf']);
    return parseCards(readText('Contacts/Contacts  (groups)/Choir_1.vcf'));
  }

  test('has a card for each member, with the group as its category', async () => {
    const [member] = await exportGroupCards([{ name: 'Ada Park', address: 'ada@example.com' }]);

    expect(['fn', 'email', 'categories'].map((name) => readValue(member, name))).toEqual([
      'Ada Park',
      'ada@example.com',
      'Choir',
    ]);
  });

  test('has a card of its own that refers to the members', async () => {
    const [member, group] = await exportGroupCards(['ada@example.com']);

    expect(readValue(group, 'x-addressbookserver-member')).toBe(
      `urn:uuid:${readValue(member, 'uid')}`,
    );
  });

  test('without members is still exported', async () => {
    expect((await exportGroupCards([])).map((card) => readValue(card, 'fn'))).toEqual(['Choir']);
  });
});
