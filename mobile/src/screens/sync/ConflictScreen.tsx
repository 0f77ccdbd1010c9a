import { formatAddress } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { FieldComparisonTable } from '../../components/assessments';
import { QueryFallback } from '../../components/QueryFallback';
import {
  ButtonRow,
  ConfirmDialog,
  EmptyState,
  Notice,
  Screen,
  AppBar,
  useToast,
} from '../../components/ui';
import { canKeepLocalVersion } from '../../rules/assessmentPermissions';
import { getErrorMessage } from '../../store/appError';
import { useGetAssessmentQuery, useResolveConflictMutation } from '../../store/assessmentEndpoints';
import { useListPhotosQuery } from '../../store/photoEndpoints';
import { useListIncidentsQuery, useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { compareVersions } from './compareVersions';
import { KeepPhotosSheet } from './KeepPhotosSheet';

const CHOICE_TEXTS = {
  local: {
    title: 'Keep this phone’s version?',
    message: 'Its values replace the ones on the server.',
    toast: 'This phone’s version was kept.',
  },
  server: {
    title: 'Keep the server’s version?',
    message: 'Your changes on this phone are discarded. Unsent photos stay, listed in Sync status.',
    toast: 'The server’s version was kept.',
  },
};

type Choice = keyof typeof CHOICE_TEXTS;

function describeReview({ isDeletionRefused, serverAssessment }: LocalAssessment): string {
  if (isDeletionRefused)
    return 'You deleted this assessment, but the server has a reviewed version, which stays and counts. If it should not count, ask a reviewer to exclude it.';
  if (serverAssessment?.supersededById)
    return 'A correction replaced this assessment before your change arrived. If it lacks what you found, assess the property again.';
  return serverAssessment?.status === 'approved'
    ? 'A reviewer approved the server’s version before your change arrived, so it stays. To change it, ask an administrator to reopen it.'
    : 'This assessment has been reviewed, so it can no longer be withdrawn. The server’s version stays.';
}

export function ConflictScreen({ navigation, route }: RootScreenProps<'Conflict'>): ReactNode {
  const { assessmentId } = route.params;
  const showToast = useToast();
  const query = useGetAssessmentQuery(assessmentId);
  const photosQuery = useListPhotosQuery(assessmentId);
  const { data: incidents = [] } = useListIncidentsQuery();
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  const [resolveConflict, { isLoading, error }] = useResolveConflictMutation();
  const [pendingChoice, setPendingChoice] = useState<Choice | null>(null);
  const local = query.data;
  const server = local?.serverAssessment;
  const header = (
    <AppBar title="Choose a version" subtitle={local ? formatAddress(local) : undefined} />
  );

  async function applyChoice(choice: Choice, omittedPhotoIds?: string[]): Promise<void> {
    const result = await resolveConflict({ id: assessmentId, choice, omittedPhotoIds });
    if (result.error) return;
    setPendingChoice(null);
    showToast(CHOICE_TEXTS[choice].toast);
    navigation.goBack();
  }

  if (!local || !server || !photosQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={server ? photosQuery : query}>
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="No conflict"
            message="There is only one version of this assessment now."
          />
        </QueryFallback>
      </Screen>
    );
  }

  const canKeepLocal = canKeepLocalVersion(local);
  const localPhotos = photosQuery.data.filter(
    ({ id, relativePath }) => relativePath !== null || server.photos.some(photo => photo.id === id),
  );
  const serverPhotos = server.photos.filter(
    ({ id }) => !localPhotos.some(photo => photo.id === id),
  );
  const isChoosingPhotos = pendingChoice === 'local' && serverPhotos.length > 0;
  return (
    <Screen
      header={header}
      footer={
        <ButtonRow
          buttons={[
            {
              label: 'Keep mine',
              variant: 'secondary',
              isDisabled: !canKeepLocal,
              onPress: () => setPendingChoice('local'),
            },
            {
              label: 'Keep server’s',
              variant: canKeepLocal ? 'secondary' : 'primary',
              onPress: () => setPendingChoice('server'),
            },
          ]}
        />
      }
    >
      {canKeepLocal && !(local.isDeletionRefused && server.reviewerId) ? (
        <Notice
          icon="git-compare-outline"
          message="This assessment changed on the server while you were changing it here. Choose the version to keep. No photo is lost either way."
        />
      ) : (
        <Notice tone="info" title="Already reviewed" message={describeReview(local)} />
      )}
      {server.status === 'returned' && server.reviewComment !== null && (
        <Notice tone="warning" title="Reviewer’s comment" message={server.reviewComment} />
      )}
      <FieldComparisonTable
        leftTitle="On this phone"
        rightTitle="On the server"
        comparisons={compareVersions({ ...local, photos: photosQuery.data }, server, [
          ...incidents,
          ...municipalities,
        ])}
      />
      {isChoosingPhotos && (
        <KeepPhotosSheet
          title={CHOICE_TEXTS.local.title}
          serverPhotos={serverPhotos}
          localPhotoCount={localPhotos.length}
          isLoading={isLoading}
          error={error}
          onConfirm={omittedPhotoIds => applyChoice('local', omittedPhotoIds)}
          onClose={() => setPendingChoice(null)}
        />
      )}
      {pendingChoice && !isChoosingPhotos && (
        <ConfirmDialog
          isOpen
          title={CHOICE_TEXTS[pendingChoice].title}
          message={CHOICE_TEXTS[pendingChoice].message}
          confirmLabel="Keep this version"
          isLoading={isLoading}
          error={error && getErrorMessage(error)}
          onConfirm={() => applyChoice(pendingChoice)}
          onClose={() => setPendingChoice(null)}
        />
      )}
    </Screen>
  );
}
