import type { Mailbox } from '../../types/recordParts';

/** Returns the identity for `ItemQuery.people`: the address, or else the name, without case. */
export function getPersonKey({ name, address }: Mailbox): string {
  return normalizePersonKey(address || name);
}

export function normalizePersonKey(addressOrName: string): string {
  return addressOrName.replaceAll('\0', '').trim().normalize('NFC').toLowerCase();
}
