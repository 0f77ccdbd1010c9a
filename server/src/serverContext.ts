import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from './settings';

/** The dependencies that every feature receives. */
export interface ServerContext {
  pool: Pool;
  settings: Settings;
  logger: Logger;
  /** Tells the organization's connected clients to pull. Call it after the commit. */
  notifyChanges(organizationId: string): void;
  /** Starts delivery of the mail outbox. Call it after the commit. */
  sendQueuedMail(): void;
}
