import type { RecordAttachment } from '../../types/recordParts';
import type { Region } from '../../types/region';
import { getContentLength } from '../../utils/attachmentContent';
import { DEVICE_REGION } from './timeText';

/** Returns "1.2 MB", with a note when the payload is damaged or absent. */
export function describeAttachmentSize(
  { content }: RecordAttachment,
  region: Region = DEVICE_REGION,
): string {
  if (content.type === 'missing') {
    return 'Not in the archive';
  }
  const isDamaged = content.type === 'range' && content.isDamaged;
  return region.formatBytes(getContentLength(content)) + (isDamaged ? ', damaged' : '');
}
