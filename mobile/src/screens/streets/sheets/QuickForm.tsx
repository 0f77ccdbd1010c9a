// The assessment form with two of its questions. Its state, validation, duplicate check and autosave
// are the full form's, so the result is an ordinary record, and either can finish the other's draft.
import { deriveStructure, findAddressQuestion, formatAddress } from '@aftermark/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DRAFT_DELETION_PROMPT } from '../../../components/assessments';
import {
  BottomSheet,
  Button,
  ConfirmDialog,
  Notice,
  Row,
  TextField,
  useToast,
  type ButtonProps,
} from '../../../components/ui';
import { useAssessmentPhotos } from '../../../hooks/useAssessmentPhotos';
import { canMarkUndamaged } from '../../../rules/streetRules';
import { getErrorMessage } from '../../../store/appError';
import { useDeleteDraftMutation } from '../../../store/assessmentEndpoints';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { SPACING } from '../../../theme';
import type { StreetAddress } from '../../../types/streets';
import { NearbyRecordsNotice } from '../../form/duplicates/NearbyRecordsNotice';
import { useEditorContext } from '../../form/FormContext';
import { SubmissionSheets, SubmitButton } from '../../form/SubmitControls';
import { useSubmission } from '../../form/useSubmission';
import type { AddressActions, OutcomeChoice } from '../useAddressActions';
import { AddressNotices } from './AddressNotices';
import { InaccessibleSheet } from './InaccessibleSheet';
import { DesignationChoices, MunicipalitySelect, StructureChips } from './QuickFields';
import { QuickPhotoRow } from './QuickPhotoRow';
import { useUnitSubmission } from './useUnitSubmission';

export interface QuickFormProps {
  address: StreetAddress;
  actions: AddressActions;
}

const SHOWN_FIELD_NAMES = ['structureType', 'designation', 'unit', 'municipalityId'];

function describeUnits(units: string[]): string {
  if (units.length < 2) return 'Each unit gets its own record. Leave it empty for one record.';
  const labels = units.length > 4 ? [...units.slice(0, 3), `… ${units.at(-1)}`] : units;
  return `One record each for ${labels.join(', ')}`;
}

export function QuickForm({ address, actions }: QuickFormProps): ReactNode {
  const { point } = address;
  const editor = useEditorContext();
  const { assessmentId, storedAssessment, form, state, fields, autosaver, changeValues } = editor;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { errors } = useFormState({ control: form.control });
  const autosave = useSyncExternalStore(autosaver.subscribe, autosaver.getState);
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  const { photos } = useAssessmentPhotos(assessmentId);
  const [deleteDraft] = useDeleteDraftMutation();
  const [step, setStep] = useState<'form' | 'reason' | 'deletion'>('form');
  const [showsNearbyRecords, setShowsNearbyRecords] = useState(false);
  const title = formatAddress(point);
  const hasDraft = autosave.status !== 'untouched' || photos.length > 0;

  async function closeSheet(shouldDeleteDraft: boolean): Promise<void> {
    actions.setSheet(null);
    if (!shouldDeleteDraft) return;
    autosaver.stop();
    await autosaver.waitUntilIdle();
    const { error } = await deleteDraft(assessmentId);
    if (error) showToast(getErrorMessage(error), 'error');
  }

  // A draft that holds only the taps on this sheet is dropped when something else replaces it.
  const isDraftDisposable = !storedAssessment && photos.length === 0;

  async function markAddress(choice: OutcomeChoice): Promise<string | null> {
    const message = await actions.markAddresses([address], choice);
    if (!message) await closeSheet(isDraftDisposable);
    return message;
  }

  async function openFullForm(): Promise<void> {
    const isStored = hasDraft || autosaver.hasDraft();
    try {
      if (isStored) await autosaver.saveDraft();
    } catch {
      // `autosave` reports the failure, and the sheet keeps the answers.
      return;
    }
    actions.setSheet(null);
    const target = isStored ? { assessmentId } : { point };
    navigation.navigate('AssessmentForm', { ...target, returnsToCaller: true });
  }

  const submission = useSubmission({
    onInvalid(fieldErrors) {
      if (Object.keys(fieldErrors).every(name => SHOWN_FIELD_NAMES.includes(name))) return;
      showToast('Some answers in the full form need attention.', 'error');
      void openFullForm();
    },
    onSubmitted() {
      showToast(`${title} submitted`);
      actions.setSheet(null);
    },
  });
  const unitSubmission = useUnitSubmission(point, submittedIds => {
    void closeSheet(isDraftDisposable && !submittedIds.includes(assessmentId));
  });

  function validateUnitList(): boolean {
    void form.trigger(['structureType', 'designation']);
    const question = findAddressQuestion(editor.getState(), municipalities);
    if (question) form.setError('municipalityId', { message: 'Choose a municipality.' });
    return (
      !question && !unitSubmission.error && Boolean(fields.structureType && fields.designation)
    );
  }

  const { enteredNames } = state.sources;
  const isTypeChosen = enteredNames.includes('structureType');
  const canHaveUnits =
    fields.dwellingType === 'multi_family' ||
    (isTypeChosen &&
      (fields.dwellingType === 'manufactured' || fields.structureType === 'business')) ||
    (point.unitCount ?? 1) > 1 ||
    address.records.length > 0 ||
    enteredNames.includes('unit');
  const offersNoDamage = address.status !== 'no_damage' && !canMarkUndamaged(address);
  const links = [
    actions.canCapture &&
      offersNoDamage && {
        label: 'No damage',
        onPress: () => markAddress({ outcome: 'no_damage' }),
      },
    actions.canCapture && { label: 'Can’t reach it', onPress: () => setStep('reason') },
    { label: 'Open the full form', onPress: openFullForm },
    storedAssessment !== null && { label: 'Delete draft', onPress: () => setStep('deletion') },
  ].flatMap<ButtonProps>(link => link || []);
  const isInterrupted = Boolean(
    submission.addressPrompt ?? submission.duplicatePrompt ?? unitSubmission.warningSheet,
  );

  return (
    <>
      <BottomSheet
        isOpen={isFocused && step === 'form' && !isInterrupted}
        title={title}
        onClose={() => actions.setSheet(null)}
      >
        <AddressNotices address={address} actions={actions} />
        <StructureChips
          value={fields}
          note={isTypeChosen ? null : deriveStructure(state).note}
          error={errors.structureType?.message}
          onChange={changeValues}
        />
        {point.unit === null && canHaveUnits && (
          <TextField
            label="Units"
            placeholder="Like 1-24, or A-F"
            autoCapitalize="characters"
            autoCorrect={false}
            hint={describeUnits(unitSubmission.units)}
            error={unitSubmission.error ?? errors.unit?.message}
            value={unitSubmission.text}
            onChangeText={unit => changeValues({ unit })}
          />
        )}
        {point.municipalityId === null && (
          <MunicipalitySelect
            value={enteredNames.includes('municipalityId') ? fields.municipalityId : null}
            error={errors.municipalityId?.message}
            onChange={municipality =>
              editor.applyAction({ type: 'chooseMunicipality', municipality })
            }
          />
        )}
        <DesignationChoices
          structure={fields}
          value={fields.designation}
          error={errors.designation?.message}
          onChange={designation => changeValues({ designation })}
        />
        {showsNearbyRecords && (
          <NearbyRecordsNotice
            matches={submission.nearbyMatches}
            onSameProperty={submission.promptForNearbyMatches}
          />
        )}
        {autosave.status === 'failed' && (
          <Notice tone="error" title="Not saved" message={getErrorMessage(autosave.error)} />
        )}
        <QuickPhotoRow photos={photos}>
          {unitSubmission.isList ? (
            unitSubmission.renderButton(validateUnitList)
          ) : (
            <SubmitButton
              submission={submission}
              onShowNearbyRecords={
                showsNearbyRecords ? undefined : () => setShowsNearbyRecords(true)
              }
            />
          )}
        </QuickPhotoRow>
        <Row isWrapping style={styles.links}>
          {links.map(link => (
            <Button key={link.label} {...link} variant="text" style={styles.link} />
          ))}
        </Row>
      </BottomSheet>
      <SubmissionSheets submission={submission} />
      {unitSubmission.warningSheet}
      {step === 'reason' && (
        <InaccessibleSheet
          subject={title}
          onConfirm={markAddress}
          onClose={() => setStep('form')}
        />
      )}
      <ConfirmDialog
        {...DRAFT_DELETION_PROMPT}
        isOpen={step === 'deletion'}
        onConfirm={() => void closeSheet(true)}
        onClose={() => setStep('form')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  links: { gap: 0 },
  link: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
