import type { SyncContext } from '../sync/SyncContext';
import type { SyncEngine } from '../sync/SyncEngine';

/** The first parameter of every use case. */
export interface UserContext extends SyncContext {
  sync: SyncEngine;
}
