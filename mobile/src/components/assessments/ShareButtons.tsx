import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import { getErrorMessage } from '../../store/appError';
import {
  useShareAssessmentListMutation,
  useSharePropertySheetMutation,
} from '../../store/assessmentEndpoints';
import { SIZES, useAppTheme } from '../../theme';
import type { ListShareRequest } from '../../usecases/shareAssessmentList';
import { IconButton, useToast } from '../ui';

const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';

interface ShareButtonProps {
  label: string;
  variant?: 'outlined';
  isLoading: boolean;
  onShare: () => Promise<{ error?: unknown }>;
}

function ShareButton({ isLoading, onShare, ...buttonProps }: ShareButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const showToast = useToast();

  async function shareFile(): Promise<void> {
    const { error } = await onShare();
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return isLoading ? (
    <ActivityIndicator
      aria-label="Preparing the file"
      color={colors.accent}
      style={styles.spinner}
    />
  ) : (
    <IconButton {...buttonProps} icon={SHARE_ICON} onPress={shareFile} />
  );
}

export function ShareSheetButton({ assessmentId }: { assessmentId: string }): ReactNode {
  const [shareSheet, { isLoading }] = useSharePropertySheetMutation();
  return (
    <ShareButton
      label="Share property sheet"
      isLoading={isLoading}
      onShare={() => shareSheet(assessmentId)}
    />
  );
}

export function ShareListButton(request: ListShareRequest): ReactNode {
  const [shareList, { isLoading }] = useShareAssessmentListMutation();
  return (
    <ShareButton
      label="Share list as CSV"
      variant="outlined"
      isLoading={isLoading}
      onShare={() => shareList(request)}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: SIZES.touchTarget, height: SIZES.touchTarget },
});
