import { getOtherAssessment, type Assessment, type DuplicatePair } from '@aftermark/domain';
import { useIsOnline } from '../../store/hooks';
import { useAssessmentMatchesQuery } from '../../store/reviewEndpoints';

export interface RecordMatch extends DuplicatePair {
  other: Assessment;
}

interface Matches {
  /** `undefined` while loading, offline, or after an error. */
  matches: RecordMatch[] | undefined;
  isError: boolean;
  refetch: () => void;
}

/** The server's duplicate matches of a record. They load again when the connection returns. */
export function useMatches(assessmentId: string): Matches {
  const { currentData, isError, refetch } = useAssessmentMatchesQuery(assessmentId, {
    skip: !useIsOnline(),
  });
  const matches = currentData?.map(pair => ({
    ...pair,
    other: getOtherAssessment(pair, assessmentId),
  }));
  return { matches, isError, refetch };
}
