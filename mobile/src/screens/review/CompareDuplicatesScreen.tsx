import { compareFields, formatAddress } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { DesignationBadge, FieldComparisonTable, StatusBadge } from '../../components/assessments';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { QueryFallback } from '../../components/QueryFallback';
import { AppText, Badge, Column, Row, Screen, AppBar, SectionTitle } from '../../components/ui';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import { useAssessmentQuery } from '../../store/assessmentEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';
import { MissingRecordState } from '../detail/MissingRecordState';
import { PairDecision, PairNotice, RECORD_TITLES, type RecordPair } from './PairDecision';
import { describeSubmission, REVIEW_OFFLINE_MESSAGE } from './reviewText';

const HEADER = <AppBar title="Compare records" />;

function RecordEvidence({ title, record }: { title: string; record: LocalAssessment }): ReactNode {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Column>
        <SectionTitle>{title}</SectionTitle>
        <AppText variant="heading">{formatAddress(record)}</AppText>
        <AppText variant="caption" color="mutedText">
          {describeSubmission(record)}
        </AppText>
      </Column>
      <Row isWrapping>
        {record.designation && <DesignationBadge designation={record.designation} />}
        <StatusBadge status={record.status} />
        {record.isCounted ? <Badge label="Counted" tone="accent" /> : <Badge label="Not counted" />}
      </Row>
      <PhotoStrip assessmentId={record.id} />
    </Column>
  );
}

function Comparison({ left, right }: RecordPair): ReactNode {
  const comparisons = compareFields(
    { ...left, municipalityName: useMunicipalityName(left.municipalityId) },
    { ...right, municipalityName: useMunicipalityName(right.municipalityId) },
  );
  return (
    <Screen
      header={HEADER}
      footer={<PairDecision left={left} right={right} />}
      offlineMessage={REVIEW_OFFLINE_MESSAGE}
    >
      <PairNotice left={left} right={right} />
      <RecordEvidence title={RECORD_TITLES.left} record={left} />
      <RecordEvidence title={RECORD_TITLES.right} record={right} />
      <FieldComparisonTable
        leftTitle={RECORD_TITLES.left}
        rightTitle={RECORD_TITLES.right}
        comparisons={comparisons}
      />
    </Screen>
  );
}

export function CompareDuplicatesScreen({
  route,
}: RootScreenProps<'CompareDuplicates'>): ReactNode {
  const leftQuery = useAssessmentQuery(route.params.assessmentId);
  const rightQuery = useAssessmentQuery(route.params.otherAssessmentId);
  if (leftQuery.data && rightQuery.data) {
    return <Comparison left={leftQuery.data} right={rightQuery.data} />;
  }
  return (
    <Screen header={HEADER} offlineMessage={REVIEW_OFFLINE_MESSAGE}>
      <QueryFallback query={leftQuery.data ? rightQuery : leftQuery}>
        <MissingRecordState />
      </QueryFallback>
    </Screen>
  );
}
