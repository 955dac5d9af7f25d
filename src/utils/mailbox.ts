import type { Mailbox } from '../types/recordParts';

const MAX_ADDRESS_LENGTH = 254;

/** The dot-atom form of an RFC 5322 addr-spec. */
const ADDRESS_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z\d-]+(\.[a-z\d-]+)*$/i;

/** False for an empty value and for X.500 and Lotus Notes forms. */
export function isInternetAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}

export function getMailboxLabel(mailbox: Mailbox): string {
  return mailbox.name || mailbox.address;
}

/** Returns `Name <address>` for display, or the one part that exists. */
export function formatMailbox(mailbox: Mailbox): string {
  const { name, address } = mailbox;
  return name && address && name !== address ? `${name} <${address}>` : getMailboxLabel(mailbox);
}
