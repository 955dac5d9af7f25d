import type { ByteCodecs } from '../../types/byteCodecs';
import type { AttachmentReader } from '../../types/exporter';
import type { RecordAttachment } from '../../types/recordParts';
import type { Task } from '../../types/task';
import { detectImageType } from '../../utils/imageType';
import { decodeAsciiEscapes } from '../../utils/text';

/**
 * The most base64 that one body embeds, counting each repeat of an image. An image past the limit
 * is listed as an attachment instead.
 */
export const MAX_EMBEDDED_LENGTH = 24_000_000;

/** iOS shows these and most browsers do not, so they also stay in the list of attachments. */
const APPLE_ONLY_IMAGE_URL = /^data:image\/(?:tiff|heic);/;

/** What rendering needs to read attachments without blocking the UI. */
export interface RenderContext {
  readAttachment: AttachmentReader;
  codecs: ByteCodecs;
  task: Task;
}

interface InlineImages {
  /** Returns the `data:` URL for the part of a `cid:` URL after the colon, or null. */
  resolveContentId(contentId: string): string | null;
  /** The attachments that `resolveContentId` has returned in a form that every browser shows. */
  embeddedAttachments: Set<RecordAttachment>;
}

/** Returns null when the attachment is not a raster image or is longer than `maxLength`. */
async function readDataUrl(
  attachment: RecordAttachment,
  maxLength: number,
  { readAttachment, codecs, task }: RenderContext,
): Promise<string | null> {
  let dataUrl = '';
  for (const chunk of readAttachment(attachment.content)) {
    const base64 = codecs.decodeUtf8(codecs.encodeBase64Lines(chunk, '\n'));
    if (dataUrl === '') {
      const mimeType = detectImageType(base64);
      if (!mimeType) {
        return null;
      }
      dataUrl = `data:${mimeType};base64,`;
    }
    // Browsers ignore the line breaks inside a URL.
    dataUrl += base64;
    if (dataUrl.length > maxLength) {
      return null;
    }
    await task.yieldIfDue();
  }
  return dataUrl || null;
}

export async function loadInlineImages(
  attachments: readonly RecordAttachment[],
  context: RenderContext,
): Promise<InlineImages> {
  const images = new Map<string, { attachment: RecordAttachment; dataUrl: string }>();
  let loadedLength = 0;
  for (const attachment of attachments) {
    const { contentId, isInline, content } = attachment;
    if (isInline && contentId !== null && content.type !== 'missing' && !images.has(contentId)) {
      const dataUrl = await readDataUrl(attachment, MAX_EMBEDDED_LENGTH - loadedLength, context);
      if (dataUrl) {
        images.set(contentId, { attachment, dataUrl });
        loadedLength += dataUrl.length;
      }
    }
  }

  const embeddedAttachments = new Set<RecordAttachment>();
  let embeddedLength = 0;
  function resolveContentId(contentId: string): string | null {
    // RFC 2392: a `cid:` URL can percent-encode the ID.
    const image = images.get(contentId) ?? images.get(decodeAsciiEscapes(contentId));
    if (!image || embeddedLength + image.dataUrl.length > MAX_EMBEDDED_LENGTH) {
      return null;
    }
    embeddedLength += image.dataUrl.length;
    if (!APPLE_ONLY_IMAGE_URL.test(image.dataUrl)) {
      embeddedAttachments.add(image.attachment);
    }
    return image.dataUrl;
  }
  return { resolveContentId, embeddedAttachments };
}
