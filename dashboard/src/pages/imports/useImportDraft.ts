import type { RequestInput, ResponseBody } from '@aftermark/api-client';
import { getLocalTimeZone, LIMITS, type ImportOptions } from '@aftermark/domain';
import { useDebouncedValue, useSessionStorage } from '@mantine/hooks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';
import { IMPORT_TIMEOUT_MS, useApiClient } from '../../api/ApiContext';
import { useIncident } from '../../incident/IncidentContext';

export type SheetUpload = RequestInput<'importSpreadsheet'>;
export type DraftOptions = Omit<ImportOptions, 'fileName' | 'timeZone' | 'seenImportCount'>;
type Preview = ResponseBody<'previewSpreadsheet'>;

interface ImportDraft {
  options: DraftOptions;
  setOptions: (options: DraftOptions) => void;
  /** The request that the latest preview was made for. */
  upload: SheetUpload;
  previewQuery: UseQueryResult<Preview>;
  /** The last one that has loaded, so that the form stays through a failed request. */
  preview: Preview | undefined;
  /** The preview does not reflect `options` yet. */
  isUpdating: boolean;
}

const NO_OPTIONS = {};
const PREVIEW_DELAY_MS = 300;

/**
 * The admin's options for `file`, and the server's preview of them. The options return when a later
 * file of the same name is chosen in this tab, except the answers that replace or exclude rows.
 */
export function useImportDraft(file: File): ImportDraft {
  const [client, incident, draftId] = [useApiClient(), useIncident(), useId()];
  const [storedOptions, setStoredOptions] = useSessionStorage<DraftOptions>({
    key: `import:${incident.id}:${file.name}`,
    defaultValue: NO_OPTIONS,
    getInitialValueInEffect: false,
  });
  const [rowAnswers, setRowAnswers] = useState<DraftOptions>(NO_OPTIONS);
  const options = useMemo(() => ({ ...storedOptions, ...rowAnswers }), [storedOptions, rowAnswers]);

  function setOptions({
    similarRows,
    similarRowExceptions,
    missingRows,
    ...otherOptions
  }: DraftOptions): void {
    setRowAnswers({ similarRows, similarRowExceptions, missingRows });
    setStoredOptions(otherOptions);
  }

  const [previewedOptions] = useDebouncedValue(options, PREVIEW_DELAY_MS);
  const upload: SheetUpload = {
    params: { id: incident.id },
    query: {
      ...previewedOptions,
      mapping: JSON.stringify(previewedOptions.mapping),
      similarRowExceptions: previewedOptions.similarRowExceptions?.join() || undefined,
      fileName: file.name.slice(-LIMITS.nameLength),
      timeZone: getLocalTimeZone(),
    },
    body: file,
    timeoutMs: IMPORT_TIMEOUT_MS,
  };
  const previewQuery = useQuery({
    queryKey: ['previewSpreadsheet', draftId, upload.query],
    queryFn: ({ signal }) => client.previewSpreadsheet({ ...upload, signal }),
    staleTime: 'static',
    gcTime: 0,
  });
  const [preview, setPreview] = useState(previewQuery.data);
  if (previewQuery.data && previewQuery.data !== preview) setPreview(previewQuery.data);
  const isUpdating = previewQuery.isFetching || options !== previewedOptions;
  return { options, setOptions, upload, previewQuery, preview, isUpdating };
}
