import {
  ASSESSMENT_FIELDS,
  BLANK_OPTION,
  IMPORT_ADDRESS_TARGETS,
  IMPORT_FIELD_TARGETS,
  listExportColumns,
  proposeOption,
  SKIP_ROW_OPTION,
  type ExportRecord,
  type ImportTarget,
} from '@aftermark/domain';
import { matchHeader } from '../addresses/import/matchHeader';
import { createColumnResolver } from '../addresses/import/resolveColumns';
import type { Sheet } from './readSheet';

export type TargetIndexes = Partial<Record<ImportTarget, number>>;
export type ExportIndexes = Partial<Record<keyof ExportRecord, number>>;

const SAMPLE_ROW_COUNT = 200;

/** Other headers than a field's label, as patterns over the result of `toHeaderKey`. */
const HEADER_ALIASES: Partial<Record<ImportTarget, string>> = {
  designation:
    '(fema|damage|degreeof)?(damage|designation|level|severity)|damage(category|class|rating|extent)',
  structureType: '(structure|property|building|occupancy)(type|use|class|category)',
  damagePercent: 'percent(of)?damaged?|pctdamaged?|damagepct',
  estimatedLoss:
    '(est|estimated|total|dollar)?loss(estimate|amount)?|(est|estimated)(damages?|cost)|damage(estimate|amount|cost)|repaircost',
  structureValue: '(building|home)value',
  waterDepthInches: '(water|flood)?depth(in|inches|ft|feet)?',
  damageDescription: 'notes?|comments?|(damage)?description|descriptionofdamage',
  insured: 'insurance',
  floodInsured: 'floodinsur(ance|ed)|nfip',
  carrier: 'insurer|insurance(company|carrier)',
  contactName: '(owner|homeowner|resident|occupant|contact)(name)?|name',
  contactPhone: '(owner|contact)?(tele|cell)?phone(number)?',
  contactEmail: '(owner|contact)?email(address)?',
  occupantsDisplaced: 'displaced',
  visitedAt:
    '(visit|inspection|assessment|survey)?date|date(of(the)?)?(visit(ed)?|inspect(ed|ion)|assess(ed|ment))|visited(at|on)?',
  observerName: '(inspector|assessor|observer|surveyor)(name)?|(seen|inspected|assessed)by',
  rowId:
    '(global|structure)?id|(record|report)(id|no|number)|(case|ticket|ref|reference)(id|no|number)?',
};

/** "Damage (%)" gives "damagepercent", and "* Estimated loss ($)" gives "estimatedloss". */
function toHeaderKey(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(%\)|%/g, 'percent')
    .replace(/\([^()]*\)|[^a-z\d]/g, '');
}

const HEADER_PATTERNS = [
  ...IMPORT_FIELD_TARGETS,
  'visitedAt' as const,
  'observerName' as const,
  'rowId' as const,
].map(target => {
  const field = IMPORT_FIELD_TARGETS.find(name => name === target);
  const { label = '', header = '' } = field ? ASSESSMENT_FIELDS[field] : {};
  // Without its unit, the percent's header is a designation's.
  const names = [target, label, target === 'damagePercent' ? '' : header].map(toHeaderKey);
  const alternatives = [...names, HEADER_ALIASES[target]].filter(Boolean).join('|');
  return { target, pattern: new RegExp(`^(${alternatives})$`) };
});

const EXPORT_COLUMNS = listExportColumns({ personalData: true, specialNeeds: true });
const IDENTIFYING_EXPORT_FIELDS = ['street', 'designation', 'locationSource', 'id'] as const;

/** A header whose amounts are not the dollars of one structure. */
const SCALED_AMOUNT_HEADER = /000|thousand|million|\bk\b|parcel/i;
const UNIT_HEADER = /\b(apt|apartment|suite)\b/i;

export function countKnownHeaders(headers: readonly string[]): number {
  return headers.filter(header => {
    const key = toHeaderKey(header);
    return HEADER_PATTERNS.some(({ pattern }) => pattern.test(key)) || matchHeader(header)[0];
  }).length;
}

/** The column of each field in an export of any release; `null` for another file. */
export function findExportIndexes(headers: readonly string[]): ExportIndexes | null {
  const keys = headers.map(toHeaderKey);
  const indexes: ExportIndexes = {};
  for (const { field, header } of EXPORT_COLUMNS) {
    const index = keys.indexOf(toHeaderKey(header));
    if (index >= 0) indexes[field] = index;
  }
  return IDENTIFYING_EXPORT_FIELDS.every(field => field in indexes) ? indexes : null;
}

export function mapExportColumns(indexes: ExportIndexes): TargetIndexes {
  return {
    ...indexes,
    fullAddress: indexes.street,
    municipality: indexes.municipalityName,
    latitude: indexes.lat,
    longitude: indexes.lng,
    visitedAt: indexes.submittedAt,
    observerName: indexes.assessorName,
    rowId: indexes.id,
  };
}

/** Proposes a column for each target by its header, and for a required choice also by its values. */
export function proposeColumns({ headers, rows }: Sheet): TargetIndexes {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((_row, index) => index % step === 0);
  const addressIndexes = createColumnResolver({})(headers, sampleRows);
  const indexes: TargetIndexes = {};
  for (const target of IMPORT_ADDRESS_TARGETS) indexes[target] = addressIndexes[target];
  // A parcel has one address for all of its structures.
  if (indexes.streetName !== undefined && /parcel/i.test(headers[indexes.fullAddress ?? -1] ?? ''))
    delete indexes.fullAddress;

  function findUnusedIndex(
    isMatch: (header: string, index: number) => boolean,
  ): number | undefined {
    const usedIndexes = Object.values(indexes);
    return [...headers.keys()].find(
      index => !usedIndexes.includes(index) && isMatch(headers[index]!, index),
    );
  }

  /** The share of the column's distinct texts that name an option of `target`. */
  function getOptionShare(target: ImportTarget, index: number): number {
    const texts = new Set(sampleRows.flatMap(row => row.cells[index] || []));
    const options = [...texts]
      .map(text => proposeOption(target, text))
      .filter(option => option !== SKIP_ROW_OPTION);
    const namedCount = options.filter(option => option && option !== BLANK_OPTION).length;
    return namedCount && namedCount / options.length;
  }

  for (const { target, pattern } of HEADER_PATTERNS) {
    indexes[target] = findUnusedIndex(
      header => pattern.test(toHeaderKey(header)) && !SCALED_AMOUNT_HEADER.test(header),
    );
  }
  indexes.unit ??= findUnusedIndex(header => UNIT_HEADER.test(header));
  for (const target of ['designation', 'structureType'] as const)
    indexes[target] ??= findUnusedIndex((_header, index) => getOptionShare(target, index) >= 0.5);
  indexes.structureType ??= indexes.dwellingType;
  if (indexes.structureType !== undefined && getOptionShare('dwellingType', indexes.structureType))
    indexes.dwellingType ??= indexes.structureType;
  return indexes;
}
