import { beforeAll, expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { SEARCH_CASES, SEARCH_RECORDS } from '../../../test/support/data/searchCases';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();
const namesById = new Map<string, string>();
let organization: TestOrganization;

async function findNames(search: string, { client } = organization.reviewer) {
  const { assessments } = await client.listAssessments({ query: { search, order: 'asc' } });
  return assessments.map(({ id }) => namesById.get(id));
}

beforeAll(async () => {
  organization = await server.createOrganization();
  for (const [name, fields] of Object.entries(SEARCH_RECORDS))
    namesById.set((await submitAssessment(organization, fields)).id, name);
});

test.for(SEARCH_CASES)('$query finds $expectedNames', async ({ query, expectedNames }) => {
  expect(await findNames(query)).toEqual(expectedNames);
});

test("the municipality's present name narrows a search, and is not read as a street", async () => {
  const params = { id: organization.municipality.id };
  await organization.admin.client.updateMunicipality({ params, body: { name: 'Cañon Village' } });

  expect(await findNames('canal canon')).toEqual(['canal']);
  expect(await findNames('canal barre')).toEqual([]);
  expect(await findNames('52 Canon St')).toEqual([]);
});

test("an assessor finds nothing by a teammate's contact", async () => {
  const teammate = await server.createMember(organization.id, 'assessor');
  for (const search of ['Munoz', '8025550142']) {
    expect(await findNames(search, organization.assessor)).toEqual(['canal']);
    expect(await findNames(search, teammate)).toEqual([]);
  }
});

test('a property is found by each contact of each visit', async () => {
  const county = await server.createOrganization();
  const { street, lat, lng } = await submitAssessment(county, SEARCH_RECORDS.canal);
  const contact = { contactName: 'Kim Trần', contactPhone: '8025550177' };
  await submitAssessment(county, { street, lat, lng, ...contact });

  for (const search of ['tran', '555-0177', 'munoz', "o'tarrel", '603 555 0199']) {
    const { properties } = await county.reviewer.client.listProperties({ query: { search } });
    expect(properties, search).toMatchObject([{ visitCount: 2 }]);
  }
});
