import type { Assessment } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useRecordIncident } from '../../incident/IncidentContext';

/** "July Flood · All properties · Barre", with a link to the list of the record's own incident. */
export function Breadcrumb({
  record,
}: {
  record: Pick<Assessment, 'incidentId' | 'municipalityId'>;
}): ReactNode {
  const getPageUrl = usePageUrl();
  return (
    <>
      {useRecordIncident(record)?.name} ·{' '}
      <TextLink to={getPageUrl('/properties', { incidentId: record.incidentId })} td="underline">
        All properties
      </TextLink>{' '}
      · {useMunicipalityName(record.municipalityId)}
    </>
  );
}
