import type { SyncContext } from '../sync/SyncContext';
import type { SyncEngine } from '../sync/SyncEngine';
import type { SerialQueue } from '../utils/createSerialQueue';

/** The first parameter of every use case. */
export interface UserContext extends SyncContext {
  sync: SyncEngine;
  /** Runs imports one at a time. The database stays open for them when the session ends. */
  enqueuePhotoImport: SerialQueue;
}
