import { formatInteger, OVERSIGHT_ROLES } from '@aftermark/domain';
import { useIsOnline, useSession } from '../store/hooks';
import {
  useCountOwnUnfinishedQuery,
  useListUnfinishedIncidentsQuery,
} from '../store/incidentEndpoints';

export type WorkKind = 'finish' | 'review';

/** Returns a function that gives an incident's "3 to finish" or "306 to review", or `null` for none. */
export function useUnfinishedWork(kind: WorkKind): (incidentId: string) => string | null {
  const canReview = OVERSIGHT_ROLES.includes(useSession().user.role);
  const isOnline = useIsOnline();
  const { data: ownCounts } = useCountOwnUnfinishedQuery(undefined, { skip: kind !== 'finish' });
  // The server counts, because the phone has not downloaded every incident.
  const { data: serverCounts } = useListUnfinishedIncidentsQuery(undefined, {
    skip: kind !== 'review' || !canReview || !isOnline,
    refetchOnMountOrArgChange: true,
  });
  return incidentId => {
    const count =
      kind === 'finish'
        ? ownCounts?.[incidentId]
        : serverCounts?.find(counts => counts.incidentId === incidentId)?.submittedCount;
    return count ? `${formatInteger(count)} to ${kind}` : null;
  };
}
