import { formatCount, formatEntryCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LinkCard } from '../../components/ui';
import { useAppTheme } from '../../theme';
import { useUrgentList } from './useUrgentList';

/** Opens the urgent lists. It is absent while the incident has no urgent entry. */
export function UrgentFollowUpCard({ incidentId }: { incidentId: string }): ReactNode {
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const households = useUrgentList(incidentId, 'special_needs').page?.countByStatus;
  const hazards = useUrgentList(incidentId, 'environmental_issue').page?.countByStatus;
  if (!households?.all && !hazards?.all) return null;

  const counts = [
    households?.unresolved && formatEntryCount('special_needs', households.unresolved),
    hazards?.unresolved && formatCount(hazards.unresolved, 'hazard'),
  ].filter(Boolean);
  const tone = counts.length > 0 ? 'error' : 'success';
  const showsHouseholds = households?.unresolved || (households?.all && !hazards?.unresolved);
  const list = showsHouseholds ? 'special_needs' : 'environmental_issue';
  return (
    <LinkCard
      stripeColor={tones[tone].solid}
      onPress={() => navigation.navigate('FollowUp', { incidentId, list })}

      icon="medkit"
      tone={tone}
      title="Urgent follow-up"
      description={counts.length > 0 ? `${counts.join(' and ')} not resolved` : 'All resolved'}
    />
  );
}
