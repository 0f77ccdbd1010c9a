import { createApiClient } from '@aftermark/api-client';
import { LIMITS } from '@aftermark/domain';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  createRevision,
  createWrite,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { pullAllChanges } from '../../../test/support/api/pullChanges';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { createTestDatabase, queryDatabaseServer } from '../../../test/support/server/testDatabase';
import {
  startTestServer,
  type TestMember,
  type TestOrganization,
} from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { reserveChangeSequences } from '../database/changeCounter';
import { runInTransaction } from '../database/transaction';
import { SCOPED_WHOLE_RECORD_CHARACTERS } from './readSyncPage';
import { RECORDS_PER_PULL } from './syncQueries';

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

async function fetchText({ token }: TestMember, path: string): Promise<string> {
  const response = await fetch(`${server.url}${path}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(200);
  return response.text();
}

it('delivers a row whose transaction commits after a pull has passed its time', async () => {
  const { reviewer } = organization;
  const delayedRecord = await submitAssessment(organization);

  const { cursor, laterWrite } = await runInTransaction(server.pool, async transaction => {
    const sequence = await reserveChangeSequences(transaction, organization.id);
    await transaction.query(
      `UPDATE assessments SET designation = 'major', change_sequence = $2 WHERE id = $1`,
      [delayedRecord.id, sequence],
    );
    const pendingWrite = submitAssessment(organization);
    await vi.waitFor(async () => {
      const { rowCount } = await server.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(1);
    }, 30_000);
    return { cursor: (await pullAllChanges(reviewer)).cursor, laterWrite: pendingWrite };
  });
  const later = await laterWrite;

  expect((await pullAllChanges(reviewer, cursor)).assessments).toEqual([
    { ...delayedRecord, designation: 'major' },
    later,
  ]);
});

it('skips no row when records change between the pages of a pull', async () => {
  const { assessor, reviewer } = organization;
  const saved = await sendWrites(
    assessor,
    Array.from({ length: RECORDS_PER_PULL + 10 }, () => createWrite(organization)),
  );
  // One sequence for all, as when one transaction changes the flags of many records.
  await server.pool.query(
    'UPDATE assessments SET change_sequence = (SELECT last_sequence FROM change_counters WHERE org_id = $1) WHERE org_id = $1',
    [organization.id],
  );
  const firstPage = await reviewer.client.pullChanges();
  const approved = await sendReview(reviewer, firstPage.assessments[0]!, 'approve');

  const rest = await pullAllChanges(reviewer, firstPage.cursor);

  expect(firstPage.hasMore).toBe(true);
  expect(rest).toMatchObject({ municipalities: [], incidents: [] });
  expect(rest.assessments.pop()).toEqual(approved);
  const pulledIds = [...firstPage.assessments, ...rest.assessments].map(({ id }) => id);
  expect(pulledIds.sort()).toEqual(saved.map(({ id }) => id).sort());
});

it('does not send a prefetched page after its record was withdrawn', async () => {
  const { assessor, reviewer } = organization;
  const writes = Array.from({ length: RECORDS_PER_PULL + 1 }, () => createWrite(organization));
  const lastRecord = (await sendWrites(assessor, writes)).at(-1)!;
  const { cursor } = await reviewer.client.pullChanges();
  expect((await pullAllChanges(reviewer, cursor)).assessments).toEqual([lastRecord]);

  await sendWrite(assessor, createRevision(lastRecord, { status: 'draft' }));

  expect(await pullAllChanges(reviewer, cursor)).toMatchObject({
    assessments: [],
    deletedAssessmentIds: [lastRecord.id],
  });
});

it('sends a prefetched page in an encoding that its own request accepts', async () => {
  const { assessor, reviewer } = organization;
  const writes = Array.from({ length: RECORDS_PER_PULL + 1 }, () => createWrite(organization));
  const lastRecord = (await sendWrites(assessor, writes)).at(-1)!;
  const fetchPage = (query: string, encoding: string) =>
    fetch(`${server.url}/sync${query}`, {
      headers: { Authorization: `Bearer ${reviewer.token}`, 'Accept-Encoding': encoding },
    });

  for (const [firstEncoding, nextEncoding] of [
    ['gzip', 'gzip'],
    ['br', 'br'],
    ['gzip', 'identity'],
  ] as const) {
    const { cursor } = (await (await fetchPage('', firstEncoding)).json()) as { cursor: string };
    const response = await fetchPage(`?since=${cursor}`, nextEncoding);
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(nextEncoding);
    expect(response.headers.get('vary')).toBe('Accept-Encoding');
    expect(await response.json()).toMatchObject({ assessments: [lastRecord] });
  }
});

it("reports the progress of an incident's pull", async () => {
  const totalCount = RECORDS_PER_PULL + 10;
  const writes = Array.from({ length: totalCount }, () => createWrite(organization));
  await sendWrites(organization.assessor, writes);
  const query = { incidentId: organization.incident.id };

  const { progress, cursor } = await organization.reviewer.client.pullChanges({ query });

  expect(progress).toEqual({ loadedCount: RECORDS_PER_PULL, totalCount });
  expect((await pullAllChanges(organization.reviewer, cursor, query)).progress).toBeUndefined();
});

it('limits the size of a page of long own records', async () => {
  const { assessor } = organization;
  const damageDescription = 'x'.repeat(LIMITS.noteLength);
  const writes = Array.from({ length: 40 }, () => createWrite(organization, { damageDescription }));
  const saved = await sendWrites(assessor, writes);

  const text = await fetchText(assessor, '/sync?scope=own');

  expect(text.length).toBeLessThan(SCOPED_WHOLE_RECORD_CHARACTERS + 2_000);
  expect((await pullAllChanges(assessor, undefined, { scope: 'own' })).assessments).toEqual(saved);
});

it('counts the records that wait for a review or a fix, without excluded ones', async () => {
  const { assessor, reviewer, incident } = organization;
  const writes = Array.from({ length: 5 }, () => createWrite(organization));
  const [approved, returned, excluded] = await sendWrites(assessor, writes);
  await sendReview(reviewer, approved!, 'approve');
  await sendReview(reviewer, returned!, 'return');
  await reviewer.client.setExclusion({ params: excluded!, body: { reason: 'practice' } });

  expect(await reviewer.client.listUnfinishedIncidents()).toEqual({
    incidents: [{ incidentId: incident.id, submittedCount: 2, returnedCount: 1 }],
  });
});

it('responds to a pull without changes in a few hundred bytes', async () => {
  await submitAssessment(organization);
  const { cursor } = await pullAllChanges(organization.assessor);

  const text = await fetchText(organization.assessor, `/sync?since=${cursor}`);

  expect(text.length).toBeLessThan(300);
  expect(JSON.parse(text)).toMatchObject({ cursor, assessments: [] });
});

it('sends no private field to a teammate, and nothing to another organization', async () => {
  const fields = createCompleteFields({
    incidentId: organization.incident.id,
    municipalityId: organization.municipality.id,
  });
  const { id } = await submitAssessment(organization, fields);

  const teammateText = await fetchText(
    await server.createMember(organization.id, 'assessor'),
    '/sync',
  );
  const nonMemberText = await fetchText((await server.createOrganization()).admin, '/sync');

  expect(teammateText).toContain(id);
  expect(teammateText).not.toMatch(/Rosa|8025550142|rosa@|HO-004417|Granite|oxygen|Spanish/);
  expect(nonMemberText).not.toContain(id);
});

it('sends exactly the properties of the record schema', async () => {
  const saved = await submitAssessment(organization);

  for (const path of ['/sync', '/assessments']) {
    expect(JSON.parse(await fetchText(organization.reviewer, path)).assessments).toEqual([saved]);
  }
});

it('restarts the pull on a restored copy of the database', async () => {
  const [database, copy] = await Promise.all([createTestDatabase(), createTestDatabase()]);
  onTestFinished(database.drop);
  onTestFinished(copy.drop);
  const original = await startTestServer({ database });
  onTestFinished(original.close);
  const county = await original.createOrganization();
  const saved = await submitAssessment(county);
  const { cursor } = await pullAllChanges(county.assessor);
  await original.close();
  await copy.drop();
  await queryDatabaseServer(`CREATE DATABASE ${copy.name} TEMPLATE ${database.name}`);
  const restored = await startTestServer({ database: copy });
  onTestFinished(restored.close);
  const client = createApiClient({ baseUrl: restored.url, getToken: () => county.assessor.token });

  expect(await pullAllChanges({ client }, cursor)).toMatchObject({
    restartReason: 'epoch',
    incidents: [county.incident],
    assessments: [saved],
  });
});

it('restarts the pull when the change counter is behind the cursor', async () => {
  const { cursor } = await pullAllChanges(organization.assessor);
  await server.pool.query(
    'UPDATE change_counters SET last_sequence = last_sequence - 1 WHERE org_id = $1',
    [organization.id],
  );

  expect(await pullAllChanges(organization.assessor, cursor)).toMatchObject({
    restartReason: 'epoch',
  });
});
