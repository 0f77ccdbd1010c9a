import type { BaseMapImportReport } from '@aftermark/domain';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type MutationState,
} from '@tanstack/react-query';
import { IMPORT_TIMEOUT_MS, useApiClient } from '../../../api/ApiContext';

const MUTATION_KEY = ['importBaseMapFile'];

interface MapFileUpload {
  file: File;
  /** For a file that names no coordinate system. */
  crs?: string;
}

export type FileImport = MutationState<BaseMapImportReport, Error, MapFileUpload>;

interface BaseMapImport {
  /** One for each of the files last chosen. */
  fileImports: FileImport[];
  importFiles(files: File[], crs?: string): void;
  clearResults(): void;
}

/** Imports files one after another. The state is in the query client, so it outlives the panel. */
export function useBaseMapImport(): BaseMapImport {
  const client = useApiClient();
  const mutationCache = useQueryClient().getMutationCache();
  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: MUTATION_KEY[0]! },
    gcTime: Infinity,
    mutationFn: ({ file, crs }: MapFileUpload) =>
      client.importBaseMapFile({
        query: { fileName: file.name, crs },
        body: file,
        timeoutMs: IMPORT_TIMEOUT_MS,
      }),
  });

  function clearResults(files?: File[]): void {
    for (const entry of mutationCache.findAll({ mutationKey: MUTATION_KEY })) {
      const { status, variables } = entry.state as FileImport;
      if (status !== 'pending' && (!files || files.includes(variables!.file)))
        mutationCache.remove(entry);
    }
  }

  return {
    fileImports: useMutationState<FileImport>({ filters: { mutationKey: MUTATION_KEY } }),
    importFiles(files, crs) {
      clearResults(crs ? files : undefined);
      for (const file of files) mutation.mutate({ file, crs });
    },
    clearResults: () => clearResults(),
  };
}
