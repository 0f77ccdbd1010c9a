const ABBREVIATIONS: Record<string, string> = {
  saint: 'st',
  sainte: 'ste',
  mount: 'mt',
  fort: 'ft',
  township: 'twp',
};
const ABBREVIATED_WORD = new RegExp(`\\b(${Object.keys(ABBREVIATIONS).join('|')})\\b`, 'g');
const COUNTY_SUFFIX =
  / (county|co|parish|city and borough|borough|census area|municipio|municipality|planning region)$/;

/** The form in which names are compared: no letter case, accents or punctuation; "Saint" is "st". */
export function toPlaceKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[\p{P}\s]+/gu, ' ')
    .replace(ABBREVIATED_WORD, word => ABBREVIATIONS[word]!)
    .trim();
}

/** Like `toPlaceKey`, and "Washington County" equals "Washington". */
export function toCountyKey(name: string): string {
  return toPlaceKey(name).replace(COUNTY_SUFFIX, '');
}

/** Puts a key in the Census's word order: "city of barre" becomes "barre city". */
export function moveTypeToEnd(key: string): string {
  return key.replace(/^(city|town|village|borough|twp) of (.+)/, '$2 $1');
}
