/** Each pattern is the format's signature as it reads in base64. */
const IMAGE_SIGNATURES: [pattern: RegExp, mimeType: string][] = [
  [/^\/9j\//, 'image/jpeg'],
  [/^iVBORw0KGg/, 'image/png'],
  [/^R0lGOD/, 'image/gif'],
  [/^(TU0AK|SUkqA)/, 'image/tiff'],
  [/^Qk/, 'image/bmp'],
  [/^UklGR/, 'image/webp'],
  [/^.{6}Z0eXBoZW/, 'image/heic'],
];

/** Returns the MIME type of a raster image from its first bytes, or null for other content. */
export function detectImageType(base64: string): string | null {
  return IMAGE_SIGNATURES.find(([pattern]) => pattern.test(base64))?.[1] ?? null;
}
