import type { GroupRecord } from '../types/contactRecords';
import { parseTimestamp, readCategories, readMailboxes } from './values';
import type { XmlElement } from './xml/xmlElement';

export function parseGroup(group: XmlElement): GroupRecord {
  return {
    kind: 'group',
    displayName: group.getChildText('OPFGroupCopyDisplayName').trim() || 'Unnamed group',
    members: readMailboxes(group, 'OPFGroupCopyMemberList'),
    modifiedAt: parseTimestamp(group.getChildText('OPFGroupCopyModDate')),
    categories: readCategories(group, 'OPFGroup'),
    warnings: [],
  };
}
