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
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';

const urlStateSchema = assessmentFiltersSchema
  .pick({ municipalityId: true, designation: true })
  .extend({ cursor: cursorSchema.optional(), assessmentId: idSchema.optional() });

export interface ReviewQueue {
  query: UseQueryResult<ResponseBody<'listAssessments'>>;
  /** One page of Submitted records, oldest first. */
  assessments: CheckedAssessment[];
  filters: AssessmentFilters;
  currentId: string | undefined;
  previousId: string | undefined;
  nextId: string | undefined;
  setFilters: (changes: AssessmentFilters) => void;
  openRecord: (assessmentId: string | undefined) => void;
  /** Removes records ahead of the refetch, and opens the next one if the current one is among them. */
  removeReviewed: (reviewed: Assessment[]) => void;
}

export function getRevisionKey({ id, version }: Assessment): string {
  return `${id}:${version}`;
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
    { query: { incidentId, status: 'submitted', order: 'asc', cursor, ...filters } },
    { gcTime: 0 },
  );
  const assessments =
    query.data?.assessments.filter(record => !reviewedKeys.has(getRevisionKey(record))) ?? [];
  const currentIndex = assessments.findIndex(({ id }) => id === currentId);

  function openRecord(assessmentId: string | undefined): void {
    updateUrlState(
      { assessmentId, cursor },
      { replace: true, preventScrollReset: false, state: pagerState },
    );
  }

  function removeReviewed(reviewed: Assessment[]): void {
    setReviewedKeys(keys => new Set([...keys, ...reviewed.map(getRevisionKey)]));
    const reviewedIds = new Set(reviewed.map(({ id }) => id));
    if (!currentId || !reviewedIds.has(currentId)) return;
    const candidates = [...assessments.slice(currentIndex + 1), ...assessments];
    openRecord(candidates.find(({ id }) => !reviewedIds.has(id))?.id);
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
    nextId: assessments[currentIndex + 1]?.id,
    setFilters: changes => updateUrlState({ ...changes, assessmentId: undefined }),
    openRecord,
    removeReviewed,
  };
}
