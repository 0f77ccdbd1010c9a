// Counties describe a site in free text. A proposal fills in the form, so a description that could
// mean two structure types (a church, mixed use, a numeric code) gives none.
import type { DwellingType, StructureType } from '../enumValues';
import type { AddressPoint } from './addressRoutes';

export interface StructureProposal {
  structureType: StructureType;
  /** `null` for a structure that is not residential, and for a home of unknown kind. */
  dwellingType: DwellingType | null;
  /** For lists and the form, such as "House". */
  label: string;
}

function createProposal(
  label: string,
  structureType: StructureType,
  dwellingType: DwellingType | null = null,
): StructureProposal {
  return { structureType, dwellingType, label };
}

const APARTMENTS = createProposal('Apartments', 'residential', 'multi_family');
const UNSPECIFIED_HOME = createProposal('Home', 'residential');

/** The first pattern that matches the site type, in lower case without punctuation, decides. */
const PROPOSALS_BY_PATTERN: [RegExp, StructureProposal | null][] = [
  [/\b(vacant|abandoned|mixed|non ?res\w*|undeveloped|unimproved|land|home park|with|w)\b/, null],
  [/\bres.*\bcomm|\bcomm.*\bres(idential|idence)?\b|\bprivate\b/, null],
  [
    /\b(mobile|manufactured|mfg) ?(home|hous)|^(mobile|manufactured|trailer|mh)$/,
    createProposal('Mobile home', 'residential', 'manufactured'),
  ],
  [/\bcondo/, createProposal('Condo', 'residential', 'multi_family')],
  [
    /\b(multi(ple)?|two|three|four|[2-4]) ?(fam|unit)|\b(du|tri|four|quad)plex|\bapartment|^(apts?|mfr?)$/,
    APARTMENTS,
  ],
  [
    /\b(single|one|1) ?fam|\b(town|row) ?(house|home)|^(house|sf[dr]?)$/,
    createProposal('House', 'residential', 'single_family'),
  ],
  [
    /^(camp|cabin|cottage|seasonal (home|dwelling))$/,
    createProposal('Seasonal home', 'residential', 'single_family'),
  ],
  [
    /^(residential )?(accessory (building|structure)|outbuilding|shed|detached garage)$/,
    createProposal('Outbuilding', 'residential', 'outbuilding'),
  ],
  [/\b(residential|residence|dwelling)\b|^res$/, UNSPECIFIED_HOME],
  [/\b(solar|wind) farm/, null],
  [
    /\b(farm|agricultur\w+|barn|greenhouse|orchard|ranch|maple production)\b/,
    createProposal('Farm', 'agricultural'),
  ],
  [
    /\b(government|municipal|school|library|court ?house|capitol|post office|police|law service|highway garage|fire (service|station|house)|(city|town|village) (hall|office))\b/,
    createProposal('Public building', 'public_infrastructure'),
  ],
  [
    /\b(infrastructure|(pump|transfer) station|(waste)?water (treatment|storage))\b/,
    createProposal('Public works', 'public_infrastructure'),
  ],
  [
    /\b(commercial|business|industrial|manufacturing|retail|office|restaurant|lodging|[hm]otel|warehouse|store|grocery|pharmacy|bank|(fuel|gas) station)\b/,
    createProposal('Business', 'business'),
  ],
];

/** The structure that the county's site type and unit count describe; `null` when they are unclear. */
export function proposeStructure({
  siteType,
  unitCount,
}: Pick<AddressPoint, 'siteType' | 'unitCount'>): StructureProposal | null {
  if (!siteType) return null;
  const text = siteType
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const proposal = PROPOSALS_BY_PATTERN.find(([pattern]) => pattern.test(text))?.[1] ?? null;
  // A count of 1 is no evidence: Vermont has it on most apartment buildings and on pump stations.
  if ((unitCount ?? 1) === 1) return proposal;
  if (proposal === UNSPECIFIED_HOME) return APARTMENTS;
  return proposal?.dwellingType === 'single_family' ? UNSPECIFIED_HOME : proposal;
}
