import { createEmptyFields, toFormDraft } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { test } from '../../../test/support/phone/phoneFixtures';
import { createFields } from '../../../test/support/phone/testPhone';
import { updatePreferences } from '../store/preferencesSlice';
import { openAssessmentForm } from './openAssessmentForm';

test('a new form starts at the last used municipality, else the first active one, and stores nothing', async ({
  organization,
  phone,
}) => {
  const { admin, incident, municipality } = organization;
  const berlin = await admin.client.createMunicipality({
    body: { name: 'Berlin', county: 'Washington County', lat: 44.21, lng: -72.58 },
  });
  await phone.runSync();
  const request = { assessmentId: randomUUID(), activeIncidentId: incident.id };
  const openFields = async () => (await openAssessmentForm(phone.context, request)).state.values;
  expect(await openFields()).toMatchObject({ municipalityId: municipality.id });

  phone.runtime.store.dispatch(updatePreferences({ lastMunicipalityId: berlin.id }));
  expect(await openFields()).toMatchObject({
    municipalityId: berlin.id,
    lat: berlin.lat,
    locationSource: 'municipality_center',
  });

  await admin.client.updateMunicipality({ params: { id: berlin.id }, body: { active: false } });
  await phone.runSync();
  expect(await openFields()).toMatchObject({ municipalityId: municipality.id });
  expect(await phone.findAssessment(request.assessmentId)).toBeNull();
});

test('a template keeps the municipality, or the address and type, and nothing else', async ({
  organization: { incident, municipality },
  phone,
}) => {
  const previous = createCompleteFields({
    incidentId: incident.id,
    municipalityId: municipality.id,
  });
  const assessmentId = await phone.submitAssessment(previous);
  const openFields = async (kind: 'next_property' | 'another_unit') => {
    const request = {
      assessmentId: randomUUID(),
      activeIncidentId: incident.id,
      template: { assessmentId, kind },
    };
    return toFormDraft((await openAssessmentForm(phone.context, request)).state).fields;
  };
  const blankFields = { ...createEmptyFields(incident.id), municipalityId: municipality.id };
  const { street, postalCode, lat, lng, locationAccuracyM, addressStatus } = previous;

  expect(await openFields('another_unit')).toEqual({
    ...blankFields,
    street,
    postalCode,
    lat,
    lng,
    locationAccuracyM,
    addressStatus,
    structureType: 'residential',
    dwellingType: 'multi_family',
  });
  expect(await openFields('next_property')).toEqual({
    ...blankFields,
    lat: municipality.lat,
    lng: municipality.lng,
    locationSource: 'municipality_center',
  });
});

test('a submitted record does not open in the form', async ({ organization, phone }) => {
  const assessmentId = await phone.submitAssessment(createFields(organization));
  await expect(
    openAssessmentForm(phone.context, { assessmentId, activeIncidentId: null }),
  ).rejects.toMatchObject({ code: 'not_editable' });
});
