import { OVERSIGHT_ROLES } from '@aftermark/domain';
import { useGetAssessmentQuery } from '../store/assessmentEndpoints';
import { useIsOnline, useSession } from '../store/hooks';
import { useFetchAssessmentQuery, useGetQueueItemQuery } from '../store/reviewEndpoints';
import type { LocalAssessment } from '../types/assessments';

export interface WholeAssessmentQuery {
  /** `null` while the phone has no copy. */
  assessment: LocalAssessment | null;
  /** The record has changed, and the download that would replace this copy has failed. */
  isOutdated: boolean;
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
}

/**
 * The phone's copy of a record, at once. For a reviewer or admin, another user's record is also
 * downloaded: now, when its summary changes, and when the connection returns.
 */
export function useWholeAssessment(id: string): WholeAssessmentQuery {
  const canDownload = OVERSIGHT_ROLES.includes(useSession().user.role);
  const isOnline = useIsOnline();
  const localQuery = useGetAssessmentQuery(id);
  const { currentData: summary } = useGetQueueItemQuery(id, { skip: !canDownload });
  const copy = localQuery.currentData;
  const skip = summary === undefined || copy === undefined || Boolean(copy?.isOwn);
  const download = useFetchAssessmentQuery({ id, summary, isOnline }, { skip });

  const assessment = copy ?? download.currentData ?? null;
  const { currentData, isFetching, error, refetch } = skip ? localQuery : download;
  const isWaitingForSummary = canDownload && summary === undefined;
  return {
    assessment,
    isOutdated: Boolean(error && assessment && summary && summary.version > assessment.version),
    isLoading:
      !assessment && (isWaitingForSummary || (currentData === undefined && (isFetching || !error))),
    error,
    refetch,
  };
}
