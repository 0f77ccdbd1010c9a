import type { IncidentSummary } from '@aftermark/domain';
import {
  addDays,
  addHours,
  addMonths,
  differenceInHours,
  format,
  startOfDay,
  startOfHour,
  startOfMonth,
} from 'date-fns';

export interface ProgressPoint {
  label: string;
  newCount: number;
  runningTotal: number;
}

const HOURLY = { getStart: startOfHour, add: addHours, labelFormat: 'MMM d, h a' };
const DAILY = { getStart: startOfDay, add: addDays, labelFormat: 'MMM d' };
const MONTHLY = { getStart: startOfMonth, add: addMonths, labelFormat: 'MMM yyyy' };
const MAX_HOURLY_SPAN_HOURS = 3 * 24;
const MAX_DAILY_SPAN_HOURS = 120 * 24;

function getInterval(spanHours: number): typeof HOURLY {
  if (spanHours <= MAX_HOURLY_SPAN_HOURS) return HOURLY;
  return spanHours <= MAX_DAILY_SPAN_HOURS ? DAILY : MONTHLY;
}

/** Groups by local hour, day or month, without gaps. The series starts with one empty interval. */
export function buildProgressSeries(
  hourlyCounts: IncidentSummary['hourlyCounts'],
): ProgressPoint[] {
  const firstHour = hourlyCounts[0]?.hour;
  const lastHour = hourlyCounts.at(-1)?.hour;
  if (!firstHour || !lastHour) return [];
  const { getStart, add, labelFormat } = getInterval(differenceInHours(lastHour, firstHour));

  const countsByStartTime = new Map<number, number>();
  for (const { hour, count } of hourlyCounts) {
    const startTime = getStart(hour).getTime();
    countsByStartTime.set(startTime, (countsByStartTime.get(startTime) ?? 0) + count);
  }

  const points: ProgressPoint[] = [];
  const lastStart = getStart(lastHour);
  for (let start = getStart(add(firstHour, -1)); start <= lastStart; start = add(start, 1)) {
    const newCount = countsByStartTime.get(start.getTime()) ?? 0;
    points.push({
      label: format(start, labelFormat),
      newCount,
      runningTotal: (points.at(-1)?.runningTotal ?? 0) + newCount,
    });
  }
  return points;
}
