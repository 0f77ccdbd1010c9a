import { expect } from 'vitest';
import { test } from '../../../test/support/phone/phoneFixtures';
import { interceptRoute, signIn } from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';

test.for([0, 1, 2].flatMap(offset => ['request', 'response'].map(part => ({ offset, part }))))(
  'sign-in creates one session when every third $part is lost, from index $offset',
  async ({ offset, part }, { createPhone, server, organization: { assessor } }) => {
    const phone = await createPhone();
    await assessor.client.endSession();
    let requestIndex = 0;
    phone.network.interceptor = ({ forwardRequest }) => {
      if (requestIndex++ % 3 !== offset) return forwardRequest();
      return part === 'request' ? dropConnection() : forwardRequest().then(dropConnection);
    };

    await signIn(phone, assessor);

    expect(phone.runtime.store.getState().session.phase).toBe('signed_in');
    const { rowCount } = await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [
      assessor.user.id,
    ]);
    expect(rowCount).toBe(1);
  },
);

test('a used code is refused with another requestId, and after sign-out', async ({
  createPhone,
  organization: { assessor },
}) => {
  const phone = await createPhone();
  let body!: { code: string; codeVerifier: string; requestId?: string };
  interceptRoute(phone, 'POST /auth/token', ({ config, forwardRequest }) => {
    body = JSON.parse(config.data);
    return forwardRequest();
  });
  await signIn(phone, assessor);
  const expectRefusal = (requestId?: string) =>
    expect(assessor.client.exchangeCode({ body: { ...body, requestId } })).rejects.toMatchObject({
      code: 'unauthenticated',
    });

  await expectRefusal(undefined);
  await expectRefusal(phone.services.ids.createUuid());
  await phone.context.api.endSession();
  await expectRefusal(body.requestId);
});
