import type { RouteName, Routes, Session } from '@aftermark/domain';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { SerializedJson } from './sendJson';

export interface AuthenticatedSession extends Session {
  tokenHash: Buffer;
}

type SchemaOutput<Route, Key extends string> =
  Route extends Record<Key, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** A request that has passed its route's access rule and schemas. */
export interface RouteRequest<Name extends RouteName> {
  session: Routes[Name]['access'] extends 'public' ? undefined : AuthenticatedSession;
  params: SchemaOutput<Routes[Name], 'params'>;
  query: SchemaOutput<Routes[Name], 'query'>;
  body: SchemaOutput<Routes[Name], 'body'>;
  request: Request;
  response: Response;
}

/** Returns the JSON body. The handler of a download route writes to `response` instead. */
export type RouteHandler<Name extends RouteName> = (
  input: RouteRequest<Name>,
) => Promise<
  Routes[Name] extends { response: z.ZodType }
    ? SchemaOutput<Routes[Name], 'response'> | SerializedJson
    : void
>;

export type RouteHandlers = { [Name in RouteName]: RouteHandler<Name> };

/** The handlers of one feature's part of the route catalog. */
export type HandlersFor<Catalog> = Pick<RouteHandlers, keyof Catalog & RouteName>;
