// Every match reaches the author, but only one that could be the same property interrupts Submit.
// On a dense street a quarter of the records have a neighbor, and a prompt for each would be ignored.
import type { Assessment } from '../assessments/assessmentSchemas';
import { findMatches, type RecordMatch } from '../duplicates/findMatches';
import {
  createMatchProfile,
  hasSameMunicipality,
  hasSameStreetKey,
  type MatchProfile,
  type MatchRecord,
} from '../duplicates/matchProfile';
import { canBeSameProperty, hasOtherCountyAddress } from '../duplicates/matchRecords';

/** A unit of a multi-unit building matches every other unit. */
export const FORM_MATCH_LIMIT = 20;

export interface FormMatch<Source extends MatchRecord> extends RecordMatch<Source> {
  /** The same unit and kind of structure. */
  canBeSameProperty: boolean;
  /** The county's list has both records' addresses, as different ones. */
  isOtherCountyAddress: boolean;
}

export interface ClassifiedMatches<Source extends MatchRecord> {
  /** The matches that need an answer before the record is submitted, best first. */
  blockingMatches: FormMatch<Source>[];
  /** Other county addresses, units and kinds of structure, best first. */
  nearbyMatches: FormMatch<Source>[];
}

type GroupedRecord = MatchRecord & Pick<Assessment, 'propertyId' | 'supersededById'>;

/** A record that the server has not grouped is a property of its own. */
export function getPropertyId({ id, propertyId }: Pick<Assessment, 'id' | 'propertyId'>): string {
  return propertyId ?? id;
}

/** Best first. Each profile's record has its `linkedPointId`. */
export function findFormMatches<Source extends MatchRecord>(
  subject: MatchProfile,
  candidates: readonly MatchProfile<Source>[],
): FormMatch<Source>[] {
  return findMatches(subject, candidates).map(match => {
    const candidate = candidates.find(({ record }) => record === match.record)!;
    return {
      ...match,
      canBeSameProperty: canBeSameProperty(subject, candidate),
      isOtherCountyAddress: hasOtherCountyAddress(subject, candidate),
    };
  });
}

function isBlocking(match: FormMatch<MatchRecord>): boolean {
  return match.canBeSameProperty && (!match.isOtherCountyAddress || match.reason === 'same_photo');
}

/** Within a level, the primary visit of a property precedes its other visits. */
function getMatchRank({ level, record }: FormMatch<GroupedRecord>): number {
  return (level === 'likely' ? 0 : 2) + Number(getPropertyId(record) !== record.id);
}

function isSameStructure(left: MatchProfile, right: MatchProfile): boolean {
  return [hasSameStreetKey, hasSameMunicipality, canBeSameProperty].every(test =>
    test(left, right),
  );
}

/**
 * Classifies the matches of `form` that its author has not answered yet. A correction inherits the
 * answers and decisions of its `original`, so it is warned only about the structure that it moves to.
 */
export function classifyMatches<Source extends GroupedRecord>(
  form: MatchRecord,
  matches: readonly FormMatch<Source>[],
  original?: GroupedRecord | null,
): ClassifiedMatches<Source> {
  const isAnswered =
    original && isSameStructure(createMatchProfile(form), createMatchProfile(original));
  const ownPropertyId = original && getPropertyId(original);
  const openMatches = (isAnswered ? [] : matches)
    .filter(
      ({ record }) =>
        !record.supersededById &&
        !form.confirmedSeparateIds?.includes(record.id) &&
        getPropertyId(record) !== ownPropertyId,
    )
    .sort((left, right) => getMatchRank(left) - getMatchRank(right));
  return {
    blockingMatches: openMatches.filter(isBlocking),
    nearbyMatches: openMatches.filter(match => !isBlocking(match)),
  };
}
