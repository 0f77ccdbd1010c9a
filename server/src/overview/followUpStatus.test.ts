import type { RequestInput } from '@aftermark/api-client';
import { LIMITS, type Assessment } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createRevision,
  createTransitions,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import { fetchFollowUp, setFollowUpStatus, URGENT_NEED } from '../../../test/support/api/followUp';
import { decideVisits, sendExclusion, sendUndo } from '../../../test/support/api/properties';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const HOUSE = { street: '52 Canal St', lat: 44.26, lng: -72.57 };
const OTHER_HOUSE = { street: '9 Mill Rd', lat: 44.26, lng: -72.5701 };
const OXYGEN: Partial<TestWrite> = { specialNeedsCategories: ['oxygen'] };
const DIALYSIS: Partial<TestWrite> = { specialNeedsCategories: ['dialysis'] };

const server = await useTestServer();
let organization: TestOrganization;
let reviewer: TestOrganization['reviewer'];

beforeEach(async () => {
  organization = await server.createOrganization();
  ({ reviewer } = organization);
});

function submitVisit(overrides?: Partial<TestWrite>) {
  return submitAssessment(organization, { ...HOUSE, ...overrides });
}

async function submitResolvedVisit(overrides = OXYGEN) {
  const visit = await submitVisit(overrides);
  await setFollowUpStatus(reviewer, visit, 'resolved', 'Generator delivered');
  return visit;
}

async function editVisit(visit: Assessment, overrides: Partial<TestWrite>) {
  const returned = await sendReview(reviewer, await fetchAssessment(reviewer, visit), 'return');
  const transitions = createTransitions('returned', 'submitted');
  const revision = createRevision(returned, { status: 'submitted', transitions, ...overrides });
  return sendWrite(organization.assessor, revision);
}

function correctVisit(visit: Assessment, overrides?: Partial<TestWrite>) {
  const identity = { id: randomUUID(), version: 0, supersedesId: visit.id };
  return sendWrite(organization.admin, createRevision(visit, { ...identity, ...overrides }));
}

async function fetchStatus(visit: { id: string }) {
  return (await fetchFollowUp(reviewer, visit)).status;
}

function fetchPage(query?: RequestInput<'listFollowUpEntries'>['query']) {
  return reviewer.client.listFollowUpEntries({ params: { id: organization.incident.id }, query });
}

describe('an update', () => {
  it('stores who, when and the note as typed, for one list', async () => {
    const note = `=1+1 <b>"O'Neil"</b>\n$1; --`;
    const visit = await submitVisit({ ...OXYGEN, environmentalIssues: ['mold'] });
    const startTimeMs = Date.now();

    await setFollowUpStatus(reviewer, visit, 'contacted', note);
    await setFollowUpStatus(organization.admin, visit, 'resolved', ' ');

    const [entry] = (await fetchPage()).entries;
    expect(entry).toMatchObject({
      status: 'resolved',
      updates: [
        { status: 'resolved', note: null, userName: organization.admin.user.displayName },
        { status: 'contacted', note, userName: reviewer.user.displayName },
      ],
    });
    expect(Date.parse(entry!.updates[1]!.at)).toBeGreaterThanOrEqual(startTimeMs);
    expect((await fetchPage({ list: 'environmental_issue' })).entries).toMatchObject([
      { status: 'open', updates: [] },
    ]);
    expect(await fetchAssessment(organization.assessor, visit)).toEqual(visit);
  });

  it('is not applied again by a retry, also after a colleague has acted', async () => {
    const { id } = await submitVisit(OXYGEN);
    const { version } = await fetchFollowUp(reviewer, { id });
    const sendUpdate = () =>
      reviewer.client.updateFollowUp({ params: { id }, body: { version, status: 'contacted' } });

    await Promise.all([sendUpdate(), sendUpdate()]);
    await setFollowUpStatus(organization.admin, { id }, 'resolved');
    await sendUpdate();

    expect((await fetchFollowUp(reviewer, { id })).updates).toMatchObject([
      { status: 'resolved' },
      { status: 'contacted' },
    ]);
  });

  it('is refused when stale, with who acted first or that the needs changed', async () => {
    const { id } = await submitVisit(OXYGEN);
    const sendUpdate = ({ version }: { version: string }) =>
      reviewer.client.updateFollowUp({ params: { id }, body: { version, status: 'resolved' } });

    const firstEntry = await fetchFollowUp(reviewer, { id });
    await setFollowUpStatus(organization.admin, { id }, 'contacted');
    await expect(sendUpdate(firstEntry)).rejects.toMatchObject({
      code: 'version_conflict',
      message: expect.stringContaining(`${organization.admin.user.displayName} acted first`),
    });

    const secondEntry = await fetchFollowUp(reviewer, { id });
    await submitVisit(DIALYSIS);
    await expect(sendUpdate(secondEntry)).rejects.toThrow('The needs of this property changed');

    const thirdEntry = await fetchFollowUp(reviewer, { id });
    await submitVisit();
    await sendUpdate(thirdEntry);
    expect(await fetchStatus({ id })).toBe('resolved');
  });

  it('is refused with a long note, and for a property that has left the list', async () => {
    const { id } = await submitVisit(OXYGEN);
    const { version } = await fetchFollowUp(reviewer, { id });
    const longNote = 'x'.repeat(LIMITS.followUpNoteLength + 1);
    await expect(setFollowUpStatus(reviewer, { id }, 'resolved', longNote)).rejects.toMatchObject({
      fieldErrors: { note: 'Use at most 1,000 characters.' },
    });

    await sendExclusion(reviewer, { id }, 'practice');

    await expect(
      reviewer.client.updateFollowUp({ params: { id }, body: { version, status: 'resolved' } }),
    ).rejects.toThrow('no longer on the list');
  });
});

describe('a resolved entry', () => {
  type Change = (visit: Assessment) => Promise<unknown>;

  it.each<[string, Change]>([
    ['a later visit without needs', () => submitVisit()],
    ['a later visit with the same need', () => submitVisit(OXYGEN)],
    [
      'a confirmed repeat visit',
      async visit => decideVisits(reviewer, [await submitVisit(OXYGEN), visit]),
    ],
    ['an edit of another field', visit => editVisit(visit, { designation: 'major' })],
    ['an approval', visit => sendReview(reviewer, visit, 'approve')],
    ['a correction', visit => correctVisit(visit, { street: '25 Canal St' })],
    ['a no-damage exclusion', visit => sendExclusion(reviewer, visit, 'no_damage')],
    [
      'a merge with a property without needs',
      async visit => {
        const repeatVisit = await submitVisit(OXYGEN);
        await decideVisits(reviewer, [repeatVisit, visit, await submitVisit(OTHER_HOUSE)]);
      },
    ],
  ])('stays resolved after %s', async (_name, applyChange) => {
    await applyChange(await submitResolvedVisit());

    expect((await fetchPage()).entries).toMatchObject([
      { status: 'resolved', hasNewNeed: false, updates: [{ note: 'Generator delivered' }] },
    ]);
  });

  it.each<[string, Change]>([
    ['a later visit with another need', () => submitVisit(DIALYSIS)],
    ['a later visit that finds no power', () => submitVisit({ utilities: ['electric'] })],
    ['an edit', visit => editVisit(visit, { specialNeedsCategories: ['oxygen', 'mobility'] })],
    ['a correction with another need', visit => correctVisit(visit, DIALYSIS)],
    [
      'a merge with an open entry of the same need',
      async visit =>
        decideVisits(reviewer, [visit, await submitVisit({ ...OTHER_HOUSE, ...OXYGEN })]),
    ],
    [
      'an edit that moves an open entry to its address',
      async () => editVisit(await submitAssessment(organization, OXYGEN), HOUSE),
    ],
    [
      'a correction that moves an open entry to its address',
      async () => correctVisit(await submitAssessment(organization, OXYGEN), HOUSE),
    ],
  ])('is reopened by %s, until it is resolved again', async (_name, applyChange) => {
    const visit = await submitResolvedVisit();

    await applyChange(visit);

    expect((await fetchPage()).entries).toMatchObject([
      { status: 'open', hasNewNeed: true, updates: [{ note: 'Generator delivered' }] },
    ]);
    await setFollowUpStatus(reviewer, visit, 'resolved');
    expect(await fetchStatus(visit)).toBe('resolved');
  });

  it('stays resolved after a merge with an unlisted property that also has no power', async () => {
    const visit = await submitResolvedVisit({ ...OXYGEN, utilities: ['electric'] });

    await decideVisits(reviewer, [
      visit,
      await submitVisit({ ...OTHER_HOUSE, utilities: ['electric'] }),
    ]);

    expect(await fetchStatus(visit)).toBe('resolved');
  });

  it('is reopened by another note under "Other", and not by the same note', async () => {
    const createNeed = (specialNeedsNote: string): Partial<TestWrite> => ({
      specialNeedsCategories: ['other'],
      specialNeedsNote,
    });
    const visit = await submitResolvedVisit(createNeed('Needs a ramp'));

    await submitVisit(createNeed('needs a  ramp'));
    expect(await fetchStatus(visit)).toBe('resolved');
    await submitVisit(createNeed('Out of insulin'));
    expect(await fetchStatus(visit)).toBe('open');
  });

  it('keeps its status in a separation, except for a visit that no update covered', async () => {
    const firstVisit = await submitVisit(DIALYSIS);
    const secondVisit = await submitResolvedVisit();
    const laterVisit = await submitVisit(OXYGEN);
    const visits = [firstVisit, secondVisit, laterVisit];

    await decideVisits(reviewer, ...visits.map(visit => [visit]));

    expect(await Promise.all(visits.map(fetchStatus))).toEqual(['resolved', 'resolved', 'open']);
    await editVisit(firstVisit, OXYGEN);
    expect(await fetchStatus(firstVisit)).toBe('open');
  });

  it('takes the status of a contacted entry that merges with it, until Undo', async () => {
    const contactedVisit = await submitVisit({ ...OTHER_HOUSE, ...OXYGEN });
    await setFollowUpStatus(reviewer, contactedVisit, 'contacted');
    const resolvedVisit = await submitResolvedVisit();

    const { group } = await decideVisits(reviewer, [resolvedVisit, contactedVisit]);
    expect((await fetchPage()).entries).toMatchObject([
      { status: 'contacted', updates: [{ status: 'contacted' }, { status: 'resolved' }] },
    ]);

    await sendUndo(reviewer, group);
    expect(await fetchStatus(resolvedVisit)).toBe('resolved');
    expect(await fetchStatus(contactedVisit)).toBe('contacted');
  });
});

it('filters by urgency and status, and the overview has the same counts', async () => {
  const submitAt = (street: string, fields: Partial<TestWrite>) =>
    submitAssessment(organization, { street, ...fields });
  await setFollowUpStatus(reviewer, await submitAt('1 Elm St', URGENT_NEED), 'resolved');
  await setFollowUpStatus(reviewer, await submitAt('2 Elm St', URGENT_NEED), 'contacted');
  await submitAt('3 Elm St', URGENT_NEED);
  await submitAt('4 Elm St', { ...OXYGEN, environmentalIssues: ['asbestos'] });
  const listHouseNumbers = async (query?: Parameters<typeof fetchPage>[0]) =>
    (await fetchPage(query)).entries.map(entry => parseInt(entry.street!));

  expect(await listHouseNumbers()).toEqual([2, 3, 4, 1]);
  expect(await listHouseNumbers({ status: 'open' })).toEqual([3, 4]);
  expect(await listHouseNumbers({ status: 'unresolved' })).toEqual([2, 3, 4]);
  expect(await listHouseNumbers({ status: 'unresolved', urgent: true })).toEqual([2, 3]);
  expect(await listHouseNumbers({ urgent: false })).toEqual([4]);
  expect((await fetchPage({ status: 'open', urgent: true })).countByStatus).toEqual({
    unresolved: 2,
    open: 1,
    contacted: 1,
    resolved: 1,
    all: 3,
  });
  expect(
    await reviewer.client.getIncidentSummary({ params: { id: organization.incident.id } }),
  ).toMatchObject({
    specialNeedsCount: 4,
    followUp: {
      special_needs: { unresolvedCount: 3, urgentCount: 2 },
      environmental_issue: { unresolvedCount: 1, urgentCount: 1 },
    },
  });
});
