import type { Incident } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useUnfinishedWork, type WorkKind } from '../../hooks/useUnfinishedWork';
import { useUpdatePreferences } from '../../store/hooks';
import { SPACING } from '../../theme';
import { LinkCard } from '../ui';

function UnfinishedWorkCard({
  kind,
  incidents,
}: {
  kind: WorkKind;
  incidents: Incident[];
}): ReactNode {
  const describeWork = useUnfinishedWork(kind);
  const updatePreferences = useUpdatePreferences();
  const incident = incidents.find(({ id }) => describeWork(id));
  if (!incident) return null;
  return (
    <LinkCard
      style={styles.card}
      onPress={() => updatePreferences({ activeIncidentId: incident.id })}
      icon="lock-closed-outline"
      tone="warning"
      title={describeWork(incident.id)!}
      description={`In ${incident.name}, which is closed`}
    />
  );
}

/** Leads to the newest closed incident that still has work for the user. */
export function ClosedIncidentCard({ kind }: { kind: WorkKind }): ReactNode {
  const { incident, closedIncidents } = useActiveIncident();
  const incidents = closedIncidents.filter(({ id }) => id !== incident?.id);
  return incidents.length > 0 && <UnfinishedWorkCard kind={kind} incidents={incidents} />;
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
