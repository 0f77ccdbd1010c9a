import { getBoundsAround } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { QueryFallback } from '../../components/QueryFallback';
import { EmptyState, Screen } from '../../components/ui';
import { useSession } from '../../store/hooks';
import { useMapExtentQuery, useMapFocusQuery } from '../../store/mapEndpoints';
import { useMunicipalitiesQuery } from '../../store/referenceEndpoints';
import { AssessmentMap } from './AssessmentMap';

const MUNICIPALITY_RADIUS_M = 1_500;

function IncidentMap({ incidentId }: { incidentId: string }): ReactNode {
  const { role } = useSession().user;
  const [includesTeam, setIncludesTeam] = useState(role !== 'assessor');
  const scope = { incidentId, includesTeam };
  const extentQuery = useMapExtentQuery(scope);
  const focusQuery = useMapFocusQuery(incidentId);
  const municipalitiesQuery = useMunicipalitiesQuery();
  const isLoading = [extentQuery, focusQuery, municipalitiesQuery].some(query => query.isLoading);
  const municipality = municipalitiesQuery.data?.[0];
  const extent =
    extentQuery.data ?? (municipality && getBoundsAround(municipality, MUNICIPALITY_RADIUS_M));

  if (isLoading || extentQuery.data === undefined || !extent) {
    return (
      <Screen>
        <QueryFallback query={{ ...extentQuery, isLoading }}>
          <EmptyState
            icon="map-outline"
            title="Nothing to map yet"
            message="Each assessment appears here once it has a position."
          />
        </QueryFallback>
      </Screen>
    );
  }
  const isEmpty = extentQuery.data === null;
  // The key makes the camera fit the first records that appear.
  return (
    <Screen layout="fill">
      <AssessmentMap
        key={String(isEmpty)}
        scope={scope}
        extent={extent}
        focus={focusQuery.data}
        isEmpty={isEmpty}
        onTeamChange={role === 'reviewer' ? undefined : setIncludesTeam}
      />
    </Screen>
  );
}

export function MapScreen(): ReactNode {
  return (
    <ActiveIncidentGate title="Map">
      {incident => <IncidentMap incidentId={incident.id} />}
    </ActiveIncidentGate>
  );
}
