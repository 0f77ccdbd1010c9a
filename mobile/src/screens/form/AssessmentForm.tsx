import { hasRequiredFields, type FormSectionId } from '@aftermark/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CorrectionNotices } from '../../components/assessments';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen, useToast } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import type { InitialForm } from '../../usecases/openAssessmentForm';
import { CorrectionChanges } from '../detail/CorrectionChanges';
import { FormActions } from './FormActions';
import { FormEditorContext, SectionNavigationContext, useAssessmentForm } from './FormContext';
import { FormHeader } from './FormHeader';
import { LocationSection } from './location/LocationSection';
import { ContactSection } from './sections/ContactSection';
import { DamageSection } from './sections/DamageSection';
import { InsuranceSection } from './sections/InsuranceSection';
import { PhotosFormSection } from './sections/PhotosFormSection';
import { SpecialNeedsSection } from './sections/SpecialNeedsSection';
import { StructureSection } from './sections/StructureSection';
import { ValuesSection } from './sections/ValuesSection';
import { SubmissionSheets, SubmitButton } from './SubmitControls';
import { useFormEditor } from './useFormEditor';
import { useSectionNavigation } from './useSectionNavigation';
import { useSubmission } from './useSubmission';

interface AssessmentFormProps {
  title: string;
  initialForm: InitialForm;
}

function UnsavedChangesGuard(): ReactNode {
  const { autosaver } = useAssessmentForm();
  return (
    <DiscardGuard
      hasUnsavedChanges={useSyncExternalStore(autosaver.subscribe, autosaver.hasUnsavedChanges)}
      message="Your last changes could not be saved on this phone."
    />
  );
}

/** A form that has its address starts at its first unfinished section, if it has one. */
function getInitialSectionId({ storedAssessment, state }: InitialForm): FormSectionId | null {
  const { street, structureType, designation } = state.values;
  const needsUnit = !storedAssessment && state.sources.template?.kind === 'another_unit';
  if (needsUnit || street === null) return 'location';
  return structureType && designation ? null : 'structure';
}

/** Submit ends the form until the required fields are set, and then stays in view. */
function FormLayout({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const {
    assessmentId,
    storedAssessment,
    fields,
    scrollRef,
    contentRef,
    showFirstError,
    scrollToActions,
  } = useAssessmentForm();
  const navigation = useNavigation<RootScreenProps<'AssessmentForm'>['navigation']>();
  const { params } = useRoute<RootScreenProps<'AssessmentForm'>['route']>();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const hasActiveIncident = useActiveIncident().incident !== null;
  const submission = useSubmission({
    onInvalid: showFirstError,
    onSubmitted() {
      if (!navigation.isFocused()) return;
      if (params?.returnsToCaller) {
        showToast('Assessment submitted');
        return navigation.goBack();
      }
      // Without an active incident, Home would show its picker in place of the confirmation.
      if (!hasActiveIncident) dispatch(updatePreferences({ activeIncidentId: fields.incidentId }));
      navigation.popTo('Tabs', { screen: 'Home', params: { submittedAssessmentId: assessmentId } });
    },
  });
  const isReturned = storedAssessment?.status === 'returned';
  const isComplete = hasRequiredFields(fields);
  return (
    <Screen
      header={<FormHeader title={title} isReturned={isReturned} />}
      footer={
        isComplete && <SubmitButton submission={submission} onShowNearbyRecords={scrollToActions} />
      }
      scrollRef={scrollRef}
      offlineMessage={null}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        <FormActions isReturned={isReturned} submission={submission}>
          {!isComplete && <SubmitButton submission={submission} />}
        </FormActions>
      </View>
      <SubmissionSheets submission={submission} />
    </Screen>
  );
}

export function AssessmentForm({ title, initialForm }: AssessmentFormProps): ReactNode {
  const editor = useFormEditor(initialForm);
  const navigation = useSectionNavigation(getInitialSectionId(initialForm), editor.commitValues);
  const { storedAssessment } = initialForm;
  const originalId = storedAssessment?.supersedesId;
  return (
    <FormEditorContext value={editor}>
      <SectionNavigationContext value={navigation}>
        <FormLayout title={originalId ? 'Correction' : title}>
          {storedAssessment && (
            <CorrectionNotices assessment={storedAssessment} fields={editor.fields} />
          )}
          <LocationSection />
          <StructureSection />
          <DamageSection />
          <ValuesSection />
          <InsuranceSection />
          <ContactSection />
          <SpecialNeedsSection />
          <PhotosFormSection />
          {originalId && !storedAssessment.refusal?.latestRevision && (
            <CorrectionChanges correction={editor.fields} originalId={originalId} />
          )}
        </FormLayout>
        <UnsavedChangesGuard />
      </SectionNavigationContext>
    </FormEditorContext>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
