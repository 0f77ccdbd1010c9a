import { describe, expect, it } from 'vitest';
import { getFieldErrors } from '../primitives';
import { incidentFormSchema, municipalityFormSchema, toIncidentFormValues } from './adminForms';

describe('municipalityFormSchema', () => {
  const values = { name: 'Millbrook', county: 'Alder County', lat: '44.26° N' };

  it.each(['-72.57', ' −72.57 ', '72.57° W', '72.57w', '-72,57'])('reads the longitude %j', lng => {
    expect(municipalityFormSchema.parse({ ...values, lng })).toMatchObject({
      lat: 44.26,
      lng: -72.57,
    });
  });

  it.each(['', 'west', '181', '72.57 N', '44.26, -72.57'])('refuses the longitude %j', lng => {
    const { error } = municipalityFormSchema.safeParse({ ...values, lng });
    expect(getFieldErrors(error!)).toEqual({ lng: 'Enter a longitude from -180 to 180.' });
  });
});

describe('incidentFormSchema', () => {
  const fields = {
    name: 'Mill River Flood',
    hazardType: 'flood',
    startDate: '2027-07-09',
    population: 59_807,
    perCapitaIndicator: 472,
  } as const;
  const values = toIncidentFormValues({ ...fields, id: '', orgId: '', open: true }, 0);

  it('parses the form values of an incident back to its fields', () => {
    expect(incidentFormSchema.parse(values)).toEqual(fields);
  });

  it('reads blank report figures as null', () => {
    const parsed = incidentFormSchema.parse({ ...values, population: '', perCapitaIndicator: ' ' });
    expect(parsed).toMatchObject({ population: null, perCapitaIndicator: null });
  });

  it.each(['7/9/2027', '07-09-27', ' 2027-07-09 '])('reads the start date %j', startDate => {
    expect(incidentFormSchema.parse({ ...values, startDate }).startDate).toBe('2027-07-09');
  });

  it.each(['', '2/30/2027', '13/1/2027', 'July'])('refuses the start date %j', startDate => {
    const { error } = incidentFormSchema.safeParse({ ...values, startDate });
    expect(getFieldErrors(error!)).toEqual({ startDate: 'Enter a date like 07/10/2027.' });
  });
});
