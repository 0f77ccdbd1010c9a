/** Keeps a short value such as "5 m" or "10:42 AM" on one line. */
export function insertNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
