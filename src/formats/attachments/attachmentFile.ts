import type { ExportContext } from '../../types/exporter';
import type { AttachmentContent } from '../../types/recordParts';

/** Streams `content` to a complete file at the relative path `segments`. */
export async function writeAttachmentFile(
  context: Pick<ExportContext, 'output' | 'readAttachment' | 'task'>,
  segments: readonly string[],
  content: AttachmentContent,
): Promise<void> {
  const file = context.output.openFile(segments);
  for (const chunk of context.readAttachment(content)) {
    file.writeBytes(chunk);
    await context.task.yieldIfDue();
  }
  file.commit();
}
