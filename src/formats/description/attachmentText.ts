import type { RecordAttachment } from '../../types/recordParts';
import { getContentLength } from '../../utils/attachmentContent';
import { formatBytes } from '../../utils/format';

/** Returns "1.2 MB", with a note when the payload is damaged or absent. */
export function describeAttachmentSize({ content }: RecordAttachment): string {
  if (content.type === 'missing') {
    return 'Not in the archive';
  }
  const isDamaged = content.type === 'range' && content.isDamaged;
  return formatBytes(getContentLength(content)) + (isDamaged ? ', damaged' : '');
}
