import type { RouteName, Routes } from '@aftermark/domain';
import type { AxiosProgressEvent, GenericAbortSignal } from 'axios';
import type { z } from 'zod';

type SchemaInput<Route, Key extends string> =
  Route extends Record<Key, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? Partial<Record<Key, z.input<Schema>>>
      : Record<Key, z.input<Schema>>
    : object;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: GenericAbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
}

export type UrlInput<Name extends RouteName> = SchemaInput<Routes[Name], 'params'> &
  SchemaInput<Routes[Name], 'query'>;

export type RequestInput<Name extends RouteName> = UrlInput<Name> &
  (Routes[Name] extends { uploadType: string }
    ? { body: FormData | Blob }
    : SchemaInput<Routes[Name], 'body'>) &
  RequestOptions;

export type ResponseBody<Name extends RouteName> = Routes[Name] extends {
  response: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : Uint8Array;

type RouteMethod<Name extends RouteName> =
  object extends RequestInput<Name>
    ? (input?: RequestInput<Name>) => Promise<ResponseBody<Name>>
    : (input: RequestInput<Name>) => Promise<ResponseBody<Name>>;

/** One method for each entry of `ROUTES`. A method rejects with `ApiError` or `NetworkError`. */
export type AftermarkClient = { [Name in RouteName]: RouteMethod<Name> } & {
  /** The URL of a route, for an image source or a download link. */
  getUrl<Name extends RouteName>(routeName: Name, input: UrlInput<Name>): string;
  /** The headers of every request, for an image source. */
  getHeaders(): Record<string, string>;
};
