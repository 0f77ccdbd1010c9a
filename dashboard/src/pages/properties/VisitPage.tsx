import { formatAddress, idSchema } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { hasErrorCode } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { CorrectionButton } from '../../components/assessment/CorrectionButton';
import { RecordDetail } from '../../components/assessment/RecordDetail';
import { PropertySheetButton } from '../../components/exports/PropertySheetButton';
import { QueryState } from '../../components/QueryState';
import { ReviewActions } from '../../components/review/ReviewActions';
import { NotFoundPage } from '../../shell/MessagePage';
import { Page } from '../../shell/Page';
import { Breadcrumb } from './Breadcrumb';

export function VisitPage(): ReactNode {
  const id = idSchema.safeParse(useParams().id).data;
  const assessmentQuery = useApiQuery('getAssessment', id ? { params: { id } } : null);
  if (!id || hasErrorCode(assessmentQuery.error, 'not_found'))
    return <NotFoundPage subject="Assessment" />;
  return (
    <QueryState query={assessmentQuery}>
      {assessment => (
        <Page
          key={id}
          title={formatAddress(assessment)}
          eyebrow={<Breadcrumb record={assessment} />}
          actions={
            <>
              <CorrectionButton assessment={assessment} />
              <PropertySheetButton property={assessment} />
              <ReviewActions key={assessment.id} assessment={assessment} />
            </>
          }
        >
          <RecordDetail assessment={assessment} />
        </Page>
      )}
    </QueryState>
  );
}
