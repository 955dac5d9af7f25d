import { buildStableUid } from '../../calendar/stableUid';
import type { GroupRecord } from '../../types/contactRecords';
import type { Mailbox } from '../../types/recordParts';
import { formatMailbox, getMailboxLabel, isInternetAddress } from '../../utils/mailbox';
import { buildTextProperty } from '../contentLines';
import { formatCard } from './card';

function formatMemberCard(member: Mailbox, uid: string, groupName: string): string {
  const addressProperty = isInternetAddress(member.address) ? 'EMAIL;TYPE=INTERNET' : 'NOTE';
  return formatCard({
    uid,
    displayName: getMailboxLabel(member),
    nameParts: ['', member.name, '', '', ''],
    categories: [groupName],
    modifiedAt: null,
    properties: buildTextProperty(addressProperty, member.address),
  });
}

/**
 * vCard 3.0 has no group, and Outlook does not link members to contacts. Each member gets a card
 * with the group as its category, and the last card is the group in the form that iCloud uses.
 */
export function formatGroupCards(group: GroupRecord, ordinal: number): string {
  const { displayName, members } = group;
  const memberUids = members.map((member, index) =>
    buildStableUid(ordinal, displayName, index, member.address),
  );
  const memberCards = members.map((member, index) =>
    formatMemberCard(member, memberUids[index]!, displayName),
  );
  const groupCard = formatCard({
    uid: buildStableUid(ordinal, displayName, group.modifiedAt),
    displayName,
    nameParts: [displayName, '', '', '', ''],
    categories: group.categories,
    modifiedAt: group.modifiedAt,
    properties: [
      'X-ADDRESSBOOKSERVER-KIND:group',
      ...memberUids.map((uid) => `X-ADDRESSBOOKSERVER-MEMBER:urn:uuid:${uid}`),
      ...buildTextProperty('NOTE', members.map(formatMailbox).join('\n')),
    ],
  });
  return memberCards.join('') + groupCard;
}
