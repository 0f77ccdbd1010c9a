import { DAY_MS, decodePointRuns, EMPTY_AREA_MESSAGE } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createArea,
  createOutcome,
  pullOutcomes,
  requestVisit,
  sendOutcomes,
} from '../support/api/coverage';
import { describeContract } from './contractTargets';

describeContract(createOrganization => {
  async function createCounty() {
    const organization = await createOrganization();
    return { ...organization, pointIds: await organization.importStreet(6) };
  }

  test('a repeated outcome changes nothing, and an unknown point blocks no other', async () => {
    const { assessor, reviewer, incident, pointIds } = await createCounty();
    const outcomes = pointIds.map(id => createOutcome(id));
    const unknown = [createOutcome('7'), createOutcome('not-a-point')];
    const results = await sendOutcomes(assessor, incident, [...unknown, ...outcomes, outcomes[0]!]);
    expect(results.filter(result => result.error)).toMatchObject(
      unknown.map(({ id }) => ({ id, error: { code: 'not_found' } })),
    );
    const pull = await pullOutcomes(reviewer, incident);
    expect(pull.outcomes).toMatchObject(
      outcomes.map(outcome => ({ ...outcome, userName: assessor.user.displayName })),
    );

    await sendOutcomes(assessor, incident, [{ ...outcomes[0]!, outcome: 'inaccessible' }]);
    expect((await pullOutcomes(reviewer, incident, pull.cursor)).outcomes).toEqual([]);
  });

  test('a retraction holds in either order, and only its author can make it', async () => {
    const { assessor, admin, incident, pointIds } = await createCounty();
    const [kept, undone, overtaken] = [0, 0, 1].map(index => createOutcome(pointIds[index]!));
    await sendOutcomes(assessor, incident, [kept!, undone!]);
    await sendOutcomes(assessor, incident, [
      { ...undone!, isRetracted: true },
      { ...overtaken!, isRetracted: true },
    ]);
    await sendOutcomes(assessor, incident, [undone!, overtaken!]);
    const [result] = await sendOutcomes(admin, incident, [{ ...kept!, isRetracted: true }]);

    expect(result!.error?.code).toBe('forbidden');
    expect(await pullOutcomes(admin, incident)).toMatchObject({
      outcomes: [kept],
      retractedIds: [undone!.id, overtaken!.id],
    });
  });

  test('a closed incident takes an outcome, and a future time becomes that of receipt', async () => {
    const { assessor, admin, incident, pointIds } = await createCounty();
    await admin.client.updateIncident({ params: { id: incident.id }, body: { open: false } });
    const startMs = Date.now();
    const recordedAt = new Date(startMs + DAY_MS).toISOString();
    await sendOutcomes(assessor, incident, [createOutcome(pointIds[0]!, { recordedAt })]);
    const [stored] = (await pullOutcomes(assessor, incident)).outcomes;
    expect(Date.parse(stored!.recordedAt)).toBeGreaterThanOrEqual(startMs);
    expect(Date.parse(stored!.recordedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('an area takes its points from another, and a retry does not take them back', async () => {
    const county = await createCounty();
    const { admin, assessor, incident, pointIds } = county;
    const body = {
      id: randomUUID(),
      name: 'North End',
      addressPointIds: pointIds.slice(0, 4),
      assigneeIds: [assessor.user.id],
    };
    const request = { params: { id: incident.id }, body };
    expect(await admin.client.createArea(request)).toMatchObject(body);
    await createArea(county, 'Riverside', pointIds.slice(2));
    await admin.client.createArea(request);

    const { areas } = await assessor.client.pullChanges();
    expect(
      areas.map(area => [area.name, area.assigneeNames, decodePointRuns(area.pointRuns)]).sort(),
    ).toEqual([
      ['North End', [assessor.user.displayName], pointIds.slice(0, 2)],
      ['Riverside', [], pointIds.slice(2)],
    ]);
  });

  test('a stale change of an area names who acted first, and a retry succeeds', async () => {
    const county = await createCounty();
    const { admin, assessor, pointIds } = county;
    const otherAdmin = await county.createMember('admin');
    const { id, version } = await createArea(county, 'North End', pointIds);
    const assignment = { params: { id }, body: { version, assigneeIds: [assessor.user.id] } };
    const assigned = await admin.client.updateArea(assignment);
    expect(await admin.client.updateArea(assignment)).toEqual(assigned);

    const rename = { params: { id }, body: { version, name: 'Uptown' } };
    await expect(otherAdmin.client.updateArea(rename)).rejects.toMatchObject({
      code: 'version_conflict',
      message: `${admin.user.displayName} changed this area first.`,
    });
    const deletion = { params: { id }, query: { version: assigned.version } };
    await admin.client.deleteArea(deletion);
    await admin.client.deleteArea(deletion);
    await expect(otherAdmin.client.updateArea(rename)).rejects.toThrow('deleted this area first');
    expect(await assessor.client.pullChanges()).toMatchObject({
      areas: [],
      deletedReferenceIds: [id],
    });
  });

  test('an area without points, or with an unknown point or member, is refused', async () => {
    const county = await createCounty();
    await expect(createArea(county, 'Empty', [])).rejects.toThrow(EMPTY_AREA_MESSAGE);
    await expect(createArea(county, 'Removed', ['7'])).rejects.toThrow('no longer in the county');
    await expect(createArea(county, 'Unknown', county.pointIds, [randomUUID()])).rejects.toThrow(
      'Choose members',
    );
    expect((await county.admin.client.pullChanges()).areas).toEqual([]);
  });

  test("a visit request's note follows the assignees of its point's area", async () => {
    const county = await createCounty();
    const { admin, assessor, pointIds } = county;
    let since: string | undefined;
    async function pullNotes() {
      const page = await assessor.client.pullChanges({ query: { since } });
      since = page.cursor;
      return page.visitRequests.map(request => request.note);
    }

    const { id } = await requestVisit(county, pointIds[0]!, 'Uses oxygen');
    expect(await pullNotes()).toEqual([null]);
    await createArea(county, 'North End', pointIds, [assessor.user.id]);
    expect(await pullNotes()).toEqual(['Uses oxygen']);
    await createArea(county, 'Riverside', [pointIds[0]!]);
    expect(await pullNotes()).toEqual([null]);
    await admin.client.cancelVisitRequest({ params: { id } });
    expect(await assessor.client.pullChanges({ query: { since } })).toMatchObject({
      visitRequests: [],
      deletedReferenceIds: [id],
    });
  });
});
