import type { ReactNode } from 'react';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, Screen, AppBar } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useAssessmentQuery } from '../../store/assessmentEndpoints';
import { useLazyNextReviewQuery } from '../../store/nextReviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { ContactCard } from '../detail/ContactCard';
import { MissingRecordState } from '../detail/MissingRecordState';
import { RecordHeading } from '../detail/RecordHeading';
import { SectionCards } from '../detail/SectionCards';
import { StatusHistory } from '../detail/StatusHistory';
import { ExclusionCard } from './ExclusionCard';
import { MatchList } from './MatchList';
import { ReviewActions } from './ReviewActions';
import { PreviousReviewNotice, RecordWarnings } from './ReviewNotices';
import { REVIEW_OFFLINE_MESSAGE } from './reviewText';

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
  onNext: () => void;
}

function ReviewedRecord({ assessment, onNext }: ReviewedRecordProps): ReactNode {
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
      <PreviousReviewNotice assessment={assessment} />
      <PhotoStrip assessmentId={assessment.id} />
      <RecordWarnings assessment={assessment} />
      <MatchList assessmentId={assessment.id} />
      <SectionCards assessment={assessment} sectionIds={SECTION_IDS} />
      <ContactCard contact={assessment} />
      <StatusHistory events={assessment.statusEvents} />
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
  const query = useAssessmentQuery(assessmentId);
  const [findNextReview] = useLazyNextReviewQuery();
  const assessment = query.currentData;

  async function openNextRecord(): Promise<void> {
    const incidentId = assessment?.incidentId ?? incident?.id;
    const receivedAt = assessment?.receivedAt;
    const cursor = receivedAt ? { timestamp: receivedAt, id: assessmentId } : null;
    const nextId =
      incidentId && (await findNextReview({ filter: { incidentId, ...filters }, cursor })).data;
    if (!navigation.isFocused()) return;
    if (nextId) navigation.setParams({ assessmentId: nextId });
    else navigation.goBack();
  }

  if (assessment) {
    return <ReviewedRecord key={assessmentId} assessment={assessment} onNext={openNextRecord} />;
  }
  return (
    <Screen header={<AppBar title="Review" />} offlineMessage={REVIEW_OFFLINE_MESSAGE}>
      <QueryFallback query={{ ...query, isLoading: assessment === undefined && !query.isError }}>
        <MissingRecordState action={{ label: 'Next assessment', onPress: openNextRecord }} />
      </QueryFallback>
    </Screen>
  );
}
