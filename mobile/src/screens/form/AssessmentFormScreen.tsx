import { useState, type ReactNode } from 'react';
import { ErrorState, Screen, AppBar, SkeletonCards } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useServices } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../store/appError';
import { useGetInitialFormQuery } from '../../store/assessmentEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import { AssessmentForm } from './AssessmentForm';

export function AssessmentFormScreen({
  route: { key: routeKey, params },
}: RootScreenProps<'AssessmentForm'>): ReactNode {
  const { ids } = useServices();
  const { incident } = useActiveIncident();
  const [request] = useState(() => ({
    assessmentId: params?.assessmentId ?? ids.createUuid(),
    activeIncidentId: incident?.id ?? null,
    template: params?.template,
    point: params?.point,
    routeKey,
  }));
  const { data: initialForm, error, refetch } = useGetInitialFormQuery(request);
  const title = params?.assessmentId ? 'Edit assessment' : 'New assessment';

  if (initialForm) return <AssessmentForm title={title} initialForm={initialForm} />;
  return (
    <Screen header={<AppBar title={title} subtitle={incident?.name} />} offlineMessage={null}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
