import { describe, expect, it } from 'vitest';
import {
  contactEmailSchema,
  phoneExtensionSchema,
  phoneNumberSchema,
  postalCodeSchema,
} from './contactSchemas';
import { normalizeFields } from './normalizeFields';

describe.each([
  {
    name: 'phoneNumberSchema',
    schema: phoneNumberSchema,
    validInputs: [
      ['8025550142', '8025550142'],
      ['+1 (802) 555-0142', '8025550142'],
      ['802.555.0142', '8025550142'],
      ['1-802-555-0142', '8025550142'],
      ['\u202a(802) 555\u20110142\u202c', '8025550142'],
    ],
    invalidInputs: [
      '802555014',
      '80255501423',
      '+44 20 7946 0958',
      '+1 802 555 014',
      '555-0142 x123',
      '802-555-0142 ext.',
      '802-555-0142 or 0143',
      '802-555-0142, 802-555-0143',
      '8025550142, 8025550143',
    ],
  },
  {
    name: 'phoneExtensionSchema',
    schema: phoneExtensionSchema,
    validInputs: [
      ['007', '007'],
      ['Ext. 204', '204'],
    ],
    invalidInputs: ['front desk', '123456789'],
  },
  {
    name: 'postalCodeSchema',
    schema: postalCodeSchema,
    validInputs: [
      [' 05641 ', '05641'],
      ['05641-1234', '05641-1234'],
      ['056411234', '05641-1234'],
      ['05641 – 1234', '05641-1234'],
    ],
    invalidInputs: ['5641', '056412', '05641-12', 'K1A 0B1'],
  },
  {
    name: 'contactEmailSchema',
    schema: contactEmailSchema,
    validInputs: [
      ['  rosa@example.com ', 'rosa@example.com'],
      ["o'neil+flood@mail.example.org", "o'neil+flood@mail.example.org"],
      ['peña@example.com', 'peña@example.com'],
    ],
    invalidInputs: ['rosa', 'rosa@example', 'rosa @example.com', 'a@b.com, c@d.com', 'a@b..com'],
  },
])('$name', ({ schema, validInputs, invalidInputs }) => {
  it.each(validInputs)('normalizes %j to %j', (text, expectedText) => {
    expect(schema.parse(text)).toBe(expectedText);
  });

  it.each(invalidInputs)('rejects %j with an instruction', text => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toMatch(/^Enter a/);
  });

  it.each(['', '  ', null, undefined])('reads %j as unknown', text => {
    expect(schema.parse(text)).toBeNull();
  });
});

it.each([
  ['(802) 555-0142 ext. 204', '204'],
  ['802-555-0142 x11', '11'],
  ['8025550142X11', '11'],
  ['+1 802 555 0142, Extension: 007', '007'],
  ['802.555.0142 (ext 5)', '5'],
  ['8025550142,,204', '204'],
  ['802-555-0142 #3', '3'],
  ['+1-802-555-0142;ext=204', '204'],
  ['802,555,0142', null],
])('moves the extension of %j to its own field', (text, contactPhoneExtension) => {
  expect(normalizeFields({ contactPhone: phoneNumberSchema.parse(text) })).toMatchObject({
    contactPhone: '8025550142',
    contactPhoneExtension,
  });
});
