import { upsertPerson } from '../../database/peopleRepository';
import type { Database } from '../../types/database';
import type { Mailbox } from '../../types/recordParts';
import { getPersonKey } from './personKey';
import { splitIntoWords } from './tokens';

const MAX_CACHED_MAILBOX_COUNT = 10_000;

/** Creates an archive's people as their mailboxes turn up. Discard it after a rollback. */
export class PersonRegistry {
  /** Null for a mailbox with neither name nor address. */
  private readonly idsByMailbox = new Map<string, number | null>();

  constructor(
    private readonly database: Database,
    private readonly archiveId: number,
  ) {}

  /** Returns each person's ID once. */
  resolvePersonIds(mailboxes: Mailbox[]): number[] {
    const personIds = mailboxes.map((mailbox) => this.resolvePersonId(mailbox));
    return [...new Set(personIds)].filter((personId) => personId !== null);
  }

  private resolvePersonId(mailbox: Mailbox): number | null {
    // A serialized key is a copy, whereas a substring would keep its whole record in memory.
    const cacheKey = JSON.stringify([mailbox.name, mailbox.address]);
    let personId = this.idsByMailbox.get(cacheKey);
    if (personId === undefined) {
      if (this.idsByMailbox.size >= MAX_CACHED_MAILBOX_COUNT) {
        this.idsByMailbox.clear();
      }
      personId = this.writePerson(mailbox);
      this.idsByMailbox.set(cacheKey, personId);
    }
    return personId;
  }

  /** A decoded MIME header can hold NUL, which the database does not accept. */
  private writePerson(mailbox: Mailbox): number | null {
    const key = getPersonKey(mailbox);
    if (key === '') {
      return null;
    }
    const address = mailbox.address.replaceAll('\0', '');
    const name = mailbox.name === mailbox.address ? '' : mailbox.name.replaceAll('\0', '');
    const searchText = ` ${splitIntoWords(`${name} ${address}`).join(' ')}`;
    return upsertPerson(this.database, this.archiveId, { key, name, address, searchText });
  }
}
