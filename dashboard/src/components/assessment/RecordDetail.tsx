import {
  describeOrigin,
  formatCount,
  formatMoney,
  isUnapprovedCorrection,
  joinDetails,
  listCorrectedVisits,
  listRecordPhotos,
  STRUCTURE_TYPE_LABELS,
  type Assessment,
  type CheckedAssessment,
} from '@aftermark/domain';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline, IoLayersOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import { CompareVisitsButton } from '../duplicates/GroupDialog';
import { MatchList } from '../duplicates/MatchList';
import { PositionMap } from '../map/PositionMap';
import { Notice } from '../Notice';
import { PhotoPanel } from '../photos/PhotoGrid';
import { QueryState } from '../QueryState';
import { TextLink } from '../TextLink';
import { CorrectionChanges } from './CorrectionChanges';
import { DesignationBadge } from './DesignationBadge';
import classes from './RecordDetail.module.css';
import { RecordFields } from './RecordFields';
import { RecordNotices } from './RecordNotices';
import { StatusBadges } from './StatusBadges';
import { StatusHistory } from './StatusHistory';

function RecordSummary({ assessment }: { assessment: Assessment }): ReactNode {
  const municipalityName = useMunicipalityName(assessment.municipalityId);
  const { structureType, estimatedLoss } = assessment;
  const details = [
    municipalityName,
    structureType && STRUCTURE_TYPE_LABELS[structureType],
    estimatedLoss !== null && `${formatMoney(estimatedLoss)} estimated loss`,
    describeOrigin(assessment),
  ];
  return (
    <Group gap="xs">
      <DesignationBadge designation={assessment.designation} />
      <StatusBadges assessment={assessment} />
      <Text c="dimmed">{joinDetails(details)}</Text>
    </Group>
  );
}

function PropertyNotice({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, propertyId, visitCount } = assessment;
  const getPageUrl = usePageUrl();
  return (
    <Notice
      tone="mutedText"
      icon={IoCopyOutline}
      title={`One of ${formatCount(visitCount, 'visit')}.`}
      action={
        <Group gap="xs" className="screen-only">
          <CompareVisitsButton visitId={id} />
          <Button component={Link} to={getPageUrl(`/properties/${propertyId}`)} variant="default">
            Open property
          </Button>
        </Group>
      }
    >
      {id === propertyId
        ? 'This one is the primary, and the others fill in what it lacks.'
        : 'Another visit is the primary, and this one fills in what that lacks.'}
    </Notice>
  );
}

function ReplacementNotice({ correctionId }: { correctionId: string }): ReactNode {
  const correctionUrl = usePageUrl()(`/properties/visits/${correctionId}`);
  return (
    <Notice
      tone="accent"
      icon={IoLayersOutline}
      title="Replaced by a correction."
      action={
        <Button component={Link} to={correctionUrl} variant="default" className="screen-only">
          Open the correction
        </Button>
      }
    >
      This record is kept as it was written, and needs no more work.
    </Notice>
  );
}

/** `originals` are the records that `correction` corrects, nearest first. */
function ChangePanel({
  correction,
  originals,
}: {
  correction: Assessment;
  originals: Assessment[];
}): ReactNode {
  const getPageUrl = usePageUrl();
  const original = originals.find(record => !isUnapprovedCorrection(record));
  if (!original) return null;
  return (
    <CorrectionChanges original={original} correction={correction}>
      Compared with{' '}
      <TextLink to={getPageUrl(`/properties/visits/${original.id}`)} td="underline">
        the record by {original.assessorName}
      </TextLink>
      {original.status === 'returned' && original.reviewComment
        ? `, which was returned: “${original.reviewComment}”`
        : '.'}
    </CorrectionChanges>
  );
}

/** The full record, with fields and photos side by side. */
export function RecordDetail({ assessment }: { assessment: CheckedAssessment }): ReactNode {
  const { id, propertyId, visitCount, supersededById } = assessment;
  const groupQuery = useApiQuery('getProperty', propertyId ? { params: { id } } : null);
  const originals = listCorrectedVisits(assessment, groupQuery.data?.visits ?? []);
  return (
    <>
      <RecordSummary assessment={assessment} />
      {supersededById ? (
        <ReplacementNotice correctionId={supersededById} />
      ) : (
        visitCount > 1 && <PropertyNotice assessment={assessment} />
      )}
      <RecordNotices assessment={assessment} />
      <ChangePanel correction={assessment} originals={originals} />
      <div className={classes.columns}>
        <Stack>
          <PhotoPanel
            subject={{
              ...assessment,
              photos: [assessment, ...originals].flatMap(record => listRecordPhotos(record)),
            }}
            layout="cover"
          />
          <Stack className="screen-only">
            {!groupQuery.isPending && (
              <QueryState query={groupQuery}>{group => <MatchList group={group} />}</QueryState>
            )}
            <PositionMap records={[assessment]} />
          </Stack>
          <StatusHistory assessment={assessment} />
        </Stack>
        <RecordFields assessment={assessment} />
      </div>
    </>
  );
}
