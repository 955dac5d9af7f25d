import type { Tone } from '../../constants/colors';
import type { IconName } from '../../constants/itemKinds';

interface AttachmentStyle {
  icon: IconName;
  tone: Tone;
}

/** Each pattern is tested against the MIME type, a space and the file name. */
const ATTACHMENT_STYLES: [pattern: RegExp, style: AttachmentStyle][] = [
  [/^application\/pdf|\.pdf$/, { icon: 'document', tone: 'red' }],
  [/^image\/|\.(?:jpe?g|png|gif|heic|tiff?|bmp|webp)$/, { icon: 'image', tone: 'purple' }],
  [/^video\/|\.(?:mov|mp4|m4v|avi)$/, { icon: 'videocam', tone: 'purple' }],
  [/^audio\/|\.(?:mp3|m4a|wav)$/, { icon: 'musical-notes', tone: 'purple' }],
  [/^text\/calendar|\.ics$/, { icon: 'calendar', tone: 'amber' }],
  [/^text\/(?:x-)?vcard|\.vcf$/, { icon: 'person', tone: 'green' }],
  [/^message\/|\.(?:eml|msg)$/, { icon: 'mail', tone: 'blue' }],
  [/\.(?:xls[xm]?|csv|numbers|ods)$/, { icon: 'grid', tone: 'green' }],
  [/\.(?:pptx?|key|odp)$/, { icon: 'easel', tone: 'amber' }],
  [/^text\/|\.(?:docx?|rtf|txt|pages|odt)$/, { icon: 'document-text', tone: 'blue' }],
  [/\.(?:zip|gz|tar|rar|7z)$/, { icon: 'archive', tone: 'neutral' }],
];

/** Looks at the name too, because Outlook often stores a generic MIME type. */
export function getAttachmentStyle(mimeType: string, fileName: string): AttachmentStyle {
  const key = `${mimeType} ${fileName}`.toLowerCase();
  const [, style] = ATTACHMENT_STYLES.find(([pattern]) => pattern.test(key)) ?? [];
  return style ?? { icon: 'document-attach', tone: 'neutral' };
}
