import { formatAddress, idSchema, type CheckedAssessment } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { hasErrorCode } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { RecordDetail } from '../../components/assessment/RecordDetail';
import { PropertySheetDialog } from '../../components/exports/PropertySheetDialog';
import { QueryState } from '../../components/QueryState';
import { ReviewActions } from '../../components/review/ReviewActions';
import { TextLink } from '../../components/TextLink';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useRecordIncident } from '../../hooks/useRecordIncident';
import { NotFoundPage } from '../../shell/NotFoundPage';
import { Page } from '../../shell/Page';

function RecordPage({ assessment }: { assessment: CheckedAssessment }): ReactNode {
  const incident = useRecordIncident(assessment);
  const getPageUrl = usePageUrl();
  const [isSheetDialogOpen, sheetDialog] = useDisclosure();
  return (
    <Page
      title={formatAddress(assessment)}
      eyebrow={
        <>
          {incident?.name} /{' '}
          <TextLink
            to={getPageUrl('/assessments', { incidentId: assessment.incidentId })}
            td="underline"
          >
            All assessments
          </TextLink>
        </>
      }
      actions={
        <>
          <Button variant="default" leftSection={<IoPrintOutline />} onClick={sheetDialog.open}>
            Property sheet
          </Button>
          <ReviewActions assessment={assessment} />
        </>
      }
    >
      <RecordDetail assessment={assessment} />
      {isSheetDialogOpen && (
        <PropertySheetDialog assessment={assessment} onClose={sheetDialog.close} />
      )}
    </Page>
  );
}

export function AssessmentPage(): ReactNode {
  const id = idSchema.safeParse(useParams().id).data;
  const assessmentQuery = useApiQuery('getAssessment', id ? { params: { id } } : null);
  if (!id || hasErrorCode(assessmentQuery.error, 'not_found'))
    return <NotFoundPage subject="Assessment" />;
  return (
    <QueryState query={assessmentQuery}>
      {assessment => <RecordPage key={id} assessment={assessment} />}
    </QueryState>
  );
}
