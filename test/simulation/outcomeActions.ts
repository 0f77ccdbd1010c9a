import assert from 'node:assert/strict';
import { countUnsentOutcomes, listOutcomes } from '../../mobile/src/repositories/outcomeRepository';
import { listAreaStreets } from '../../mobile/src/usecases/listStreets';
import { recordOutcomes } from '../../mobile/src/usecases/recordOutcomes';
import { retractOutcomes } from '../../mobile/src/usecases/retractOutcomes';
import { createArea, pullOutcomes } from '../support/api/coverage';
import type { StepContext } from './actions';
import type { SimulatedPhone, SimulationState } from './simulationState';

/** What users did with addresses, kept apart from the sync code. */
export interface OutcomeModel {
  /** Recorded and not undone. */
  outcomeIds: Set<string>;
  assigneeIdsByPointId: Map<string, string>;
}

function readAreaStreets({ backend }: SimulationState, { app }: SimulatedPhone) {
  return listAreaStreets(app.context, {
    incidentId: backend.organization.incident.id,
    position: null,
  });
}

export async function markAddress({ state, phone, targetIndex }: StepContext): Promise<void> {
  const { organization, addressPointIds } = state.backend;
  if (phone.app.context.sync.getStatus().licenseState === 'expired') return;
  // Fills the status cache, which every later change then has to invalidate.
  await readAreaStreets(state, phone);
  const outcomeIds = await recordOutcomes(phone.app.context, {
    incidentId: organization.incident.id,
    addressPointIds: addressPointIds.slice(targetIndex % addressPointIds.length),
    outcome: targetIndex % 2 === 0 ? 'no_damage' : 'inaccessible',
  });
  for (const id of outcomeIds) state.outcomes.outcomeIds.add(id);
}

export async function undoOutcome({ state, phone, targetIndex }: StepContext): Promise<void> {
  const { organization, addressPointIds } = state.backend;
  const { context } = phone.app;
  const outcomes = await listOutcomes(context.database, organization.incident.id, addressPointIds);
  const ownOutcomes = outcomes.filter(({ userId }) => userId === phone.member.user.id);
  const outcome = ownOutcomes[targetIndex % ownOutcomes.length];
  if (!outcome) return;
  await retractOutcomes(context, [outcome.id]);
  state.outcomes.outcomeIds.delete(outcome.id);
}

/** The new area takes its points from the earlier ones. */
export async function assignArea({ state, phone, targetIndex }: StepContext): Promise<void> {
  const { organization, addressPointIds } = state.backend;
  const pointIds = addressPointIds.slice(targetIndex % addressPointIds.length);
  await createArea(organization, `Area of ${phone.name}`, pointIds, [phone.member.user.id]);
  for (const id of pointIds) state.outcomes.assigneeIdsByPointId.set(id, phone.member.user.id);
}

/** Holds once the network has recovered and every phone has synced. */
export async function checkOutcomes(state: SimulationState): Promise<void> {
  const { organization, addressPointIds } = state.backend;
  const { outcomes } = await pullOutcomes(organization.admin, organization.incident);
  assert.deepEqual(new Set(outcomes.map(({ id }) => id)), state.outcomes.outcomeIds);
  const toKey = ({ recordedAt, id, outcome }: (typeof outcomes)[number]) =>
    `${recordedAt} ${id} ${outcome}`;
  const getLatestKey = (pointId: string) =>
    outcomes
      .filter(({ addressPointId }) => addressPointId === pointId)
      .map(toKey)
      .sort()
      .at(-1);

  for (const phone of state.phones) {
    const { database } = phone.app.context;
    assert.deepEqual(
      { ...(await countUnsentOutcomes(database)) },
      { pendingCount: 0, refusalCount: 0 },
    );
    const localOutcomes = await listOutcomes(database, organization.incident.id, addressPointIds);
    assert.deepEqual(new Set(localOutcomes.map(toKey)), new Set(outcomes.map(toKey)));

    const latestKeys = addressPointIds
      .filter(id => state.outcomes.assigneeIdsByPointId.get(id) === phone.member.user.id)
      .map(getLatestKey);
    const [street] = (await readAreaStreets(state, phone)).streets;
    assert.deepEqual(
      [street?.addressCount ?? 0, street?.noDamageCount ?? 0, street?.unvisitedCount ?? 0],
      [
        latestKeys.length,
        latestKeys.filter(key => key?.endsWith('no_damage')).length,
        latestKeys.filter(key => !key).length,
      ],
      `${phone.name} shows the wrong progress for its area`,
    );
  }
}
