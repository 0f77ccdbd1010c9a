import { formatDate, HAZARD_TYPE_LABELS, type HazardType, type Incident } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Badge, ListRow, type IconName } from '../ui';

const HAZARD_ICONS: Record<HazardType, IconName> = {
  flood: 'water',
  wind: 'thunderstorm',
  tornado: 'funnel',
  fire: 'flame',
  earthquake: 'pulse',
  winter: 'snow',
  other: 'warning',
};

interface IncidentRowProps {
  incident: Incident;
  isActive?: boolean;
}

export function IncidentRow({ incident, isActive }: IncidentRowProps): ReactNode {
  return (
    <ListRow
      hasChevron
      icon={HAZARD_ICONS[incident.hazardType]}
      tone={incident.open ? 'accent' : 'neutral'}
      title={incident.name}
      description={`${HAZARD_TYPE_LABELS[incident.hazardType]} · Began ${formatDate(incident.startDate)}`}
    >
      {incident.open ? (
        isActive && <Badge label="Active" tone="accent" icon="checkmark" />
      ) : (
        <Badge label="Closed" />
      )}
    </ListRow>
  );
}
