import { randomBytes } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import manifest from '../../../mobile/package.json';
import { isDiskFullError } from '../../../mobile/src/services/storageErrors';
import { fetchAssessment } from '../../support/api/assessmentWrites';
import { test } from '../../support/phone/phoneFixtures';
import { reconnectPhone } from '../../support/phone/phoneScenarios';
import { createFields, type TestPhone } from '../../support/phone/testPhone';

function getFileName({ context }: TestPhone): string {
  return `aftermark-${context.getSession().user.id}.db`;
}

test('the phone runs on SQLCipher, and has no setting that the addon omits', async ({ phone }) => {
  expect(manifest['op-sqlite']).toEqual({ sqlcipher: true });
  expect(await phone.context.database.queryRows('PRAGMA compile_options')).toEqual(
    expect.arrayContaining([{ compile_options: 'HAS_CODEC' }, { compile_options: 'TEMP_STORE=3' }]),
  );
});

test('neither the database nor its log holds readable text', async ({ phone, organization }) => {
  await phone.saveDraft(createFields(organization, { contactName: 'Maria Alvarez' }));

  const fileNames = readdirSync(phone.directory).filter(name => name.includes('.db'));
  expect(fileNames).toContain(`${getFileName(phone)}-wal`);
  for (const fileName of fileNames) {
    const content = readFileSync(path.join(phone.directory, fileName), 'latin1');
    expect(content.match(/SQLite format|CREATE TABLE|Maria Alvarez/)?.[0]).toBeUndefined();
  }
});

test.for([
  ['a wrong key', randomBytes(32).toString('hex'), 'file is not a database'],
  ['a missing key', null, 'no encryption key'],
] as const)(
  '%s is refused and deletes nothing',
  async ([, invalidKey, expectedMessage], { phone, organization }) => {
    const { keychain } = phone.services;
    const filePath = path.join(phone.directory, getFileName(phone));
    const keychainKey = `key.${getFileName(phone)}`;
    const encryptionKey = (await keychain.getItem(keychainKey))!;
    phone.network.setConnection({ isConnected: false });
    const id = await phone.submitAssessment(createFields(organization));
    await phone.restartApp({ shouldRestoreSession: false });
    const content = readFileSync(filePath);

    await (invalidKey
      ? keychain.setItem(keychainKey, invalidKey)
      : keychain.removeItem(keychainKey));
    await phone.restartApp();

    expect(phone.runtime.sessions.getContext()).toBeNull();
    expect(String(phone.reportedErrors.pop())).toContain(expectedMessage);
    expect(readFileSync(filePath).equals(content)).toBe(true);
    expect(await keychain.getItem(keychainKey)).toBe(invalidKey);

    await keychain.setItem(keychainKey, encryptionKey);
    await phone.restartApp();
    expect(await reconnectPhone(phone)).toBeNull();
    expect(await fetchAssessment(organization.admin, { id })).toMatchObject({
      status: 'submitted',
    });
  },
);

test("op-sqlite's error for a full disk is recognized, and the next save works", async ({
  phone,
  organization,
}) => {
  const { database } = phone.context;
  // SQLite raises the limit to the current size.
  await database.queryRows('PRAGMA max_page_count = 1');
  await expect(
    database.runTransaction(({ execute }) =>
      execute('CREATE TABLE padding AS SELECT zeroblob(1e7)'),
    ),
  ).rejects.toSatisfy(isDiskFullError);

  await database.queryRows('PRAGMA max_page_count = 1000000');
  const id = await phone.saveDraft(createFields(organization));
  expect(await phone.findAssessment(id)).toMatchObject({ status: 'draft' });
});

test('a file that the SQLCipher of release 1.0.0 wrote still opens', async ({ createPhone }) => {
  const { directory, services } = await createPhone();
  const fileName = 'sqlcipher-4.21.0.db';
  copyFileSync(path.join(import.meta.dirname, fileName), path.join(directory, fileName));

  const connection = await services.sql.openDatabase(fileName, 'ab'.repeat(32));

  expect(await connection.execute('SELECT * FROM contacts')).toEqual([{ name: 'Rosa Peña' }]);
  await connection.close();
});
