import type { AddressPreview } from '@aftermark/domain';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiClient } from '../../../api/ApiContext';
import { IMPORT_TIMEOUT_MS, useAddressImport } from './addressImportStore';

const PREVIEW_BYTES = 2 * 1024 * 1024;
/** A ZIP archive, which a workbook is too, and a GeoPackage are readable only as a whole. */
const WHOLE_FILE_SIGNATURE = /^(PK|SQLite)/;

export function useAddressPreview(file: File): UseQueryResult<AddressPreview> {
  const client = useApiClient();
  const { fileNumber, options } = useAddressImport();
  const query = { ...options, mode: undefined };
  return useQuery({
    queryKey: ['previewAddressImport', fileNumber, query],
    async queryFn({ signal }) {
      const needsWholeFile =
        WHOLE_FILE_SIGNATURE.test(await file.slice(0, 8).text()) || /\.gpkg\.gz$/i.test(file.name);
      const body = needsWholeFile ? file : file.slice(0, PREVIEW_BYTES);
      return client.previewAddressImport({ query, body, signal, timeoutMs: IMPORT_TIMEOUT_MS });
    },
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}
