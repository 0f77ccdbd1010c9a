import { expect, it } from 'vitest';
import { buildProgressSeries } from './buildProgressSeries';

function createHourlyCounts(countsByLocalTime: Record<string, number>) {
  return Object.entries(countsByLocalTime).map(([localTime, count]) => ({
    hour: new Date(localTime).toISOString(),
    count,
  }));
}

it('gives no points without records', () => {
  expect(buildProgressSeries([])).toEqual([]);
});

it('groups a short incident by hour and fills the gaps', () => {
  expect(
    buildProgressSeries(createHourlyCounts({ '2024-07-11T09:00': 2, '2024-07-11T11:00': 3 })),
  ).toEqual([
    { label: 'Jul 11, 8 AM', newCount: 0, runningTotal: 0 },
    { label: 'Jul 11, 9 AM', newCount: 2, runningTotal: 2 },
    { label: 'Jul 11, 10 AM', newCount: 0, runningTotal: 2 },
    { label: 'Jul 11, 11 AM', newCount: 3, runningTotal: 5 },
  ]);
});

it.each([
  ['2024-07-15T00:00', 'Jul 11', 'Jul 15'],
  ['2025-01-15T00:00', 'Jul 2024', 'Jan 2025'],
])('groups an incident that lasts until %s from %s to %s', (lastTime, firstLabel, lastLabel) => {
  const points = buildProgressSeries(
    createHourlyCounts({ '2024-07-11T09:00': 2, '2024-07-11T23:00': 3, [lastTime]: 1 }),
  );

  expect(points[1]).toEqual({ label: firstLabel, newCount: 5, runningTotal: 5 });
  expect(points.at(-1)).toEqual({ label: lastLabel, newCount: 1, runningTotal: 6 });
});
