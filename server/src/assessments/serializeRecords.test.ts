import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createPhotoEntry,
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { reserveChangeSequences } from '../database/changeCounter';
import { createPool } from '../database/pool';
import { runWithCurrentPlans, SIZE_CHECK_INTERVAL_MS } from '../database/preparedPlans';
import { runInTransaction } from '../database/transaction';
import { serializeRecords } from './serializeRecords';

/** PostgreSQL keeps a statement's plan from its sixth call. */
const WARM_UP_CALL_COUNT = 7;
const SCANNED_ROW_COUNT = `SELECT sum(seq_tup_read) AS count FROM pg_stat_xact_user_tables
  WHERE relname IN ('assessments', 'photos')`;

const server = await useTestServer();

it('scans no table that has grown since the statement was planned', async () => {
  const pool = createPool({ databaseUrl: server.database.url, size: 1 });
  onTestFinished(() => pool.end());
  const organization = await server.createOrganization();
  const { id } = await submitAssessment(organization, { photos: [createPhotoEntry()] });
  await pool.query(`ALTER TABLE assessments SET (autovacuum_enabled = false);
    ALTER TABLE photos SET (autovacuum_enabled = false); ANALYZE assessments, photos`);
  const countScannedRows = () =>
    runWithCurrentPlans(pool, async connection => {
      await connection.query('BEGIN');
      const before = await connection.query(SCANNED_ROW_COUNT);
      const format = { name: 'visits', isChecked: true } as const;
      await serializeRecords(connection, format, [id], Number.MAX_SAFE_INTEGER);
      const after = await connection.query(SCANNED_ROW_COUNT);
      await connection.query('COMMIT');
      return after.rows[0].count - before.rows[0].count;
    });
  for (let index = 0; index < WARM_UP_CALL_COUNT; index++)
    expect(await countScannedRows()).toBeGreaterThan(0);

  await sendWrites(
    organization.assessor,
    Array.from({ length: 2_000 }, () =>
      createWrite(organization, { photos: [createPhotoEntry()] }),
    ),
  );
  const laterTimeMs = performance.now() + SIZE_CHECK_INTERVAL_MS;
  const clock = vi.spyOn(performance, 'now').mockReturnValue(laterTimeMs);
  onTestFinished(() => clock.mockRestore());

  expect(await countScannedRows()).toBe(0);
});

it('selects a page again when one of its records is withdrawn before its serialization', async () => {
  const organization = await server.createOrganization();
  const olderRecord = await submitAssessment(organization);
  const withdrawnRecord = await submitAssessment(organization);

  const { pendingPage } = await runInTransaction(server.pool, async transaction => {
    const sequence = await reserveChangeSequences(transaction, organization.id);
    // Of a list's statements, only the serialization reads this table.
    await transaction.query('LOCK TABLE merged_properties');
    await transaction.query(
      `UPDATE assessments SET status = 'draft', is_counted = false, change_sequence = $2 WHERE id = $1`,
      [withdrawnRecord.id, sequence],
    );
    const request = organization.reviewer.client.listAssessments({ query: { limit: 1 } });
    await vi.waitFor(async () => {
      const { rowCount } = await server.pool.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      expect(rowCount).toBe(1);
    }, 30_000);
    return { pendingPage: request };
  });

  expect(await pendingPage).toEqual({ assessments: [olderRecord], cursor: null });
});
