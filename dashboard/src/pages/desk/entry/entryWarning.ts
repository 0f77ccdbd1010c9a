import {
  classifyMatches,
  createMatchProfile,
  findFormMatches,
  getPropertyId,
  type Assessment,
  type AssessmentFields,
  type ClassifiedMatches,
  type FormMatch,
  type SiteLookup,
} from '@aftermark/domain';

export type EntryWarning = ClassifiedMatches<Assessment>;

/** The matches of `fields` among `records` that the author has not answered. */
export function findEntryWarning(
  fields: AssessmentFields,
  { records, linkedPointId }: SiteLookup,
  original: Assessment | undefined,
): EntryWarning {
  const subject = { ...fields, id: '', linkedPointId };
  const matches = findFormMatches(createMatchProfile(subject), records.map(createMatchProfile));
  const isConfirmedSame = matches.some(
    match => match.canBeSameProperty && match.record.id === fields.confirmedSameId,
  );
  return classifyMatches(subject, isConfirmedSame ? [] : matches, original);
}

/** The first of `matches` for each property. */
export function selectPropertyMatches(matches: FormMatch<Assessment>[]): FormMatch<Assessment>[] {
  const propertyIds = matches.map(match => getPropertyId(match.record));
  return matches.filter((_match, index) => propertyIds.indexOf(propertyIds[index]!) === index);
}
