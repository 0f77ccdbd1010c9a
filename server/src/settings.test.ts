import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres:///aftermark?host=/var/run/postgresql',
  PORT: '8080',
  PUBLIC_URL: 'https://damage.example.gov/',
  MEDIA_DIRECTORY: '/var/lib/aftermark',
  SMTP_URL: 'smtp://relay.example.gov:25',
  MAIL_FROM: 'Aftermark <aftermark@example.gov>',
};

test('six settings are enough, and no proxy is trusted by default', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    port: 8080,
    publicUrl: 'https://damage.example.gov',
    trustProxy: 0,
  });
});

test.each(Object.keys(ENVIRONMENT))('the error for an empty environment names %s', name => {
  expect(() => parseSettings({})).toThrow(`${name} is not set: it must be`);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.gov/aftermark'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'http://damage.example.gov'],
  ['PUBLIC_URL', 'https://example.gov/aftermark'],
  ['SMTP_URL', 'relay.example.gov:25'],
  ['MAIL_FROM', 'County EOC'],
  ['TRUST_PROXY', 'true'],
  ['MAP_TILE_URL', 'https://tiles.example.gov/map.png'],
])('%s=%s is refused without repeating the value', (name, value) => {
  const parseInvalidSettings = () => parseSettings({ ...ENVIRONMENT, [name]: value });
  expect(parseInvalidSettings).toThrow(`${name} is invalid: it must be`);
  expect(parseInvalidSettings).not.toThrow(value);
});

test.each([
  [{ PUBLIC_URL: 'http://localhost:3000' }, { publicUrl: 'http://localhost:3000' }],
  [{ TRUST_PROXY: '2' }, { trustProxy: 2 }],
  [{ TRUST_PROXY: 'loopback, 10.0.0.0/8' }, { trustProxy: ['loopback', '10.0.0.0/8'] }],
  [{ MAP_TILE_URL: '' }, { mapTileUrl: undefined }],
  [
    { MAP_TILE_URL: 'https://{s}.example.gov/{z}/{x}/{y}' },
    { mapTileUrl: 'https://{s}.example.gov/{z}/{x}/{y}' },
  ],
])('accepts %o', (variables, expected) => {
  expect(parseSettings({ ...ENVIRONMENT, ...variables })).toMatchObject(expected);
});
