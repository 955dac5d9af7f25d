import { createContact } from '../../tests/support/calendarRecords';

test('the repeated address lists merge, with the default address first', () => {
  const emails = ['work@example.com', { address: 'home@example.com', type: 1 }];

  expect(createContact({ emails }).emails).toEqual([
    { label: 'Work', value: 'work@example.com' },
    { label: 'Home', value: 'home@example.com' },
  ]);
});

test.each([
  [{ company: 'Acme' }, 'Acme'],
  [{ emails: ['only@example.com'] }, 'only@example.com'],
  [{ emails: [] }, 'No name'],
])('a contact with only %j is called %s', (fields, expectedName) => {
  expect(createContact({ firstName: null, lastName: null, ...fields }).displayName).toBe(
    expectedName,
  );
});

test.each([
  ['1980-05-08T15:00:00', 1980],
  ['1980-05-09T07:00:00', 1980],
  ['1980-05-09T11:59:00', 1980],
  ['1604-05-09T00:00:00', null],
  ['0001-05-09T00:00:00', null],
])('the birthday %s is 9 May of the year %s', (birthday, year) => {
  const { birthday: actual } = createContact({ elements: { OPFContactCopyBirthday: birthday } });

  expect(actual).toEqual({ year, month: 5, day: 9 });
});

test('a field that the parser does not know is kept with a readable label', () => {
  const contact = createContact({ elements: { OPFContactCopyFuriganaLastName: 'ヤマダ' } });

  expect(contact.otherFields).toEqual([{ label: 'Furigana last name', value: 'ヤマダ' }]);
});

test('an age of zero and the state flags of Outlook are not fields', () => {
  expect(createContact({ elements: { OPFContactCopyAge: '0E0' } }).otherFields).toEqual([]);
});

test('the type of a photo comes from its bytes, not from the stored code', () => {
  expect(createContact({ photo: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0) }).photo).toEqual({
    mimeType: 'image/jpeg',
    base64: '/9j/4A==',
  });
});

test('a photo that is wrapped and cut short is still valid base64', () => {
  expect(createContact({ elements: { OPFContactAddPicture: '/9j/\n4AAQ\nS' } }).photo.base64).toBe(
    '/9j/4AAQ',
  );
});
