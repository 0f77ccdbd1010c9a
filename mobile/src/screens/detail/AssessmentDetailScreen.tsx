import { OVERSIGHT_ROLES, type TeamAssessment } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CorrectionNotices, ShareSheetButton, SyncStateBadge } from '../../components/assessments';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, Notice, Screen, AppBar } from '../../components/ui';
import { useWholeAssessment, type WholeAssessmentQuery } from '../../hooks/useWholeAssessment';
import { useGetTeamAssessmentQuery } from '../../store/assessmentEndpoints';
import { useSession } from '../../store/hooks';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { AddCorrectionButton } from './AddCorrectionButton';
import { AddVisitButton, AnotherUnitButton, useCanAddVisit } from './AddVisitButton';
import { AuthorActions } from './AuthorActions';
import { ContactCard } from './ContactCard';
import { CorrectionChanges } from './CorrectionChanges';
import { CountingNotice } from './CountingNotice';
import { DownloadNotice } from './DownloadNotice';
import { MissingRecordState } from './MissingRecordState';
import { RecordHeading } from './RecordHeading';
import { SectionCards } from './SectionCards';
import { StatusHistory } from './StatusHistory';
import { TeamSummary } from './TeamSummary';

const SECTION_IDS = [
  'location',
  'structure',
  'damage',
  'values',
  'insurance',
  'specialNeeds',
] as const;

function FullRecord({
  assessment,
  query,
}: {
  assessment: LocalAssessment;
  query: WholeAssessmentQuery;
}): ReactNode {
  const navigation = useNavigation();
  const { isOwn } = assessment;
  const params = { assessmentId: assessment.id };
  // The author changes a record that is not final, instead of adding another.
  const canAddVisit = useCanAddVisit(assessment) && (!isOwn || assessment.status === 'approved');
  const mainAction = isOwn ? (
    <AuthorActions assessment={assessment} />
  ) : (
    <Button
      label="Open in Review"
      variant="secondary"
      onPress={() => navigation.navigate('ReviewDetail', params)}
    />
  );
  return (
    <Screen
      header={<AppBar title="Assessment" trailing={<ShareSheetButton {...params} />} />}
      footer={
        <>
          {canAddVisit && <AddVisitButton {...params} />}
          {mainAction}
        </>
      }
    >
      <RecordHeading record={assessment}>
        {isOwn && <SyncStateBadge syncState={assessment.syncState} />}
      </RecordHeading>
      <DownloadNotice query={query} />
      {assessment.syncState === 'conflict' && (
        <Notice
          tone="error"
          title="Changed elsewhere"
          message="This assessment changed on the server before your changes arrived. Both versions are kept until you choose."
        />
      )}
      <CountingNotice assessment={assessment} />
      <CorrectionNotices assessment={assessment} />
      {assessment.supersedesId && !assessment.refusal?.latestRevision && (
        <CorrectionChanges correction={assessment} originalId={assessment.supersedesId} />
      )}
      <PhotoStrip assessmentId={assessment.id} />
      {assessment.status !== 'draft' && <AnotherUnitButton record={assessment} />}
      {!query.isOutdated && <AddCorrectionButton assessment={assessment} />}
      <ContactCard contact={assessment} />
      <StatusHistory assessment={assessment} />
      <SectionCards assessment={assessment} sectionIds={SECTION_IDS} />
    </Screen>
  );
}

function TeammateRecord({
  summary,
  query,
}: {
  summary: TeamAssessment;
  query: WholeAssessmentQuery;
}): ReactNode {
  const canReadWhole = OVERSIGHT_ROLES.includes(useSession().user.role);
  const footer = useCanAddVisit(summary) && <AddVisitButton assessmentId={summary.id} />;
  return (
    <Screen header={<AppBar title="Assessment" />} footer={footer}>
      <TeamSummary summary={summary}>
        {canReadWhole ? (
          <DownloadNotice query={query} />
        ) : (
          <Notice
            icon="lock-closed-outline"
            message="You see a summary of a teammate’s assessment. Reviewers and administrators see all of it."
          />
        )}
      </TeamSummary>
      <AnotherUnitButton record={summary} />
    </Screen>
  );
}

export function AssessmentDetailScreen({ route }: RootScreenProps<'AssessmentDetail'>): ReactNode {
  const { assessmentId } = route.params;
  const query = useWholeAssessment(assessmentId);
  const summaryQuery = useGetTeamAssessmentQuery(assessmentId);
  if (query.assessment) return <FullRecord assessment={query.assessment} query={query} />;
  if (summaryQuery.data) return <TeammateRecord summary={summaryQuery.data} query={query} />;
  return (
    <Screen header={<AppBar title="Assessment" />}>
      <QueryFallback query={summaryQuery.isSuccess ? query : summaryQuery}>
        <MissingRecordState />
      </QueryFallback>
    </Screen>
  );
}
