import {
  describeOrigin,
  formatAddress,
  formatMoney,
  joinDetails,
  STRUCTURE_TYPE_LABELS,
  type TeamAssessment,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { DesignationBadge, RecordFlags, StatusBadge } from '../../components/assessments';
import { AppText, Caption, Column, Row } from '../../components/ui';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import type { LocalAssessment } from '../../types/assessments';

interface RecordHeadingProps {
  record: LocalAssessment | TeamAssessment;
  /** Badges after the status. */
  children?: ReactNode;
}

export function RecordHeading({ record, children }: RecordHeadingProps): ReactNode {
  const municipalityName = useMunicipalityName(record.municipalityId);
  const assessment = 'syncState' in record ? record : null;
  const estimatedLoss = assessment?.estimatedLoss ?? null;
  const details = [
    municipalityName,
    record.structureType && STRUCTURE_TYPE_LABELS[record.structureType],
    estimatedLoss !== null && `${formatMoney(estimatedLoss)} estimated loss`,
    (assessment?.source ?? assessment?.supersedesId) && describeOrigin(assessment),
  ];
  return (
    <Column gap="sm">
      <Column>
        <AppText role="heading" variant="title" selectable>
          {formatAddress(record)}
        </AppText>
        <Caption>{joinDetails(details)}</Caption>
      </Column>
      <Row isWrapping>
        {record.designation && <DesignationBadge designation={record.designation} />}
        <StatusBadge status={record.status} />
        {children}
        {assessment && <RecordFlags assessment={assessment} />}
      </Row>
    </Column>
  );
}
