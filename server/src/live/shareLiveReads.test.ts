import { createApiClient } from '@aftermark/api-client';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { startTestServer, type TestMember } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { shareLiveReads } from './shareLiveReads';

const server = await useTestServer();

it('runs equal reads of an organization once for each change', async () => {
  const [organization, other] = [
    await server.createOrganization(),
    await server.createOrganization(),
  ];
  const handler = vi.fn(async () => ({}));
  const { getIncidentSummary } = shareLiveReads(server.pool, {
    getIncidentSummary: handler,
  } as never);
  const readSummary = ({ user }: TestMember) => getIncidentSummary({ session: { user } } as never);

  await Promise.all([organization.reviewer, organization.admin].map(readSummary));
  expect(handler).toHaveBeenCalledTimes(1);
  await readSummary(other.admin);
  expect(handler).toHaveBeenCalledTimes(2);
  await submitAssessment(organization);
  await readSummary(organization.admin);
  expect(handler).toHaveBeenCalledTimes(3);
  const request = { headers: { 'cache-control': 'no-cache' } };
  await getIncidentSummary({ session: organization.admin, request } as never);
  expect(handler).toHaveBeenCalledTimes(4);
});

it('returns a change that another instance has just committed', async () => {
  const organization = await server.createOrganization();
  const otherInstance = await startTestServer({ database: server.database });
  onTestFinished(otherInstance.close);
  const getToken = () => organization.reviewer.token;
  const { getIncidentSummary } = createApiClient({ baseUrl: otherInstance.url, getToken });
  const params = { id: organization.incident.id };
  expect(await getIncidentSummary({ params })).toMatchObject({ countedTotal: 0 });

  await submitAssessment(organization);

  expect(await getIncidentSummary({ params })).toMatchObject({ countedTotal: 1 });
});

it("shares neither an admin's drafts nor a reviewer's list with others", async () => {
  const organization = await server.createOrganization();
  const { admin, reviewer, assessor } = organization;
  await sendWrite(admin, createWrite(organization, { status: 'draft' }));
  await sendWrite(admin, createWrite(organization));
  const countListed = async ({ client }: TestMember, status?: 'draft') =>
    (await client.listAssessments({ query: { status } })).assessments.length;

  expect([await countListed(admin, 'draft'), await countListed(reviewer, 'draft')]).toEqual([1, 0]);
  expect([await countListed(reviewer), await countListed(assessor)]).toEqual([1, 0]);
});

it('gives the requests that follow a change one new read, not the running one', async () => {
  const organization = await server.createOrganization();
  let finishFirstRead!: (result: string) => void;
  const handler = vi
    .fn(async () => 'new')
    .mockImplementationOnce(() => new Promise(resolve => (finishFirstRead = resolve)));
  const handlers = shareLiveReads(server.pool, { getIncidentSummary: handler } as never);
  const readSummary = () => handlers.getIncidentSummary({ session: organization.admin } as never);
  const reads = [readSummary()];
  await vi.waitFor(() => expect(handler).toHaveBeenCalled(), 30_000);
  await submitAssessment(organization);

  reads.push(readSummary(), readSummary(), readSummary());
  finishFirstRead('old');

  expect(await Promise.all(reads)).toEqual(['old', 'new', 'new', 'new']);
  expect(handler).toHaveBeenCalledTimes(2);
});
