import { expect } from 'vitest';
import { test } from '../../../test/support/phone/phoneFixtures';
import { createFields } from '../../../test/support/phone/testPhone';
import { shareDiagnostics } from './shareDiagnostics';

test('shared diagnostics hold counts and no personal data', async ({ phone, organization }) => {
  const { files, sharing } = phone.services;
  const { user, token } = organization.assessor;
  let sharedText = '';
  sharing.shareFile = async ({ uri }) => {
    sharedText = new TextDecoder().decode(await files.readBytes(uri));
  };
  phone.network.setConnection({ isConnected: false });
  await phone.submitAssessment(
    createFields(organization, { street: '7 Quarry Rd', lat: 44.2595, contactName: 'Rosa Peña' }),
  );

  await shareDiagnostics(phone.context);

  expect(sharedText).toContain('Assessments waiting: 1\n');
  expect(sharedText).toMatch(/Database size: \d+ KB/);
  for (const privateValue of [
    'Quarry',
    '44.25',
    'Rosa',
    user.email,
    user.displayName,
    user.id,
    token,
  ]) {
    expect(sharedText).not.toContain(privateValue);
  }
});
