import type { SerialQueue } from '../database/createSerialQueue';
import type { SyncContext } from '../sync/SyncContext';
import type { SyncCoordinator } from '../sync/SyncCoordinator';

/** The first parameter of every use case. */
export interface UserContext extends SyncContext {
  sync: SyncCoordinator;
  /** Runs imports one at a time. The database stays open for them when the session ends. */
  enqueuePhotoImport: SerialQueue;
}
