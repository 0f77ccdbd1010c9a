// A base map file never changes, so its id and a tile key are a complete cursor, also after a
// restore of the server. A replaced file stays until every listed file is complete.
import { deleteFiles, listFileDownloads, saveTilePage } from '../repositories/baseMapRepository';
import { isGeodataComplete, markGeodataComplete } from '../repositories/geodataRepository';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import { toNullIfNotFound } from './serverErrors';

/** Downloads and stores one page of tiles. Returns true when more may remain. */
export async function downloadNextTilePage(cycle: CycleContext): Promise<boolean> {
  const { api, database } = cycle;
  if (await isGeodataComplete(database, 'baseMap')) return false;
  // A 1.0.0 server has no base map.
  const list = await cycle.sendRequest(api.listBaseMapFiles).catch(toNullIfNotFound);
  if (!list) return false;
  const downloadsById = new Map((await listFileDownloads(database)).map(row => [row.id, row]));
  const file = list.files.find(({ id }) => !downloadsById.get(id)?.isComplete);
  if (!file) {
    for (const { id } of list.files) downloadsById.delete(id);
    await database.runTransaction(async transaction => {
      if (downloadsById.size > 0) await deleteFiles(transaction, [...downloadsById.keys()]);
      await markGeodataComplete(transaction, 'baseMap');
    });
    return false;
  }

  const input = {
    params: { id: file.id },
    query: { afterKey: downloadsById.get(file.id)?.lastTileKey },
  };
  // The removal of `file` since the list was read sends a notification, which starts another cycle.
  const page = await cycle
    .sendRequest(options => api.pullBaseMapTiles({ ...input, ...options }), TRANSFER_TIMEOUT_MS)
    .catch(toNullIfNotFound);
  if (page) await database.runTransaction(transaction => saveTilePage(transaction, file, page));
  return page !== null;
}
