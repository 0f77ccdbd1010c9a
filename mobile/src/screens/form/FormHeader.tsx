import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, IconButton, Notice, Row, AppBar } from '../../components/ui';
import { useOpenCamera } from '../../hooks/useOpenCamera';
import { useIncident } from '../../hooks/useReferenceData';
import { useIsNarrowScreen } from '../../hooks/useTextScale';
import { getErrorMessage } from '../../store/appError';
import { SPACING } from '../../theme';
import { useEditorContext } from './FormContext';

interface FormHeaderProps {
  title: string;
  isReturned: boolean;
}

function SavedIndicator({ label }: { label: string }): ReactNode {
  return useIsNarrowScreen() ? (
    <View accessible role="img" aria-label={label}>
      <Icon name="checkmark-circle" color="success" />
    </View>
  ) : (
    <Badge label={label} tone="success" icon="checkmark" />
  );
}

export function FormHeader({ title, isReturned }: FormHeaderProps): ReactNode {
  const { assessmentId, fields, autosaver, prepareDraft } = useEditorContext();
  const autosave = useSyncExternalStore(autosaver.subscribe, autosaver.getState);
  const incident = useIncident(fields.incidentId);
  const openCamera = useOpenCamera(assessmentId, prepareDraft);
  return (
    <>
      <AppBar
        title={title}
        subtitle={incident?.name}
        trailing={
          <Row aria-live="polite">
            {autosave.status === 'saved' && (
              <SavedIndicator label={isReturned ? 'Saved' : 'Draft saved'} />
            )}
            <IconButton icon="camera" label="Open camera" variant="outlined" onPress={openCamera} />
          </Row>
        }
      />
      {autosave.status === 'failed' && (
        <View style={styles.failure}>
          <Notice
            tone="error"
            icon="alert-circle"
            title="Not saved"
            message={getErrorMessage(autosave.error)}
            action={{ label: 'Retry', icon: 'refresh', onPress: autosaver.requestSave }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
