import { AUTHOR_ROLES, type TeamAssessment } from '@aftermark/domain';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui';
import { useIncident } from '../../hooks/useReferenceData';
import { useLicenseState, useSession } from '../../store/hooks';

/** False when a form's warning opened the record, because that form is already the new visit. */
export function useCanAddVisit(visit: Pick<TeamAssessment, 'incidentId'>): boolean {
  const { role } = useSession().user;
  const licenseState = useLicenseState();
  const incident = useIncident(visit.incidentId);
  const hasOpenForm = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'AssessmentForm'),
  );
  return (
    !hasOpenForm &&
    AUTHOR_ROLES.includes(role) &&
    licenseState !== 'expired' &&
    incident?.open === true
  );
}

export function AddVisitButton({ assessmentId }: { assessmentId: string }): ReactNode {
  const navigation = useNavigation();
  const template = { assessmentId, kind: 'another_visit' } as const;
  return (
    <Button
      label="Add a visit"
      icon="add-circle"
      onPress={() => navigation.navigate('AssessmentForm', { template })}
    />
  );
}

export function AnotherUnitButton({
  record,
}: {
  record: Pick<TeamAssessment, 'id' | 'incidentId'>;
}): ReactNode {
  const navigation = useNavigation();
  const template = { assessmentId: record.id, kind: 'another_unit' } as const;
  return (
    useCanAddVisit(record) && (
      <Button
        label="Another unit here"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('AssessmentForm', { template })}
      />
    )
  );
}
