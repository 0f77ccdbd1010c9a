import type { Member, RouteName } from '@aftermark/domain';
import type { ResponseBody } from '@aftermark/api-client';
import type { RouteRequest } from '../../server/src/http/routeHandlers';

export interface FakeRequest<Name extends RouteName> extends Pick<
  RouteRequest<Name>,
  'params' | 'query' | 'body'
> {
  user: Member;
  token: string;
  upload: FormData;
}

/** A handler refuses by throwing the server's `HttpError`. */
export type FakeHandlers = {
  [Name in RouteName]?: (
    request: FakeRequest<Name>,
  ) => ResponseBody<Name> | Promise<ResponseBody<Name>>;
};
