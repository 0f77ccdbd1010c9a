import type { AssessmentFields } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useToast } from '../components/ui';
import { getErrorMessage } from '../store/appError';

/**
 * Saves a form that has a draft. An untouched form resolves to its fields instead, so that the
 * record is created only together with its first photo.
 */
export type PrepareDraft = () => Promise<AssessmentFields | undefined>;

/** `prepareDraft` is absent outside a form. */
export function useOpenCamera(
  assessmentId: string,
  prepareDraft?: PrepareDraft,
  isSingleShot = false,
): () => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return () => {
    const target = { assessmentId, isSingleShot, isOutsideForm: !prepareDraft };
    Promise.resolve(prepareDraft?.()).then(
      newDraftFields => navigation.navigate('Camera', { ...target, newDraftFields }),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  };
}
