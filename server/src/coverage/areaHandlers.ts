import {
  decideAreaChange,
  decodePointRuns,
  type AreaChange,
  type areaRoutes,
  type StoredArea,
  type SurveyArea,
  type User,
} from '@aftermark/domain';
import { commitChange } from '../database/changeCounter';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listMembers } from '../users/userQueries';
import {
  findStoredArea,
  insertEmptyArea,
  listAreas,
  replaceAreaPoints,
  updateAreaRow,
  type AreaWriter,
} from './areaQueries';
import { findExistingPointIds } from './pointQueries';
import { resendAreaRequests } from './visitRequestQueries';

type AreaContent = Omit<AreaChange, 'version'>;

async function assertReferencesExist(
  { transaction, user }: AreaWriter,
  { addressPointIds = [], assigneeIds = [] }: AreaContent,
): Promise<void> {
  const pointIds = await findExistingPointIds(transaction, user.orgId, addressPointIds);
  if (addressPointIds.some(id => !pointIds.has(id))) {
    throw createFieldError(
      'addressPointIds',
      "Some of these addresses are no longer in the county's list. Select the addresses again.",
    );
  }
  const memberIds = new Set((await listMembers(transaction, user.orgId)).map(({ id }) => id));
  if (assigneeIds.some(id => !memberIds.has(id))) {
    throw createFieldError('assigneeIds', 'Choose members of your team.');
  }
}

async function writeArea(
  writer: AreaWriter,
  area: Pick<SurveyArea, 'id' | 'incidentId'>,
  content: AreaContent,
): Promise<void> {
  const { transaction, changeSequence } = writer;
  await assertReferencesExist(writer, content);
  // The readers of a request's note change at the points that the area had, and at those it has.
  await resendAreaRequests(transaction, area.id, changeSequence);
  const pointIds = content.isDeleted ? [] : content.addressPointIds;
  if (pointIds) {
    const reducedAreaIds = await replaceAreaPoints(transaction, area, [...new Set(pointIds)]);
    for (const areaId of reducedAreaIds) await updateAreaRow(writer, areaId, {});
    await resendAreaRequests(transaction, area.id, changeSequence);
  }
  await updateAreaRow(writer, area.id, content);
}

function toSurveyArea({ isDeleted, updatedByName, ...area }: StoredArea): SurveyArea {
  return area;
}

export function createAreaHandlers(context: ServerContext): HandlersFor<typeof areaRoutes> {
  function changeArea(user: User, areaId: string, change: AreaChange): Promise<StoredArea> {
    return commitChange(context, user.orgId, async (transaction, changeSequence) => {
      const stored = requireFound(await findStoredArea(transaction, user.orgId, areaId));
      const decision = decideAreaChange(stored, change);
      if (decision.kind === 'conflict') throw new HttpError('version_conflict', decision.message);
      if (decision.kind === 'unchanged') return stored;
      await writeArea({ transaction, user, changeSequence }, stored, change);
      return (await findStoredArea(transaction, user.orgId, areaId))!;
    });
  }

  return {
    async listAreas({ session: { user }, params }) {
      await requireIncident(context.pool, user.orgId, params.id);
      return { areas: await listAreas(context.pool, params.id) };
    },

    createArea({ session: { user }, params: { id: incidentId }, body: { id, ...content } }) {
      return commitChange(context, user.orgId, async (transaction, changeSequence) => {
        await requireIncident(transaction, user.orgId, incidentId);
        const writer = { transaction, user, changeSequence };
        const isNew = await insertEmptyArea(writer, incidentId, id);
        if (isNew) await writeArea(writer, { id, incidentId }, content);
        const stored = await findStoredArea(transaction, user.orgId, id);
        if (stored?.incidentId !== incidentId) throw new HttpError('not_found');
        const decision = decideAreaChange(stored, { version: stored.version });
        if (decision.kind === 'conflict') throw new HttpError('version_conflict', decision.message);
        return { ...toSurveyArea(stored), addressPointIds: decodePointRuns(stored.pointRuns) };
      });
    },

    async updateArea({ session, params, body }) {
      return toSurveyArea(await changeArea(session.user, params.id, body));
    },

    async deleteArea({ session, params, query }) {
      await changeArea(session.user, params.id, { ...query, isDeleted: true });
      return {};
    },
  };
}
