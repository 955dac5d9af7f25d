import type { AttachmentContent } from '../types/recordParts';

/** Returns the decoded length in bytes; 0 for a missing attachment. */
export function getContentLength(content: AttachmentContent): number {
  if (content.type === 'missing') {
    return 0;
  }
  return content.type === 'range' ? content.length : content.bytes.length;
}
