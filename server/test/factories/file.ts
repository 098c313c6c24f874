/** A 1 × 1 PNG. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mOUTXz+HwAEcQJmT3yWmQAAAABJRU5ErkJggg==',
  'base64',
);

export const EXECUTABLE_BYTES = Buffer.concat([Buffer.from('MZ'), Buffer.alloc(512)]);

export function buildPdfBytes(sizeBytes = 1024) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.7\n');
  return bytes;
}
