// The rows of a property's page. Related fields share a row, and any other field with a value gets
// its own, so a field that is added to the field table needs no change here.
import type { DisplayableFields } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames } from '../assessments/fieldTable';
import { computeLossTerms } from '../assessments/loss';
import { formatCount, formatMoney, joinDetails } from '../presentation/format';
import { describeOccupancy } from '../presentation/labels';
import type { Property } from '../properties/propertySchemas';
import { formatFieldValue } from './fieldDisplay';
import type { VisibleFieldName } from './formSections';
import { summarizeField } from './sectionSummaries';
import { formatVisitNumbers, numberVisits } from './visitDisplay';

export interface PropertyFact {
  /** The row's main field. The row `contactName` stands for all of `Property.contacts`. */
  name: VisibleFieldName;
  label: string;
  value: string | null;
  note: string | null;
  /** "Visits 2, 3". */
  source: string | null;
}

interface FactRow {
  label: string;
  /** The fields that the row shows, its main field first. */
  names: [VisibleFieldName, ...VisibleFieldName[]];
  parts: (string | false | null | undefined)[];
  note?: string | null;
  /** Shows the row also when it has no value. */
  isRequired?: true;
}

/** The page's heading shows these. */
const ADDRESS_NAMES: VisibleFieldName[] = ['street', 'unit', 'municipalityId'];

function describeStructure(record: DisplayableFields): FactRow {
  const { dwellingUnitCount, primaryResidence, ownerOccupied } = record;
  return {
    label: 'Structure',
    names: [
      'structureType',
      'dwellingType',
      'dwellingUnitCount',
      'primaryResidence',
      'ownerOccupied',
    ],
    parts: [
      formatFieldValue('structureType', record),
      formatFieldValue('dwellingType', record),
      dwellingUnitCount !== null && dwellingUnitCount > 1 && formatCount(dwellingUnitCount, 'unit'),
      primaryResidence !== null &&
        (primaryResidence ? 'Primary residence' : 'Not a primary residence'),
      ownerOccupied !== null && describeOccupancy(ownerOccupied),
    ],
  };
}

function describeLoss(record: DisplayableFields): FactRow {
  const { estimatedLoss, lossSource, damagePercent } = record;
  const terms = lossSource === 'computed' ? computeLossTerms(record) : null;
  const valueNames: VisibleFieldName[] = [];
  if (terms && terms.structureLoss !== null) valueNames.push('structureValue');
  if (terms && terms.contentsLoss !== null) valueNames.push('contentsValue');
  const values = valueNames.map(name => summarizeField(name, record));
  return {
    label: 'Estimated loss',
    names: terms ? ['estimatedLoss', 'damagePercent', ...valueNames] : ['estimatedLoss'],
    parts: [estimatedLoss !== null && formatMoney(estimatedLoss)],
    note: terms && `${damagePercent}% of ${values.join(' and ')}`,
    isRequired: true,
  };
}

function describeList(
  label: string,
  names: [list: VisibleFieldName, note: VisibleFieldName, ...VisibleFieldName[]],
  record: DisplayableFields,
): FactRow {
  const note = formatFieldValue(names[1], record);
  return { label, names, parts: [formatFieldValue(names[0], record)], note: note && `“${note}”` };
}

function listRows(record: DisplayableFields): FactRow[] {
  const describeField = (name: VisibleFieldName): FactRow => ({
    label: ASSESSMENT_FIELDS[name].label,
    names: [name],
    parts: [formatFieldValue(name, record)],
  });
  const summarizeFields = (label: string, names: FactRow['names']): FactRow => ({
    label,
    names,
    parts: names.map(name => summarizeField(name, record)),
    isRequired: true,
  });
  const leadingRows = [
    describeStructure(record),
    { ...describeField('designation'), label: 'Designation' },
    describeLoss(record),
  ];
  const trailingRows = [
    describeList('Hazards', ['environmentalIssues', 'environmentalNote'], record),
    summarizeFields('Insurance', ['insured', 'floodInsured', 'carrier', 'policyNumber']),
    summarizeFields(
      'Contacts',
      listFieldNames(field => field.merge === 'contact') as FactRow['names'],
    ),
    describeList(
      'Special needs',
      ['specialNeedsCategories', 'specialNeedsNote', 'specialNeeds'],
      record,
    ),
    ...(['damageDescription', 'postalCode', 'lat'] as const).map(describeField),
  ];
  const shownNames = [
    ...ADDRESS_NAMES,
    ...[...leadingRows, ...trailingRows].flatMap(row => row.names),
  ];
  const otherRows = listFieldNames<VisibleFieldName>(field => field.section !== null)
    .filter(name => !shownNames.includes(name) && record[name] !== 'unknown')
    .map(describeField);
  return [...leadingRows, ...otherRows, ...trailingRows];
}

/** What the totals and exports use of `property`, with the visits that supplied each fact. */
export function listPropertyFacts(property: Property): PropertyFact[] {
  const visits = numberVisits(property.visits);
  const contactVisitIds = property.contacts.map(contact => contact.visitId);
  // In the order of the contacts, so that each number can be matched to its line.
  const contactSource = formatVisitNumbers(
    [...visits].sort(
      (left, right) => contactVisitIds.indexOf(left.id) - contactVisitIds.indexOf(right.id),
    ),
    contactVisitIds,
  );
  return listRows({ ...property, municipalityName: null }).flatMap(
    ({ label, names, parts, note = null, isRequired }) => {
      const value = joinDetails(parts) || null;
      if (value === null && note === null && !isRequired) return [];
      const sourceIds = names.flatMap(name => property.sources[name] ?? []);
      const source =
        names[0] === 'contactName' ? contactSource : formatVisitNumbers(visits, sourceIds);
      return { name: names[0], label, value, note, source };
    },
  );
}

/** The photos of all visits. With several visits, each caption names its visit. */
export function listCaptionedPhotos({ photos, visits }: Property): Property['photos'] {
  if (visits.length === 1) return photos;
  const numberedVisits = numberVisits(visits);
  return photos.map(photo => ({
    ...photo,
    caption: joinDetails([photo.caption, formatVisitNumbers(numberedVisits, [photo.visitId])]),
  }));
}
