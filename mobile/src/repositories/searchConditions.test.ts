import { expect } from 'vitest';
import {
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { SEARCH_CASES, SEARCH_RECORDS } from '../../../test/support/data/searchCases';
import { test } from '../../../test/support/phone/phoneFixtures';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import { listOwnAssessments, listReviewQueue } from './assessmentListRepository';
import { listSearchConditions } from './searchConditions';
import { deleteReviewData } from './teamSummaryRepository';

async function countKnownMatches({ context: { database } }: TestPhone, word: string) {
  const [sql, ...parameters] = (await listSearchConditions(database, word, 'municipality_id'))[0]!;
  return (await database.queryRows(`SELECT id FROM known_assessments a WHERE ${sql}`, parameters))
    .length;
}

test.for([
  { role: 'assessor', listPage: listOwnAssessments },
  { role: 'reviewer', listPage: listReviewQueue },
] as const)(
  "each query has its results in the $role's list",
  async ({ role, listPage }, { createPhone, organization }) => {
    const writes = Object.values(SEARCH_RECORDS).map(fields => createWrite(organization, fields));
    await sendWrites(organization.assessor, writes);
    const { database } = (await createPhone({ member: organization[role] })).context;
    const municipalityCases = [
      { query: 'canal barre', expectedNames: ['canal'] },
      { query: '52 Barre St', expectedNames: [] },
    ];

    for (const { query, expectedNames } of [...SEARCH_CASES, ...municipalityCases]) {
      const filter = { incidentId: organization.incident.id, search: query };
      const ids = (await listPage(database, filter, null)).items.map(item => item.id);
      const names = Object.keys(SEARCH_RECORDS).filter((_, index) =>
        ids.includes(writes[index]!.id),
      );
      expect(names, query).toEqual(expectedNames);
    }
  },
);

test("an assessor and a former reviewer find a teammate's address, and no contact", async ({
  createPhone,
  server,
  organization,
}) => {
  await submitAssessment(organization, SEARCH_RECORDS.canal);
  const teammatePhone = await createPhone({
    member: await server.createMember(organization.id, 'assessor'),
  });
  const reviewerPhone = await createPhone({ member: organization.reviewer });
  const { database } = reviewerPhone.context;
  const { items } = await listReviewQueue(database, { incidentId: organization.incident.id }, null);
  expect(items).toMatchObject([{ contactNames: 'José Muñoz, Pat O’Tarrel' }]);

  await database.runTransaction(deleteReviewData);

  for (const phone of [teammatePhone, reviewerPhone]) {
    const counts = ['canal', 'munoz', '0142'].map(word => countKnownMatches(phone, word));
    expect(await Promise.all(counts)).toEqual([1, 0, 0]);
    const rows = await phone.context.database.queryRows('SELECT * FROM team_summaries');
    expect(JSON.stringify(rows)).not.toMatch(/tarrel/i);
  }
});
