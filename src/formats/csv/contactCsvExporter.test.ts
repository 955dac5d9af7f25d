import { exportCsvRows } from '../../../tests/support/csvRows';

async function exportContact(contact) {
  return (await exportCsvRows({ contacts: [contact] }, 'csvContacts', 'Contacts.csv')).rows[0];
}

test('a phone number keeps its plus without becoming a formula', async () => {
  expect((await exportContact({ mobilePhone: '+81 3 1234 5678' }))['Mobile phone']).toBe(
    ' +81 3 1234 5678',
  );
});

test('digits that a spreadsheet would read as a number stay text', async () => {
  const row = await exportContact({ mobilePhone: '+15551234567', homeAddress: { zip: '01234' } });

  expect(row).toMatchObject({ 'Mobile phone': '\t+15551234567', 'Home postal code': '\t01234' });
});

test('numbers without a column of their own are listed with their labels', async () => {
  const elements = { OPFContactCopyBusinessPhone2: '222', OPFContactCopyPager: '333' };

  const row = await exportContact({ workPhone: '111', elements });

  expect(row).toMatchObject({ 'Work phone': ' 111', 'Other phones': 'Work: 222\nPager: 333' });
});

test('every email address is kept', async () => {
  const row = await exportContact({
    emails: ['a@example.com', 'b@example.com', 'c@example.com', 'd@example.com'],
  });

  expect(row).toMatchObject({
    Email: 'a@example.com',
    'Email 2': 'b@example.com',
    'Other emails': 'c@example.com; d@example.com',
  });
});

test('each part of a postal address has a column', async () => {
  const row = await exportContact({ homeAddress: { street: '1 Main St', city: 'Leeds' } });

  expect(row).toMatchObject({ 'Home street': '1 Main St', 'Home city': 'Leeds', 'Work city': '' });
});

test.each([
  ['1980-05-08T15:00:00', '1980-05-09'],
  ['1604-05-09T00:00:00', '9 May'],
])('the birthday %s is written as %s', async (birthday, expectedText) => {
  expect((await exportContact({ birthday })).Birthday).toBe(expectedText);
});
