import type { AssessmentFilters, AssessmentSortKey } from '@aftermark/domain';
import { createPath } from 'react-router';
import { useSelectedIncident } from '../incident/useSelectedIncident';

type SearchValues = Record<string, string | boolean | undefined>;
export type PageUrlBuilder = (pathname: string, searchValues?: SearchValues) => string;

/** Returns a function that builds a link target that keeps the selected incident. */
export function usePageUrl(): PageUrlBuilder {
  const incidentId = useSelectedIncident()?.id;
  return (pathname, searchValues) => {
    const searchParams = new URLSearchParams();
    for (const [name, value] of Object.entries({ incidentId, ...searchValues })) {
      if (value !== undefined) searchParams.set(name, String(value));
    }
    return createPath({ pathname, search: searchParams.toString() });
  };
}

export type AssessmentListState = AssessmentFilters & { sort?: AssessmentSortKey };

/** Returns a function that builds the link from a number to the records behind it. */
export function useAssessmentsUrl(): (state: AssessmentListState) => string {
  const getPageUrl = usePageUrl();
  return state => getPageUrl('/assessments', state);
}
