import { formatAddress, formatDateTime, idSchema, type Assessment } from '@aftermark/domain';
import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoPrintOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { hasErrorCode } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { RecordDetail } from '../../components/assessment/RecordDetail';
import { QueryState } from '../../components/QueryState';
import { ReviewActions } from '../../components/review/ReviewActions';
import { TextLink } from '../../components/TextLink';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useRecordContext } from '../../hooks/useRecordContext';
import { useSession } from '../../session/SessionContext';
import { NotFoundPage } from '../../shell/NotFoundPage';
import { Page } from '../../shell/Page';

function RecordPage({ assessment }: { assessment: Assessment }): ReactNode {
  const { id, version, incidentId, receivedAt } = assessment;
  const { organization } = useSession();
  const { incidentName } = useRecordContext(assessment);
  const getPageUrl = usePageUrl();
  return (
    <Page
      title={formatAddress(assessment)}
      eyebrow={
        <>
          <span className="print-only">Property sheet · {organization.jurisdictionName} · </span>
          {incidentName}
          <span className="screen-only">
            {' '}
            /{' '}
            <TextLink to={getPageUrl('/assessments', { incidentId })} td="underline">
              All assessments
            </TextLink>
          </span>
        </>
      }
      actions={
        <>
          <Button variant="default" leftSection={<IoPrintOutline />} onClick={() => window.print()}>
            Print sheet
          </Button>
          <ReviewActions assessment={assessment} />
        </>
      }
    >
      <RecordDetail assessment={assessment} />
      <Text size="sm" c="dimmed" className="print-only">
        Aftermark record {id}, version {version}, received {formatDateTime(receivedAt)}. This sheet
        may hold personal data.
      </Text>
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
