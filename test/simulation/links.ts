import { PULL_ROUTE } from '../support/phone/phoneScenarios';
import type { TestClock } from '../support/phone/testClock';
import {
  createErrorResponse,
  dropConnection,
  type InterceptedRequest,
  type RequestInterceptor,
} from '../support/phone/testNetwork';

const SLOW_LINK_LATENCY_MS = 2_000;

/** Unlike a fault, a link applies to every request until a later step replaces it. */
export interface Link {
  sendRequest(request: InterceptedRequest, clock: TestClock): ReturnType<RequestInterceptor>;
  /** What must still reach the server. */
  delivers: ('records' | 'photos')[];
}

/** The server processes each request. A response that outlasts its timeout is lost. */
function limitBandwidth(bitsPerSecond: number): Link['sendRequest'] {
  return async ({ config, forwardRequest }, clock) => {
    const response = await forwardRequest();
    const byteCount = String(config.data).length + String(response.data).length;
    const durationMs = SLOW_LINK_LATENCY_MS + Math.ceil((8_000 * byteCount) / bitsPerSecond);
    clock.advanceTime(Math.min(durationMs, config.timeout!));
    return durationMs < config.timeout! ? response : dropConnection();
  };
}

function failRoute(routePrefix: string, respond: RequestInterceptor): Link['sendRequest'] {
  return request =>
    request.route.startsWith(routePrefix) ? respond(request) : request.forwardRequest();
}

export const HEALTHY_LINK: Link = {
  sendRequest: request => request.forwardRequest(),
  delivers: ['records', 'photos'],
};

export const LINKS: Link[] = [
  HEALTHY_LINK,
  { sendRequest: limitBandwidth(50_000), delivers: ['records', 'photos'] },
  // One record fits in the timeout, and a batch or page of several does not.
  { sendRequest: limitBandwidth(400), delivers: [] },
  { sendRequest: failRoute(PULL_ROUTE, dropConnection), delivers: ['records', 'photos'] },
  {
    sendRequest: failRoute(PULL_ROUTE, async request =>
      createErrorResponse(request, 'unavailable'),
    ),
    delivers: ['records', 'photos'],
  },
  {
    sendRequest: failRoute('POST /photos/', async request =>
      createErrorResponse(request, 'storage_full'),
    ),
    delivers: ['records'],
  },
];
