// Imports that have rows in common are versions of one list. A version that replaces or removes rows
// depends on those before it, so only the newest of such versions is resumed or undone.
import { createPartition, type Partition } from '@aftermark/domain';
import { v5 as createNameBasedId } from 'uuid';
import type { Queryable } from '../database/pool';
import { listStoredImports, type StoredImport } from './importQueries';

export interface ImportHistory {
  /** Oldest first, with the undone ones. */
  imports: StoredImport[];
  /** The import ids of each list. */
  lists: Partition<string>;
}

export async function readImportHistory(
  database: Queryable,
  incidentId: string,
): Promise<ImportHistory> {
  const imports = await listStoredImports(database, incidentId);
  const lists = createPartition<string>();
  for (const { id, earlierIds } of imports.filter(isInEffect)) {
    for (const earlierId of earlierIds) lists.mergeSets(id, earlierId);
  }
  return { imports, lists };
}

function isInEffect({ isUndone, hasRows }: StoredImport): boolean {
  return hasRows && !isUndone;
}

function listLaterVersions({ imports, lists }: ImportHistory, entry: StoredImport): StoredImport[] {
  return imports
    .slice(imports.indexOf(entry) + 1)
    .filter(other => isInEffect(other) && lists.isSameSet(entry.id, other.id));
}

/** The newest version of the list of `importId` that depends on it, or that it could conflict with. */
export function findDependentVersion(
  history: ImportHistory,
  importId: string,
): StoredImport | undefined {
  const entry = history.imports.find(other => other.id === importId && isInEffect(other));
  return (
    entry &&
    listLaterVersions(history, entry).findLast(other => entry.isRevision || other.isRevision)
  );
}

function canResume(history: ImportHistory, entry: StoredImport): boolean {
  return entry.isFinished
    ? listLaterVersions(history, entry).length === 0
    : !findDependentVersion(history, entry.id);
}

/** The import that a file resumes, else a new one whose id is the same in concurrent requests. */
export function resolveImport(
  history: ImportHistory,
  incidentId: string,
  contentHash: string,
): { id: string; index: number } {
  const { imports } = history;
  const entry = imports.findLast(other => isInEffect(other) && other.contentHash === contentHash);
  if (entry && canResume(history, entry)) return { id: entry.id, index: imports.indexOf(entry) };
  const name = [incidentId, contentHash, imports.length].join('/');
  return { id: createNameBasedId(name, createNameBasedId.URL), index: imports.length };
}
