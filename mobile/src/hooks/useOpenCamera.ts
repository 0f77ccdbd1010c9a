import { useNavigation } from '@react-navigation/native';
import { useToast } from '../components/ui';
import { getErrorMessage } from '../store/appError';

/** `ensureDraft` saves the record first, so that a photo belongs to it from the moment of capture. */
export function useOpenCamera(assessmentId: string, ensureDraft: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const showToast = useToast();
  return () => {
    ensureDraft().then(
      () => navigation.navigate('Camera', { assessmentId }),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  };
}
