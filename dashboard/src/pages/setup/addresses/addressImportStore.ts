// The chosen file, the running import and its result live outside React, so that they survive a
// change of tab or page. Signing out reloads the page, which clears them.
import type { AftermarkClient } from '@aftermark/api-client';
import type { AddressImportOptions, AddressImportReport } from '@aftermark/domain';
import { useSyncExternalStore } from 'react';
import { IMPORT_TIMEOUT_MS } from '../../../api/ApiContext';
import { showSuccess, showWarning } from '../../../api/feedback';

interface AddressImportState {
  file: File | null;
  /** Tells two files apart in a query key. */
  fileNumber: number;
  options: AddressImportOptions;
  /** `null` unless an import is running. */
  uploadedFraction: number | null;
  /** With `file`, of an import that waits for confirmation; without, of the finished one. */
  report: AddressImportReport | null;
  error: unknown;
}

const IDLE_STATE = {
  options: { encoding: 'utf-8' },
  uploadedFraction: null,
  report: null,
  error: null,
};

let state: AddressImportState = { ...IDLE_STATE, file: null, fileNumber: 0 };
const listeners = new Set<() => void>();

function updateState(changes: Partial<AddressImportState>): void {
  state = { ...state, ...changes };
  for (const listener of listeners) listener();
}

function subscribeToState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useAddressImport(): AddressImportState {
  return useSyncExternalStore(subscribeToState, () => state);
}

export function chooseFile(file: File | null): void {
  updateState({ ...IDLE_STATE, file, fileNumber: state.fileNumber + 1 });
}

/** Also dismisses the error or the question of the last attempt. */
export function changeOptions(changes: AddressImportOptions): void {
  updateState({ options: { ...state.options, ...changes }, report: null, error: null });
}

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Does nothing while an import is running. */
export async function runImport(client: AftermarkClient, maxRemovedCount: number): Promise<void> {
  const { file, options, uploadedFraction } = state;
  if (!file || uploadedFraction !== null) return;
  updateState({ uploadedFraction: 0, report: null, error: null });
  window.addEventListener('beforeunload', confirmUnload);
  try {
    const report = await client.importAddresses({
      query: { ...options, maxRemovedCount },
      body: file,
      timeoutMs: IMPORT_TIMEOUT_MS,
      onUploadProgress({ progress = 0 }) {
        if (state.uploadedFraction !== null) updateState({ uploadedFraction: progress });
      },
    });
    updateState({ uploadedFraction: null, report, file: report.needsConfirmation ? file : null });
  } catch (error) {
    updateState({ uploadedFraction: null, error });
  }
  window.removeEventListener('beforeunload', confirmUnload);

  if (listeners.size > 0) return;
  if (state.file) showWarning('The address import needs your attention in Setup.');
  else showSuccess('The address import has finished.');
}
