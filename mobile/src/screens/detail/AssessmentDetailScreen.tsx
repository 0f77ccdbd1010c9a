import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CorrectionNotices, ShareSheetButton, SyncStateBadge } from '../../components/assessments';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, Notice, Screen, AppBar } from '../../components/ui';
import { useAssessmentQuery, useTeamAssessmentQuery } from '../../store/assessmentEndpoints';
import { useSession } from '../../store/hooks';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { AuthorActions } from './AuthorActions';
import { ContactCard } from './ContactCard';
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

function FullRecord({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const navigation = useNavigation();
  const isOwn = useSession().user.id === assessment.assessorId;
  const params = { assessmentId: assessment.id };
  const footer = isOwn ? (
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
      footer={footer}
    >
      <RecordHeading record={assessment}>
        {isOwn && <SyncStateBadge syncState={assessment.syncState} />}
      </RecordHeading>
      {assessment.syncState === 'conflict' && (
        <Notice
          tone="error"
          title="Changed elsewhere"
          message="This assessment changed on the server before your changes arrived. Both versions are kept until you choose."
        />
      )}
      <CorrectionNotices assessment={assessment} />
      <PhotoStrip assessmentId={assessment.id} />
      <ContactCard contact={assessment} />
      <StatusHistory events={assessment.statusEvents} />
      <SectionCards assessment={assessment} sectionIds={SECTION_IDS} />
    </Screen>
  );
}

export function AssessmentDetailScreen({ route }: RootScreenProps<'AssessmentDetail'>): ReactNode {
  const { assessmentId } = route.params;
  const recordQuery = useAssessmentQuery(assessmentId);
  const summaryQuery = useTeamAssessmentQuery(assessmentId);
  if (recordQuery.data) return <FullRecord assessment={recordQuery.data} />;
  return (
    <Screen header={<AppBar title="Assessment" />}>
      {summaryQuery.data ? (
        <TeamSummary summary={summaryQuery.data} />
      ) : (
        <QueryFallback query={recordQuery.isSuccess ? summaryQuery : recordQuery}>
          <MissingRecordState />
        </QueryFallback>
      )}
    </Screen>
  );
}
