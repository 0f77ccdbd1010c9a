import { expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { invitationFormSchema, parseEmailList } from './emailList';

const EMAILS = ['dana@alder.gov', "kim.o'brien@example.org"];

it.each(
  Object.entries({
    Outlook: `Reyes, Dana <Dana@Alder.gov>; 'Kim O'Brien' <kim.o'brien@example.org>;`,
    'Outlook contacts': `Dana (dana@alder.gov) <dana@alder.gov>; 'kim.o'brien@example.org'`,
    'a forwarded header': `To: Dana [mailto:dana@alder.gov]\r\nCc: kim.o'brien@example.org<mailto:kim.o'brien@example.org>`,
    Gmail: `"Reyes; Dana" <dana@alder.gov>, "old@example.org" <kim.o'brien@example.org>, `,
    'a column with a header': `E-mail\r\ndana@alder.gov\r\n\r\nkim.o’brien@example.org\r\n`,
    'spreadsheet rows': `Name\tEmail\nDana Reyes\tdana@alder.gov\t555-0142\n\t\nKim\tkim.o'brien@example.org`,
    'CSV rows': `"Reyes, Dana","dana@alder.gov"\n,,\nKim,kim.o'brien@example.org`,
    'a sentence': `Please add dana@alder.gov and kim.o'brien@example.org.`,
    'repeats and invisible characters': `\u202adana@alder.gov\u202c\u00a0DANA@ALDER.GOV kim.o'brien@example.org\u200b`,
  }),
)('parses %s', (_source, text) => {
  expect(parseEmailList(text)).toEqual({ emails: EMAILS, invalidEntries: [] });
});

it('reports each entry without a valid address', () => {
  expect(
    parseEmailList('Sam Ortiz; dana@alder.gov, kim.example.org, lee@example\nRay\t555-0177'),
  ).toEqual({
    emails: ['dana@alder.gov'],
    invalidEntries: ['Sam Ortiz', 'kim.example.org', 'lee@example', 'Ray 555-0177'],
  });
});

it.each([LIMITS.invitationsPerRequest + 1, 100_000])('refuses a list of %i addresses', length => {
  const emailList = Array.from({ length }, (_, index) => `member${index}@example.org`).join('\n');
  const { error } = invitationFormSchema.safeParse({ emailList, role: 'assessor' });
  expect(error?.issues).toMatchObject([{ message: 'Invite up to 200 people at a time.' }]);
});
