// Rewrites a phone's storage as release 1.0.0 would hold the same work, so that the next launch
// runs the real migrations over queued writes, conflicts and unsent photos.
import SqliteDatabase from 'better-sqlite3';
import { readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { SCHEMA_MIGRATIONS } from '../../mobile/src/database/migrations';
import type { TestPhone } from '../support/phone/testPhone';

const MANIFEST_URL = new URL('../fixtures/releases/1.0.0/manifest.json', import.meta.url);
const RELEASED_NAMES = new Set([
  ...Object.keys(JSON.parse(readFileSync(MANIFEST_URL, 'utf8')).phoneContents.assessments[0]),
  ...['photos', 'photoCount', 'coverPhotoId'],
]);

const SOURCES_BY_TABLE = {
  address_points: 'newer.address_points',
  incidents: 'newer.incidents',
  municipalities: 'newer.municipalities',
  stored_state: `newer.stored_state
    WHERE key IN ('addressDownload', 'deviceId', 'lastSyncAt', 'licenseCache', 'pullCursor')`,
  photos: 'newer.photos WHERE assessment_id IN (SELECT id FROM main.assessments WHERE is_own)',
  unreferenced_photo_files: 'newer.unreferenced_photo_files',
};

function omitNewerProperties(record: object): object {
  const entries = Object.entries(record)
    .filter(([name]) => RELEASED_NAMES.has(name))
    .map(([name, value]) => [
      name,
      name === 'serverAssessment' ? value && omitNewerProperties(value) : value,
    ]);
  return Object.fromEntries(entries);
}

function downgradeDatabase(filePath: string): void {
  const database = new SqliteDatabase(`${filePath}.released`);
  database.pragma('synchronous = OFF');
  database.function('omit_newer', json =>
    JSON.stringify(omitNewerProperties(JSON.parse(String(json)))),
  );
  database.exec(`BEGIN; ${SCHEMA_MIGRATIONS[0]!.join(';')}; PRAGMA user_version = 1; COMMIT`);
  database.prepare('ATTACH ? AS newer').run(filePath);
  database.exec(`
    INSERT INTO main.assessments (id, is_summary, street_key, cell_key, number_key, record)
    SELECT id, 0, street_key, cell_key, number_key, omit_newer(record)
    FROM newer.assessments WHERE is_own ORDER BY rowid;
    INSERT INTO main.assessments (id, is_summary, record)
    SELECT id, 1, omit_newer(record) FROM newer.team_assessments WHERE NOT is_own`);
  for (const [table, source] of Object.entries(SOURCES_BY_TABLE)) {
    const columns = database
      .prepare(`SELECT name FROM pragma_table_info(?, 'main')`)
      .pluck()
      .all(table);
    database.exec(`INSERT INTO main.${table} (${columns}) SELECT ${columns} FROM ${source}`);
  }
  database.close();
  renameSync(database.name, filePath);
}

/** Kills the app of an assessor's `phone`. The caller restarts it. */
export async function downgradePhone(phone: TestPhone): Promise<void> {
  const { getPreferences, getSession } = phone.context;
  const userId = getSession().user.id;
  phone.process.kill();
  await phone.runtime.stop();

  downgradeDatabase(path.join(phone.directory, `aftermark-${userId}.db`));
  const { preferences } = phone.services;
  await preferences.setItem('preferences', JSON.stringify(getPreferences()));
  for (const name of ['device', userId]) await preferences.removeItem(`preferences.${name}`);
}
