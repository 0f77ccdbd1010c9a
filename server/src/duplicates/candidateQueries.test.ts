import { expect, it, onTestFinished } from 'vitest';
import { createStreetRows, getStreetPosition } from '../../../test/support/api/addressFiles';
import {
  createPhotoEntry,
  createWrite,
  sendWrite,
  sendWrites,
} from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { reserveChangeSequences } from '../database/changeCounter';
import { createPool } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { createCandidate } from './candidate';
import { findCandidates } from './candidateQueries';

/** PostgreSQL keeps a statement's plan from its sixth call. */
const WARM_UP_CALL_COUNT = 7;
const SCANNED_ROW_COUNT = `SELECT sum(seq_tup_read) AS count FROM pg_stat_xact_user_tables
  WHERE relname IN ('assessments', 'photos')`;

const server = await useTestServer();

it('scans no table that has grown since its first lookups, without ANALYZE', async () => {
  const pool = createPool({ databaseUrl: server.database.url, size: 1 });
  onTestFinished(() => pool.end());
  await pool.query(`ALTER TABLE assessments SET (autovacuum_enabled = false);
    ALTER TABLE photos SET (autovacuum_enabled = false)`);
  const organization = await server.createOrganization();
  const writes = createStreetRows(1_001).map(({ street, eastM }) =>
    createWrite(organization, {
      street,
      ...getStreetPosition(eastM),
      photos: [createPhotoEntry()],
    }),
  );
  const assessment = await sendWrite(organization.assessor, writes.pop()!);

  const countScannedRows = () =>
    runInTransaction(pool, async transaction => {
      await reserveChangeSequences(transaction, organization.id);
      const before = await transaction.query(SCANNED_ROW_COUNT);
      await findCandidates(transaction, {
        incidentId: assessment.incidentId,
        subjects: [createCandidate(assessment, Number.MAX_SAFE_INTEGER)],
        possibleMatchLimit: 8,
        additionalIds: [],
        linkedIds: [assessment.id],
      });
      return (await transaction.query(SCANNED_ROW_COUNT)).rows[0].count - before.rows[0].count;
    });

  for (let index = 0; index < WARM_UP_CALL_COUNT; index++) await countScannedRows();
  while (writes.length > 0) await sendWrites(organization.assessor, writes.splice(0, 100));

  expect(await countScannedRows()).toBe(0);
});
