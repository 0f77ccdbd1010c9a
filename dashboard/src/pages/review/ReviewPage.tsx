import type { ReactNode } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { EmptyState } from '../../components/EmptyState';
import { Pager, usePaging } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { DesignationFilter, MunicipalityFilter } from '../../components/recordFilters';
import { Page } from '../../shell/Page';
import { ReviewWorkspace } from './ReviewWorkspace';
import { useReviewQueue } from './useReviewQueue';

export function ReviewPage(): ReactNode {
  const queue = useReviewQueue();
  const { filters, setFilters } = queue;
  const isFirstPage = usePaging().cursor === null;
  return (
    <Page
      title="Review"
      actions={
        <>
          <MunicipalityFilter filters={filters} onChange={setFilters} />
          <DesignationFilter filters={filters} onChange={setFilters} />
        </>
      }
    >
      <QueryState query={queue.query}>
        {({ cursor }) =>
          queue.assessments.length > 0 || queue.currentId ? (
            <ReviewWorkspace queue={queue} pager={<Pager nextCursor={cursor} />} />
          ) : (
            <>
              <Panel>
                <EmptyState
                  icon={IoCheckmarkDoneOutline}
                  tone="success"
                  title="Nothing to review here"
                  description={
                    !isFirstPage
                      ? 'Records that you skipped are on the earlier pages.'
                      : Object.keys(filters).length > 0
                        ? 'No submitted assessment matches these filters.'
                        : 'New submissions appear as they arrive.'
                  }
                />
              </Panel>
              <Pager nextCursor={cursor} />
            </>
          )
        }
      </QueryState>
    </Page>
  );
}
