import { once } from 'node:events';
import { get } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { DEV_BASE_PATH } from './devPaths';
import { startGateway } from './gateway';

it('responds to a request that arrives before the routes are set', async () => {
  const gateway = await startGateway(0);
  onTestFinished(gateway.close);
  const pendingResponse = fetch(gateway.url + DEV_BASE_PATH);
  await once(gateway.httpServer, 'request');

  gateway.routeRequests([(_request, response) => void response.send('panel')], gateway.url);

  expect(await (await pendingResponse).text()).toBe('panel');
});

it('closes a WebSocket upgrade that arrives before the routes are set', async () => {
  const gateway = await startGateway(0);
  onTestFinished(gateway.close);

  const request = get(gateway.url, { headers: { Connection: 'Upgrade', Upgrade: 'websocket' } });

  expect(await once(request, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
});
