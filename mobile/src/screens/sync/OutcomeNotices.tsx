import { COVERAGE_STATUS_LABELS, formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { AppText, Column, ExpandableList, Notice } from '../../components/ui';
import {
  useDismissRefusedOutcomesMutation,
  useListRefusedOutcomesQuery,
} from '../../store/streetEndpoints';

interface OutcomeNoticesProps {
  unsentCount: number;
  omittedIncidentIds: readonly string[];
}

/** The addresses marked "No damage" or "Inaccessible" that the server does not have. */
export function OutcomeNotices({
  unsentCount,
  omittedIncidentIds,
}: OutcomeNoticesProps): ReactNode {
  const { data: allRefusals = [] } = useListRefusedOutcomesQuery();
  const [dismissRefusals] = useDismissRefusedOutcomesMutation();
  const refusals = allRefusals.filter(({ incidentId }) => !omittedIncidentIds.includes(incidentId));
  const pendingCount = unsentCount - allRefusals.length;
  return (
    <>
      {refusals.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(refusals.length, 'marked address was', 'marked addresses were')} not saved`}
          message="The rest of your work is not affected. If Streets lists the address again, mark it again."
          action={{
            label: 'Dismiss',
            onPress: () => dismissRefusals(refusals.map(({ id }) => id)),
          }}
        >
          <ExpandableList initialCount={5} noun="row">
            {refusals.map(({ id, address, outcome, message }) => (
              <Column key={id}>
                <AppText variant="bodyStrong">
                  {address}: {COVERAGE_STATUS_LABELS[outcome].toLowerCase()}
                </AppText>
                <AppText variant="caption">{message}</AppText>
              </Column>
            ))}
          </ExpandableList>
        </Notice>
      )}
      {pendingCount > 0 && (
        <Notice
          icon="walk-outline"
          message={`${formatCount(pendingCount, 'change from Streets is', 'changes from Streets are')} saved on this phone and waiting to sync.`}
        />
      )}
    </>
  );
}
