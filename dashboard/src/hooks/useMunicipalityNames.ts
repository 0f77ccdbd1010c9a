import { qualifyMunicipalityNames } from '@aftermark/domain';
import { useMemo } from 'react';
import { useApiQuery } from '../api/useApiQuery';

/** Names by municipality id, deactivated ones included. Empty while the list loads. */
export function useMunicipalityNames(): Record<string, string> {
  const { data } = useApiQuery('listMunicipalities', {});
  return useMemo(
    () =>
      Object.fromEntries(
        qualifyMunicipalityNames(data?.municipalities ?? []).map(({ id, name }) => [id, name]),
      ),
    [data],
  );
}

export function useMunicipalityName(municipalityId: string | null): string | null {
  return useMunicipalityNames()[municipalityId ?? ''] ?? null;
}
