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
  /** Such as "3 to finish". */
  workLabels?: (string | null)[];
}

export function IncidentRow({ incident, isActive, workLabels }: IncidentRowProps): ReactNode {
  const badges = [
    isActive && <Badge key="active" label="Active" tone="accent" icon="checkmark" />,
    !incident.open && <Badge key="closed" label="Closed" />,
    ...(workLabels ?? []).map(label => label && <Badge key={label} label={label} tone="warning" />),
  ].filter(Boolean);
  return (
    <ListRow
      hasChevron
      icon={HAZARD_ICONS[incident.hazardType]}
      tone={incident.open ? 'accent' : 'neutral'}
      title={incident.name}
      description={`${HAZARD_TYPE_LABELS[incident.hazardType]} · Began ${formatDate(incident.startDate)}`}
    >
      {badges.length > 0 && badges}
    </ListRow>
  );
}
