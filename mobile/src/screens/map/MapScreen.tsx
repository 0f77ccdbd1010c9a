import { getBoundsAround, type Incident } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { QueryFallback } from '../../components/QueryFallback';
import { EmptyState, Screen } from '../../components/ui';
import { useSession } from '../../store/hooks';
import { useGetMapExtentQuery, useGetMapFocusQuery } from '../../store/mapEndpoints';
import { useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import { AddressSheets } from '../streets/sheets/AddressSheets';
import { useAddressActions } from '../streets/useAddressActions';
import { AssessmentMap } from './AssessmentMap';

const MUNICIPALITY_RADIUS_M = 1_500;

function IncidentMap({ incident }: { incident: Incident }): ReactNode {
  const incidentId = incident.id;
  const actions = useAddressActions(incident);
  const { role } = useSession().user;
  const [includesTeam, setIncludesTeam] = useState(role !== 'assessor');
  const scope = { incidentId, includesTeam };
  const extentQuery = useGetMapExtentQuery(scope);
  const focusQuery = useGetMapFocusQuery(incidentId);
  const municipalitiesQuery = useListMunicipalitiesQuery();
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
        actions={actions}
        scope={scope}
        extent={extent}
        focus={focusQuery.data}
        isEmpty={isEmpty}
        onTeamChange={role === 'reviewer' ? undefined : setIncludesTeam}
      />
      <AddressSheets actions={actions} />
    </Screen>
  );
}

export function MapScreen(): ReactNode {
  return (
    <ActiveIncidentGate title="Map">
      {incident => <IncidentMap incident={incident} />}
    </ActiveIncidentGate>
  );
}
