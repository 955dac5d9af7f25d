import { toByteArray } from 'base64-js';

/** One opaque pixel. */
export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export const PNG_BYTES = toByteArray(PNG_BASE64);

/** An attachment that a body shows with `<img src="cid:logo@example">`. */
export const INLINE_IMAGE = {
  name: 'logo.png',
  mimeType: 'image/png',
  contentId: 'logo@example',
  content: PNG_BYTES,
};
