import { expect } from 'vitest';
import { test } from '../../../test/support/phone/phoneFixtures';
import { signIn } from '../../../test/support/phone/phoneScenarios';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import type { TestMember } from '../../../test/support/server/testServer';
import { updatePreferences } from './preferencesSlice';

const DEFAULTS = { photoUpload: 'any_network', activeIncidentId: null };

async function readPreferencesOf(phone: TestPhone, member: TestMember) {
  await phone.runtime.sessions.signOut();
  await signIn(phone, member);
  return phone.context.getPreferences();
}

test('each user keeps their own incident and "Wi-Fi only", and all share the theme', async ({
  phone,
  organization: { admin, assessor, incident },
}) => {
  const choices = { photoUpload: 'wifi_only', activeIncidentId: incident.id } as const;
  await readPreferencesOf(phone, admin);
  phone.runtime.store.dispatch(updatePreferences({ ...choices, theme: 'dark' }));

  expect(await readPreferencesOf(phone, assessor)).toMatchObject({ ...DEFAULTS, theme: 'dark' });
  await phone.restartApp();
  expect(await readPreferencesOf(phone, admin)).toMatchObject(choices);
});

test('the preferences of release 1.0.0 carry over to its users, and not to a new user', async ({
  phone,
  organization: { admin, assessor, incident, municipality },
}) => {
  const { preferences } = phone.services;
  const sharedEntry = {
    theme: 'dark',
    photoUpload: 'wifi_only',
    activeIncidentId: incident.id,
    lastMunicipalityId: municipality.id,
  };
  for (const name of ['device', assessor.user.id])
    await preferences.removeItem(`preferences.${name}`);
  await preferences.setItem('preferences', JSON.stringify(sharedEntry));

  await phone.restartApp();

  expect(phone.context.getPreferences()).toMatchObject(sharedEntry);
  for (let signInCount = 0; signInCount < 2; signInCount++)
    expect(await readPreferencesOf(phone, admin)).toMatchObject({ ...DEFAULTS, theme: 'dark' });
  expect(await readPreferencesOf(phone, assessor)).toMatchObject(sharedEntry);
});
