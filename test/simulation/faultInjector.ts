import { LICENSE_ROUTE, PUSH_ROUTE } from '../support/phone/phoneScenarios';
import {
  createResponse,
  dropConnection,
  type InterceptedRequest,
  type RequestInterceptor,
} from '../support/phone/testNetwork';
import type { NetworkFault } from './schedule';

const DELETE_ROUTE = 'DELETE /assessments/';
const PORTAL_STATUS_CODES = [200, 302, 401, 403];

export interface FaultInjector {
  interceptRequest: RequestInterceptor;
  setFaults(faults: readonly NetworkFault[]): void;
  /** Each function delivers one request that has already failed on the phone. */
  delayedRequests: (() => Promise<unknown>)[];
  /** Resolves while a response is stalled. */
  waitUntilStalled(): Promise<void>;
  releaseResponse(): void;
}

/** `onWrite` runs after the server has processed a batch or a deletion, with the record ids. */
export function createFaultInjector(onWrite: (ids: string[]) => Promise<void>): FaultInjector {
  const delayedRequests: FaultInjector['delayedRequests'] = [];
  let faults: NetworkFault[] = [];
  let releaseStall: (() => void) | null = null;
  let notifyStall: (() => void) | undefined;
  let portalResponseCount = 0;

  const deliverRequest: RequestInterceptor = async ({ route, config, forwardRequest }) => {
    // The request has already been sent, so process death does not abort it.
    config.signal = undefined;
    const response = await forwardRequest();
    if (response.status !== 200) return response;
    if (route === PUSH_ROUTE) {
      await onWrite(JSON.parse(config.data).assessments.map(({ id }: { id: string }) => id));
    }
    if (route.startsWith(DELETE_ROUTE)) await onWrite([route.slice(DELETE_ROUTE.length)]);
    return response;
  };

  const interceptorsByFault: Record<NetworkFault, RequestInterceptor> = {
    none: deliverRequest,
    dropped_request: dropConnection,
    lost_response: request => deliverRequest(request).then(dropConnection),
    duplicated_request: request => deliverRequest(request).then(() => deliverRequest(request)),
    delayed_request(request) {
      delayedRequests.push(() => deliverRequest(request));
      return dropConnection();
    },
    async stalled_response(request) {
      const response = await deliverRequest(request);
      await new Promise<void>(resolve => {
        releaseStall = resolve;
        notifyStall?.();
      });
      return response;
    },
    async captive_portal(request) {
      const statusCode = PORTAL_STATUS_CODES[portalResponseCount++ % PORTAL_STATUS_CODES.length]!;
      return createResponse(request, statusCode, '<h1>Accept the terms to connect</h1>');
    },
  };

  /** A license check starts each cycle, so it shares a failure without consuming the fault. */
  function dequeueFault({ route }: InterceptedRequest): NetworkFault {
    if (route !== LICENSE_ROUTE) return faults.shift() ?? 'none';
    return faults[0] === 'captive_portal' || faults[0] === 'dropped_request' ? faults[0] : 'none';
  }

  return {
    delayedRequests,
    interceptRequest: request => interceptorsByFault[dequeueFault(request)](request),
    setFaults: newFaults => void (faults = [...newFaults]),
    waitUntilStalled: () =>
      releaseStall ? Promise.resolve() : new Promise(resolve => (notifyStall = resolve)),
    releaseResponse() {
      releaseStall?.();
      releaseStall = null;
    },
  };
}
