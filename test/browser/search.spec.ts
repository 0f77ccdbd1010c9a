import { submitAssessment } from '../support/api/assessmentWrites';
import { SEARCH_RECORDS } from '../support/data/searchCases';
import { getBodyRows } from './support/dashboard';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const RESULTS_BY_QUERY = {
  '#2': /66 Prospect Street, Apt 2.*Ana Cañizal/,
  'Munoz Canal Street': /52 Canal St.*José Muñoz, Pat O’Tarrel/,
};

test('Home, the queue and the dashboard give the same results, with the residents’ names', async ({
  organization,
  openPhone,
  openDashboard,
}) => {
  const { canal, apt2, apt21 } = SEARCH_RECORDS;
  for (const fields of [canal, apt2, apt21]) await submitAssessment(organization, fields);
  const dashboard = await openDashboard(organization.reviewer, 'properties');
  const lists = [getBodyRows(dashboard, 'Properties')];
  for (const member of [organization.assessor, organization.reviewer]) {
    const phone = await openPhone(member);
    await getButton(phone, 'Search').click();
    lists.push(phone.getByRole('button', { name: /^\d+ (Canal|Prospect)/ }));
  }

  for (const results of lists) {
    for (const [query, expected] of Object.entries(RESULTS_BY_QUERY)) {
      await results.page().getByRole('searchbox').fill(query);
      await expect(results).toHaveText([expected]);
    }
  }
});
