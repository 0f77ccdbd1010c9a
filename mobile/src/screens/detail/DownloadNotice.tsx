import type { ReactNode } from 'react';
import { Notice, SkeletonCards } from '../../components/ui';
import type { WholeAssessmentQuery } from '../../hooks/useWholeAssessment';
import { getErrorMessage, isAppError } from '../../store/appError';

/** Says why a reviewer or admin sees only the summary, or an earlier version, of a record. */
export function DownloadNotice({ query }: { query: WholeAssessmentQuery }): ReactNode {
  const { assessment, isOutdated, isLoading, error, refetch } = query;
  if (isLoading) return <SkeletonCards />;
  if (!error || (assessment && !isOutdated)) return null;
  const isOffline = isAppError(error) && error.code === 'offline';
  return (
    <Notice
      tone={isOffline ? 'neutral' : 'error'}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOutdated ? 'An earlier version' : 'Summary only'}
      message={
        isOffline
          ? `The ${isOutdated ? 'latest version' : 'rest'} of this assessment loads when you have a connection.`
          : getErrorMessage(error)
      }
      action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
    />
  );
}
