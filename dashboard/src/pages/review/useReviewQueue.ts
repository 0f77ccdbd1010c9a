import type { ResponseBody } from '@aftermark/api-client';
import {
  assessmentFiltersSchema,
  cursorSchema,
  idSchema,
  type Assessment,
  type AssessmentFilters,
  type CheckedAssessment,
} from '@aftermark/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useLocation } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { usePaging } from '../../components/Pager';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';

const urlStateSchema = assessmentFiltersSchema
  .pick({ municipalityId: true, designation: true })
  .extend({ cursor: cursorSchema.optional(), assessmentId: idSchema.optional() });

export interface ReviewQueue {
  query: UseQueryResult<ResponseBody<'listAssessments'>>;
  /** One page of the records that await review, oldest first. */
  assessments: CheckedAssessment[];
  filters: AssessmentFilters;
  currentId: string | undefined;
  previousId: string | undefined;
  /** Continues on the next page after the last record. Absent at the end of the queue. */
  openNextRecord: (() => void) | undefined;
  setFilters: (changes: AssessmentFilters) => void;
  openRecord: (assessmentId: string | undefined) => void;
  /** Removes records ahead of the refetch, and opens the next one if the current one is among them. */
  removeReviewed: (reviewed: Assessment[]) => void;
}

/** An exclusion does not change the version, and a record that is included again must reappear. */
export function getRevisionKey({ id, version, exclusionEvents }: Assessment): string {
  return `${id}:${version}:${exclusionEvents.length}`;
}

/**
 * The current record's id is in the URL and changes only through the user's actions. A live update
 * therefore never replaces the record just before the approval key is pressed.
 */
export function useReviewQueue(): ReviewQueue {
  const incidentId = useIncident().id;
  const pagerState: unknown = useLocation().state;
  const [{ assessmentId: currentId, cursor, ...filters }, updateUrlState] =
    useUrlState(urlStateSchema);
  const [reviewedKeys, setReviewedKeys] = useState<ReadonlySet<string>>(new Set());
  const query = useApiQuery(
    'listAssessments',
    {
      query: {
        incidentId,
        status: 'submitted',
        reviewable: true,
        order: 'asc',
        cursor,
        ...filters,
      },
    },
    { gcTime: 0 },
  );
  const assessments =
    query.data?.assessments.filter(record => !reviewedKeys.has(getRevisionKey(record))) ?? [];
  const currentIndex = assessments.findIndex(({ id }) => id === currentId);
  const { openNextPage } = usePaging();
  const nextCursor = query.data?.cursor;

  // A record that a colleague reviews leaves the list, so its predecessors are remembered.
  const [precedingIds, setPrecedingIds] = useState<string[]>([]);
  if (currentIndex >= 0 && precedingIds.at(-1) !== currentId)
    setPrecedingIds(assessments.slice(0, currentIndex + 1).map(({ id }) => id));
  const nextIndex = assessments.findLastIndex(({ id }) => precedingIds.includes(id)) + 1;

  function openRecord(assessmentId: string | undefined): void {
    updateUrlState(
      { assessmentId, cursor },
      { replace: true, preventScrollReset: false, state: pagerState },
    );
  }

  function getNextRecordOpener(): (() => void) | undefined {
    const nextId = assessments[nextIndex]?.id;
    if (nextId) return () => openRecord(nextId);
    if (nextCursor) return () => openNextPage(nextCursor);
    return currentIndex < 0 ? () => openRecord(undefined) : undefined;
  }

  function removeReviewed(reviewed: Assessment[]): void {
    setReviewedKeys(keys => new Set([...keys, ...reviewed.map(getRevisionKey)]));
    const reviewedIds = new Set(reviewed.map(({ id }) => id));
    if (!currentId || !reviewedIds.has(currentId)) return;
    const isPending = ({ id }: Assessment): boolean => !reviewedIds.has(id);
    const nextRecord = assessments.slice(nextIndex).find(isPending);
    if (!nextRecord && nextCursor) openNextPage(nextCursor);
    else openRecord((nextRecord ?? assessments.find(isPending))?.id);
  }

  const openInitialRecord = useEffectEvent(openRecord);
  const initialId = currentId ? undefined : assessments[0]?.id;
  useEffect(() => {
    if (initialId) openInitialRecord(initialId);
  }, [initialId]);

  return {
    query,
    assessments,
    filters,
    currentId,
    previousId: assessments[currentIndex - 1]?.id,
    openNextRecord: getNextRecordOpener(),
    setFilters: changes => updateUrlState({ ...changes, assessmentId: undefined }),
    openRecord,
    removeReviewed,
  };
}
