import type { ReactNode } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, Screen, AppBar } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useWholeAssessment, type WholeAssessmentQuery } from '../../hooks/useWholeAssessment';
import { useGetQueueItemQuery, useLazyFindNextReviewQuery } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { AddCorrectionButton } from '../detail/AddCorrectionButton';
import { ContactCard } from '../detail/ContactCard';
import { CorrectionChanges } from '../detail/CorrectionChanges';
import { DownloadNotice } from '../detail/DownloadNotice';
import { MissingRecordState } from '../detail/MissingRecordState';
import { RecordHeading } from '../detail/RecordHeading';
import { SectionCards } from '../detail/SectionCards';
import { StatusHistory } from '../detail/StatusHistory';
import { TeamSummary } from '../detail/TeamSummary';
import { ExclusionCard } from './ExclusionCard';
import { MatchList } from './MatchList';
import { ReviewActions } from './ReviewActions';
import { PreviousReviewNotice, RecordWarnings, REVIEW_OFFLINE_MESSAGE } from './ReviewNotices';

/** The evidence for the designation comes first. */
const SECTION_IDS = [
  'damage',
  'structure',
  'values',
  'location',
  'insurance',
  'specialNeeds',
] as const;

interface ReviewedRecordProps {
  assessment: LocalAssessment;
  query: WholeAssessmentQuery;
  onNext: () => void;
}

function ReviewedRecord({ assessment, query, onNext }: ReviewedRecordProps): ReactNode {
  const skipButton = assessment.status === 'submitted' && (
    <Button label="Skip" variant="text" isCompact onPress={onNext} />
  );
  return (
    <Screen
      header={
        <AppBar title="Review" subtitle={`By ${assessment.assessorName}`} trailing={skipButton} />
      }
      footer={<ReviewActions assessment={assessment} onNext={onNext} />}
      offlineMessage={REVIEW_OFFLINE_MESSAGE}
    >
      <RecordHeading record={assessment} />
      <DownloadNotice query={query} />
      <PreviousReviewNotice assessment={assessment} />
      {assessment.supersedesId && (
        <CorrectionChanges correction={assessment} originalId={assessment.supersedesId} />
      )}
      <PhotoStrip assessmentId={assessment.id} />
      <RecordWarnings assessment={assessment} />
      {assessment.receivedAt !== null && <MatchList assessmentId={assessment.id} />}
      <SectionCards assessment={assessment} sectionIds={SECTION_IDS} />
      <ContactCard contact={assessment} />
      <StatusHistory assessment={assessment} />
      {!query.isOutdated && <AddCorrectionButton assessment={assessment} />}
      <ExclusionCard assessment={assessment} />
    </Screen>
  );
}

export function ReviewDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewDetail'>): ReactNode {
  const { assessmentId, filters } = route.params;
  const { incident } = useActiveIncident();
  const query = useWholeAssessment(assessmentId);
  const summary = useGetQueueItemQuery(assessmentId).currentData;
  const [findNextReview] = useLazyFindNextReviewQuery();
  const { assessment } = query;

  async function openNextRecord(): Promise<void> {
    const incidentId = (assessment ?? summary)?.incidentId ?? incident?.id;
    const receivedAt = (assessment ?? summary)?.receivedAt;
    const cursor = receivedAt ? { timestamp: receivedAt, id: assessmentId } : null;
    const nextId =
      incidentId && (await findNextReview({ filter: { incidentId, ...filters }, cursor })).data;
    if (!navigation.isFocused()) return;
    if (nextId) navigation.setParams({ assessmentId: nextId });
    else navigation.goBack();
  }

  if (assessment) {
    return (
      <ReviewedRecord
        key={assessmentId}
        assessment={assessment}
        query={query}
        onNext={openNextRecord}
      />
    );
  }
  return (
    <Screen header={<AppBar title="Review" />} offlineMessage={REVIEW_OFFLINE_MESSAGE}>
      {summary && (query.isLoading || query.error) ? (
        <TeamSummary summary={summary}>
          <DownloadNotice query={query} />
        </TeamSummary>
      ) : (
        <QueryFallback query={query}>
          <MissingRecordState action={{ label: 'Next assessment', onPress: openNextRecord }} />
        </QueryFallback>
      )}
    </Screen>
  );
}
