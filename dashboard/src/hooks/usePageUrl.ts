import type { AddressFilters, AssessmentFilters, AssessmentSortKey } from '@aftermark/domain';
import { createPath } from 'react-router';
import { useSelectedIncident } from '../incident/IncidentContext';

type SearchValues = Record<string, string | number | boolean | undefined>;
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

export type PropertyListState = AssessmentFilters & { sort?: AssessmentSortKey };

/** Returns a function that builds the link from a number to the properties behind it. */
export function usePropertiesUrl(): (state: PropertyListState) => string {
  const getPageUrl = usePageUrl();
  return state => getPageUrl('/properties', state);
}

/** Returns a function that builds the link from a coverage figure to its addresses. */
export function useAddressesUrl(): (filters: AddressFilters) => string {
  const getPageUrl = usePageUrl();
  return filters => getPageUrl('/coverage/addresses', filters);
}
