import type { SqlReader } from '../../mobile/src/database/Database';
import { findAssessments } from '../../mobile/src/repositories/assessmentRepository';
import { listPhotos } from '../../mobile/src/repositories/photoRepository';
import type { LocalAssessment } from '../../mobile/src/types/assessments';
import type { TestPhone } from '../support/phone/testPhone';
import type { SimulationState } from './simulationState';

/** Reads for the model, without counting toward the step's process death. */
export async function inspectPhone<Result>(
  app: TestPhone,
  readRows: (reader: SqlReader) => Promise<Result>,
): Promise<Result> {
  const { storageInterceptor } = app;
  app.storageInterceptor = null;
  const result = await readRows(app.context.database);
  app.storageInterceptor = storageInterceptor;
  return result;
}

export function listLocalRecords(
  state: SimulationState,
  app: TestPhone,
): Promise<LocalAssessment[]> {
  return inspectPhone(app, reader => findAssessments(reader, [...state.recordsById.keys()]));
}

export async function listPhotoIds(app: TestPhone, id: string): Promise<string[]> {
  return (await inspectPhone(app, reader => listPhotos(reader, id))).map(photo => photo.id);
}
