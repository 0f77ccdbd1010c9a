import type { FormSectionId } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CorrectionNotices } from '../../components/assessments';
import { Screen } from '../../components/ui';
import { SPACING } from '../../theme';
import type { InitialForm } from '../../usecases/openAssessmentForm';
import { FormActions } from './FormActions';
import { FormContext } from './FormContext';
import { FormHeader } from './FormHeader';
import { LocationSection } from './location/LocationSection';
import { ContactSection } from './sections/ContactSection';
import { DamageSection } from './sections/DamageSection';
import { InsuranceSection } from './sections/InsuranceSection';
import { PhotosFormSection } from './sections/PhotosFormSection';
import { SpecialNeedsSection } from './sections/SpecialNeedsSection';
import { StructureSection } from './sections/StructureSection';
import { ValuesSection } from './sections/ValuesSection';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useFormEditor } from './useFormEditor';
import { useSectionNavigation } from './useSectionNavigation';

interface AssessmentFormProps {
  title: string;
  initialForm: InitialForm;
  isAnotherUnit: boolean;
}

/** A reopened record resumes at its first unfinished section, or shows all the summaries. */
function getInitialSectionId({ storedAssessment, fields }: InitialForm): FormSectionId | null {
  if (!storedAssessment || fields.street === null) return 'location';
  return fields.structureType && fields.designation ? null : 'structure';
}

export function AssessmentForm({
  title,
  initialForm,
  isAnotherUnit,
}: AssessmentFormProps): ReactNode {
  const editor = useFormEditor(initialForm);
  const navigation = useSectionNavigation(getInitialSectionId(initialForm), editor.commitValues);
  const { storedAssessment } = initialForm;
  const isReturned = storedAssessment?.status === 'returned';
  return (
    <FormContext value={{ ...editor, ...navigation }}>
      <Screen
        header={<FormHeader title={title} isReturned={isReturned} />}
        scrollRef={navigation.scrollRef}
        offlineMessage={null}
      >
        <View ref={navigation.contentRef} collapsable={false} style={styles.content}>
          {storedAssessment && <CorrectionNotices assessment={storedAssessment} />}
          <LocationSection isAnotherUnit={isAnotherUnit} />
          <StructureSection />
          <DamageSection />
          <ValuesSection />
          <InsuranceSection />
          <ContactSection />
          <SpecialNeedsSection />
          <PhotosFormSection />
          <FormActions isReturned={isReturned} />
        </View>
      </Screen>
      <UnsavedChangesGuard />
    </FormContext>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
