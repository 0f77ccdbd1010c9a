/** Leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_NAME_BYTES = 120;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Reduces user text to one path segment that is valid on Windows, macOS and Linux. */
export function toFileName(text: string): string {
  const words = text
    .normalize()
    .replace(/(?<=\d)\/(?=\d)/g, '-')
    .replace(/[^\p{L}\p{M}\p{N},'()&#-]+/gu, ' ')
    .replaceAll(' ,', ',')
    .replace(/^[^\p{L}\p{N}]+/u, '');
  const { read } = new TextEncoder().encodeInto(words, new Uint8Array(MAX_NAME_BYTES));
  const name = words.slice(0, read).trim() || 'Unnamed';
  return WINDOWS_DEVICE_NAME.test(name) ? `${name}_` : name;
}
