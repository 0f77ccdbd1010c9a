/** Lower case, without accents, apostrophes and separating punctuation: "O’Peña," is "opena". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[\s,#]+/g, ' ')
    .trim()
    .toLowerCase();
}
