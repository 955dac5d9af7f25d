import type { Mailbox } from '../../types/recordParts';
import { getMailboxLabel, isInternetAddress } from '../../utils/mailbox';

/** Returns the address, or '' when it is the label already or an X.500 path. */
export function getAddressCaption(person: Mailbox): string {
  const { address } = person;
  return address !== getMailboxLabel(person) && isInternetAddress(address) ? address : '';
}
