import type { Disclosure } from '@aftermark/domain';

/** The handling notice in the header of each page. */
export function describeDisclosure({ personalData, specialNeeds }: Disclosure): string {
  if (specialNeeds) return 'Contains personal and special-needs data';
  return personalData
    ? 'Contains personal data'
    : 'Without contact, insurance or special-needs data';
}
