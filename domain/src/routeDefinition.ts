import type { z } from 'zod';
import type { Role } from './enumValues';

/** One HTTP route. The server, the API client and the OpenAPI document all derive from it. */
export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Parameters have the form `:name`. */
  path: string;
  summary: string;
  /** `public`: no session. `session`: any session. A role list also requires an active license. */
  access: 'public' | 'session' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Media type of a request body that is not JSON. */
  uploadType?: string;
  response?: z.ZodType;
  /** Media types of a response body that is not JSON. */
  downloadTypes?: readonly string[];
}

export type RouteCatalog = Record<string, RouteDefinition>;
