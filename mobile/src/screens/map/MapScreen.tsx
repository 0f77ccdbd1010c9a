import { getBoundsAround } from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { EmptyState, ErrorState, Screen, Skeleton } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useSession } from '../../store/hooks';
import { useMapExtentQuery } from '../../store/mapEndpoints';
import { useMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { TabScreenProps } from '../../types/navigation';
import { AssessmentMap } from './AssessmentMap';

const MUNICIPALITY_RADIUS_M = 1_500;

export function MapScreen({ navigation }: TabScreenProps<'Map'>): ReactNode {
  const isReviewer = useSession().user.role === 'reviewer';
  const [isTeamShown, setIsTeamShown] = useState(false);
  const { incident, ...incidents } = useActiveIncident();
  const municipalities = useMunicipalitiesQuery();
  const scope = incident && { incidentId: incident.id, includesTeam: isReviewer || isTeamShown };
  const extent = useMapExtentQuery(scope ?? skipToken);
  const queries = [incidents, municipalities, extent];

  const firstMunicipality = municipalities.data?.[0];
  const initialExtent =
    extent.data?.bounds ??
    (firstMunicipality && getBoundsAround(firstMunicipality, MUNICIPALITY_RADIUS_M));
  const isExtentLoaded = scope !== null && extent.data?.incidentId === scope.incidentId;
  if (isExtentLoaded && initialExtent) {
    const isEmpty = !extent.data?.bounds;
    // A new key fits the camera again: for another incident, and for the first records.
    return (
      <Screen layout="fill">
        <AssessmentMap
          key={`${scope.incidentId} ${isEmpty}`}
          scope={scope}
          extent={initialExtent}
          isEmpty={isEmpty}
          onTeamChange={isReviewer ? undefined : setIsTeamShown}
        />
      </Screen>
    );
  }

  function renderState(): ReactNode {
    const failedQuery = queries.find(query => query.error);
    if (failedQuery) return <ErrorState onRetry={failedQuery.refetch} />;
    if (queries.some(query => query.isLoading) || (scope && !isExtentLoaded))
      return <Skeleton cardCount={3} />;
    return incident ? (
      <EmptyState
        icon="map-outline"
        title="Nothing to map yet"
        message="Each assessment appears here once it has a position."
      />
    ) : (
      <EmptyState
        icon="map-outline"
        title="No active incident"
        message="The map shows the assessments of the active incident."
        action={{
          label: 'Choose an incident',
          onPress: () => navigation.navigate('IncidentPicker'),
        }}
      />
    );
  }
  return <Screen>{renderState()}</Screen>;
}
