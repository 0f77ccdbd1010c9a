// A restore can lose reports that were already sent. Their numbers are skipped, so a report's
// changes refer to the last stored report, which need not have the preceding number.
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { ReportContent } from './reportSchemas';

export const LOST_REPORTS_TITLE = 'Restored from a backup.';

/** The answer to "What is the last number sent?", when `previousNumber` is the last one stored. */
export function createLastSentNumberSchema(previousNumber: number | null): z.ZodNumber {
  const minimum = previousNumber ?? 0;
  const maximum = minimum + LIMITS.lostReportCount;
  const message = `Enter a number from ${minimum} to ${maximum}.`;
  return z.number(message).int(message).min(minimum, message).max(maximum, message);
}

export function describeLostReports({
  number,
  previousNumber,
}: Pick<ReportContent, 'number' | 'previousNumber'>): string | null {
  const [firstNumber, lastNumber] = [(previousNumber ?? 0) + 1, number - 1];
  if (lastNumber < firstNumber) return null;
  const lostReports =
    firstNumber === lastNumber ? `report ${lastNumber}` : `reports ${firstNumber} to ${lastNumber}`;
  const effect = previousNumber
    ? `previous figures and changes refer to report ${previousNumber}`
    : 'no changes are shown';
  return `The backup lacked ${lostReports}, so ${effect}.`;
}
