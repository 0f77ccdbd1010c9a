import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { CHANGE_TAGS } from '../database/changeTags';
import type { SqlReader } from '../database/Database';
import type { ErrorReporter } from '../services/DeviceServices';
import { SessionClosedError, type AppError, type AppErrorCode } from '../types/errors';
import type { SessionManager } from '../usecases/SessionManager';
import type { UserContext } from '../usecases/UserContext';
import { toAppError, UNEXPECTED_ERROR } from './appError';

export interface StoreDependencies {
  sessions: SessionManager;
  errorReporter: ErrorReporter;
}

/** A sync cycle confirms these, and updates the session, the license state or the role. */
const SYNC_STATE_ERRORS: readonly AppErrorCode[] = [
  'unauthenticated',
  'license_expired',
  'forbidden',
];

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: AppError }>;

/** Each feature injects its endpoints. Unused results are dropped, since SQLite is the cache. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  tagTypes: CHANGE_TAGS,
  keepUnusedDataFor: 0,
  // The default, 'delayed', would stop every list from updating while any network call is pending.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Creates the `queryFn` of an endpoint that also runs while signed out. */
export function createSessionQueryFn<Argument, Result>(
  operation: (sessions: SessionManager, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra, endpoint }) => {
    const { sessions, errorReporter } = extra as StoreDependencies;
    try {
      // RTK Query treats `data: undefined` as a missing result.
      return { data: ((await operation(sessions, argument)) ?? null) as Result };
    } catch (error) {
      const appError = toAppError(error);
      if (!appError) errorReporter.reportError(error, `store.${endpoint}`);
      else if (SYNC_STATE_ERRORS.includes(appError.code)) sessions.getContext()?.sync.requestPull();
      return { error: appError ?? UNEXPECTED_ERROR };
    }
  };
}

/** Creates the `queryFn` of an endpoint that runs `operation` for the signed-in user. */
export function createQueryFn<Argument, Result>(
  operation: (context: UserContext, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return createSessionQueryFn((sessions, argument: Argument) => {
    const context = sessions.getContext();
    if (!context) throw new SessionClosedError();
    return operation(context, argument);
  });
}

/** Creates the `queryFn` of an endpoint that only reads the signed-in user's database. */
export function createReadQueryFn<Result, Argument = void>(
  readResult: (reader: SqlReader, argument: Argument) => Promise<Result>,
): QueryFn<NoInfer<Argument>, Result> {
  return createQueryFn(({ database }, argument: Argument) => readResult(database, argument));
}
