import type { ContactRecord } from '../types/contactRecords';
import type { Database } from '../types/database';

export function insertContactDetail(
  database: Database,
  itemId: number,
  contact: ContactRecord,
): void {
  database.runStatement(
    `INSERT INTO contact_details (item_id, given, family, emails, phones, company, addresses)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      itemId,
      contact.givenName,
      contact.familyName,
      JSON.stringify(contact.emails.map((email) => email.value)),
      JSON.stringify(contact.phones.map((phone) => phone.value)),
      contact.company,
      JSON.stringify(contact.addresses),
    ],
  );
}
