// A property keeps what any of its visits found, by the merge rules of the field table. The same
// visits give the same property in any order, and a single visit gives its own values.
import { EMPTY_FIELDS, type AssessmentFields } from '../assessments/assessmentFields';
import type { Assessment } from '../assessments/assessmentSchemas';
import { CONTACT_DETAIL_NAMES, CONTACT_SLOTS } from '../assessments/contacts';
import type { FieldValue, MergeRule } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames, type FieldNameWith } from '../assessments/fieldTable';
import { resolveLoss } from '../assessments/loss';
import {
  isAnswer,
  isFieldApplicable,
  listInapplicableFields,
} from '../assessments/normalizeFields';
import { getPinPosition } from '../geography/position';
import { pickProperties } from '../groupItems';
import { listRecordPhotos } from '../photos/recordPhotos';
import { findFullest, getTextKey, mergeContacts } from './mergeContacts';
import {
  PROPERTY_FIELD_NAMES,
  type Property,
  type PropertyContact,
  type PropertyFieldName,
  type PropertyFields,
} from './propertySchemas';
import {
  compareVisitPrecedence,
  isPropertyVisit,
  rankVisits,
  type PrimaryChoice,
  type VisitState,
} from './selectPrimaryVisit';

export type MergeableVisit = AssessmentFields & VisitState;

export interface MergedFields<Visit extends MergeableVisit = MergeableVisit> {
  primary: Visit;
  /** The visits that supply values, `primary` first. */
  rankedVisits: Visit[];
  fields: PropertyFields;
  contacts: PropertyContact[];
  sources: Property['sources'];
}

const EMPTY_PROPERTY_FIELDS = pickProperties(EMPTY_FIELDS, PROPERTY_FIELD_NAMES);

function setField(
  merged: MergedFields,
  name: PropertyFieldName,
  value: FieldValue,
  visitIds: string[],
): void {
  if (!isAnswer(name, value)) return;
  (merged.fields as Record<PropertyFieldName, FieldValue>)[name] = value;
  merged.sources[name] = visitIds;
}

function copyFields(
  merged: MergedFields,
  names: readonly PropertyFieldName[],
  visit?: MergeableVisit,
): void {
  if (!visit) return;
  for (const name of names) setField(merged, name, visit[name], [visit.id]);
}

/** The visits with an answer for `name`. A figure that a reviewer has rejected is none. */
function listSuppliers(
  { primary, rankedVisits }: MergedFields,
  name: PropertyFieldName,
): MergeableVisit[] {
  const { kind, merge } = ASSESSMENT_FIELDS[name];
  const isFigure = kind === 'money' || kind === 'percent';
  const isRejected = (visit: MergeableVisit): boolean =>
    (isFigure && visit.status === 'returned' && primary.status === 'approved') ||
    (merge === 'loss' &&
      (visit.designation !== primary.designation || visit.exclusionReason === 'no_damage'));
  return rankedVisits.filter(
    visit => isAnswer(name, visit[name]) && (visit === primary || !isRejected(visit)),
  );
}

function fillField(merged: MergedFields, name: PropertyFieldName): void {
  const { rankedVisits, fields } = merged;
  if (!isFieldApplicable(name, fields)) return;
  const sameName = ASSESSMENT_FIELDS[name].fillsWithSame as PropertyFieldName | undefined;
  const isInAgreement = (visit: MergeableVisit): boolean =>
    !sameName || visit[sameName] === null || visit[sameName] === fields[sameName];
  // For example, "Outbuilding" would hide the dwelling units that the primary has recorded.
  const hidesPrecedingAnswer = (visit: MergeableVisit): boolean =>
    rankedVisits
      .slice(0, rankedVisits.indexOf(visit))
      .some(precedingVisit =>
        listInapplicableFields({ ...precedingVisit, [name]: visit[name] }).some(hiddenName =>
          isAnswer(hiddenName, precedingVisit[hiddenName]),
        ),
      );
  const supplier = listSuppliers(merged, name).find(
    visit => isInAgreement(visit) && !hidesPrecedingAnswer(visit),
  );
  copyFields(merged, [name], supplier);
}

function uniteField(merged: MergedFields, name: PropertyFieldName): void {
  const suppliers = listSuppliers(merged, name);
  if (suppliers.length === 0) return;
  const { kind, options } = ASSESSMENT_FIELDS[name];
  const answers = suppliers.flatMap<FieldValue>(visit => visit[name]);
  let value: FieldValue;
  if (kind === 'boolean') {
    value = answers.includes(true);
  } else if (options) {
    value = Object.keys(options).filter(option => answers.includes(option));
  } else {
    const keys = answers.map(String).map(getTextKey);
    value = answers.filter((_note, index) => keys.indexOf(keys[index]!) === index).join('\n\n');
  }
  setField(
    merged,
    name,
    value,
    suppliers.map(visit => visit.id),
  );
}

function mergePolicy(merged: MergedFields, names: PropertyFieldName[]): void {
  const { rankedVisits } = merged;
  const visit = rankedVisits.find(candidate => names.some(name => candidate[name] !== null));
  copyFields(
    merged,
    names,
    visit && findFullest(visit, rankedVisits, names as FieldNameWith<{ merge: 'policy' }>[]),
  );
}

/** The contact fields hold the first of the property's contacts, as many as fit. */
function fillContactSlots(merged: MergedFields, names: PropertyFieldName[]): void {
  if (merged.rankedVisits.length === 1) return copyFields(merged, names, merged.primary);
  CONTACT_SLOTS.forEach((slot, index) => {
    const contact = merged.contacts[index];
    if (!contact) return;
    for (const name of CONTACT_DETAIL_NAMES)
      setField(merged, slot[name], contact[name], [contact.visitId]);
  });
}

/** Without an entered loss to take, the loss follows the merged percent and values. */
function mergeLoss(merged: MergedFields): void {
  const { fields, sources } = merged;
  copyFields(merged, ['damagePercent'], listSuppliers(merged, 'damagePercent')[0]);
  const [supplier] = listSuppliers(merged, 'estimatedLoss');
  if (supplier?.lossSource === 'entered') {
    copyFields(merged, ['estimatedLoss', 'lossSource'], supplier);
    return;
  }
  const { estimatedLoss, lossSource } = resolveLoss(fields);
  const usedNames = (['damagePercent', 'structureValue', 'contentsValue'] as const).filter(
    name => resolveLoss({ ...fields, [name]: null }).estimatedLoss !== estimatedLoss,
  );
  const visitIds = [...new Set(usedNames.flatMap(name => sources[name] ?? []))];
  setField(merged, 'estimatedLoss', estimatedLoss, visitIds);
  setField(merged, 'lossSource', lossSource, visitIds);
}

type Merger = (merged: MergedFields, names: PropertyFieldName[]) => void;

/** In order of dependency: `fill` reads the structure type, and `loss` the filled values. */
const MERGERS: Record<Exclude<MergeRule, 'none'>, Merger> = {
  primary: (merged, names) => copyFields(merged, names, merged.primary),
  position: (merged, names) =>
    copyFields(merged, names, merged.rankedVisits.find(getPinPosition) ?? merged.primary),
  fill: (merged, names) => names.forEach(name => fillField(merged, name)),
  union: (merged, names) => names.forEach(name => uniteField(merged, name)),
  policy: mergePolicy,
  contact: fillContactSlots,
  loss: mergeLoss,
};

const MERGE_STEPS = Object.entries(MERGERS).map(([rule, applyRule]) => ({
  applyRule,
  names: listFieldNames<PropertyFieldName>(({ merge }) => merge === rule),
}));

/** `mergeVisits` without the photos, for a caller that has not loaded them. */
export function mergeFields<Visit extends MergeableVisit>(
  visits: readonly Visit[],
  choice?: PrimaryChoice | null,
): MergedFields<Visit> {
  const rankedVisits = rankVisits(visits, choice);
  const merged: MergedFields<Visit> = {
    primary: rankedVisits[0],
    rankedVisits,
    fields: { ...EMPTY_PROPERTY_FIELDS },
    contacts: mergeContacts(rankedVisits),
    sources: {},
  };
  for (const { applyRule, names } of MERGE_STEPS) applyRule(merged, names);
  return merged;
}

/** The property of the non-empty group `visits`, superseded and no-damage visits included. */
export function mergeVisits<Visit extends Assessment>(
  visits: readonly Visit[],
  choice?: PrimaryChoice | null,
): Omit<Property, 'visits'> & { visits: Visit[] } {
  const { primary, rankedVisits, fields, contacts, sources } = mergeFields(visits, choice);
  const allVisits = [...new Set([...rankedVisits, ...[...visits].sort(compareVisitPrecedence)])];
  return {
    id: primary.id,
    ...fields,
    status: primary.status,
    version: primary.version,
    assessorId: primary.assessorId,
    assessorName: primary.assessorName,
    visitedAt: primary.visitedAt,
    submittedAt: primary.submittedAt,
    receivedAt: primary.receivedAt,
    exclusionReason: primary.exclusionReason,
    isCounted: primary.status !== 'draft' && primary.exclusionReason === null,
    contacts,
    // A correction inherits the photos of its original.
    photos: allVisits
      .filter(visit => visit === primary || isPropertyVisit(visit))
      .flatMap(visit => listRecordPhotos(visit).map(photo => ({ ...photo, visitId: visit.id }))),
    visits: allVisits,
    sources,
  };
}
