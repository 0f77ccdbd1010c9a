import type { ReactNode } from 'react';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import type { TabScreenProps } from '../../types/navigation';
import { CaptureActions } from './CaptureActions';
import { OwnAssessmentList } from './OwnAssessmentList';
import { useAreaPrefetch } from './useAreaPrefetch';

export function HomeScreen({ navigation, route }: TabScreenProps<'Home'>): ReactNode {
  const submittedAssessmentId = route.params?.submittedAssessmentId;
  useAreaPrefetch();
  return (
    <ActiveIncidentGate title="Home">
      {incident => (
        // The key clears the filters and the scroll position, so that a submission is in view.
        <OwnAssessmentList key={submittedAssessmentId} incident={incident}>
          <CaptureActions
            incident={incident}
            submittedAssessmentId={submittedAssessmentId}
            onDismissSubmission={() => navigation.setParams({ submittedAssessmentId: undefined })}
          />
        </OwnAssessmentList>
      )}
    </ActiveIncidentGate>
  );
}
