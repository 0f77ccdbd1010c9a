import {
  describeVisitedCount,
  formatVisitedPercent,
  formatAddressCount,
} from '../coverage/coverageCounts';
import { DESIGNATIONS, type Designation } from '../enumValues';
import { sumDesignations } from '../overview/damageGroups';
import { describeLossCoverage } from '../overview/lossSum';
import { formatCount, formatInteger, formatMoney } from '../presentation/format';
import { DESIGNATION_LABELS } from '../presentation/labels';
import { getDisplacedCell, getLossCell, getPerCapitaCells, getStructureLoss } from './areaFigures';
import type { ReportArea, ReportContent } from './reportSchemas';
import { getTotalLoss, SBA_LOSS_PERCENT, SBA_THRESHOLD_COUNT } from './sumRecordGroups';
import { formatCell, type CellType, type CellValue } from './table';

/** A figure of the report's first page, with the sentences that qualify it. */
export interface KeyFigure {
  label: string;
  value: CellValue;
  type: CellType;
  detail: string;
}

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.flatMap(sentence => (sentence ? `${sentence}.` : [])).join(' ');
}

/** "5 Destroyed, 14 Major". */
function describeDesignations(counts: Record<Designation, number>): string {
  return DESIGNATIONS.filter(designation => counts[designation] > 0)
    .map(designation => `${formatInteger(counts[designation])} ${DESIGNATION_LABELS[designation]}`)
    .reverse()
    .join(', ');
}

function buildDisplacedFigure({ breakdown }: ReportArea): KeyFigure {
  const homeCount = sumDesignations(breakdown.countsByGroup.homes);
  const answeredCount = formatInteger(breakdown.displacement.answeredCount);
  return {
    label: 'Displaced households',
    value: getDisplacedCell(breakdown),
    type: 'integer',
    detail: joinSentences(
      homeCount > 0 && `Answered for ${answeredCount} of ${formatCount(homeCount, 'home')}`,
    ),
  };
}

function buildBusinessFigure({ totals, breakdown }: ReportArea): KeyFigure {
  const detail = joinSentences(describeDesignations(breakdown.countsByGroup.businesses));
  return { label: 'Businesses', value: totals.business, type: 'integer', detail };
}

function describeIndicator(report: ReportContent): string | null {
  const { centsPerResident, percent } = getPerCapitaCells(report);
  if (typeof percent !== 'number') return null;
  const rate = formatCell(centsPerResident, { type: 'moneyRate' });
  return `${formatCell(percent, { type: 'percent' })} of the indicator: ${rate} per resident against ${formatMoney(report.incident.perCapitaIndicator!)}`;
}

function buildPublicDamageFigure(report: ReportContent, area: ReportArea): KeyFigure {
  const loss = getStructureLoss(area, 'public_infrastructure');
  return {
    label: 'Public damage',
    value: getLossCell(loss) ?? 'None recorded',
    type: 'money',
    detail: joinSentences(
      area === report.jurisdiction && describeIndicator(report),
      describeLossCoverage(loss) ??
        (loss.propertyCount > 0 && formatCount(loss.propertyCount, 'site')),
    ),
  };
}

function buildSbaFigure(report: ReportContent, area: ReportArea): KeyFigure {
  const { sbaUninsured, sbaInsuranceUnknown } = area.totals;
  const comparison = ['Under', 'At', 'Over'][Math.sign(sbaUninsured - SBA_THRESHOLD_COUNT) + 1];
  const undecidedCount = sbaInsuranceUnknown + area.breakdown.sbaMajorWithoutPercent;
  return {
    label: 'SBA estimate',
    value: sbaUninsured,
    type: 'integer',
    detail: joinSentences(
      area === report.jurisdiction && `${comparison} the threshold of ${SBA_THRESHOLD_COUNT}`,
      `Homes and businesses with an uninsured loss of ${SBA_LOSS_PERCENT}% or more`,
      undecidedCount > 0 && `${formatInteger(undecidedCount)} more may count`,
    ),
  };
}

function buildLossFigure({ totals }: ReportArea): KeyFigure {
  const loss = getTotalLoss(totals);
  return {
    label: 'Estimated loss, all properties',
    value: getLossCell(loss) ?? 'None recorded',
    type: 'money',
    detail: joinSentences(
      describeLossCoverage(loss) ?? formatCount(totals.counted, 'property', 'properties'),
    ),
  };
}

function buildCoverageFigure(
  { coverage, municipalities }: ReportContent,
  area: ReportArea,
): KeyFigure {
  const municipality = municipalities.find(candidate => candidate === area);
  const counts = municipality
    ? coverage.municipalities.find(({ id }) => id === municipality.id)
    : coverage;
  const unvisitedCount = coverage.municipalities.filter(town => town.id && !town.isVisited).length;
  return {
    label: 'Coverage',
    value: counts?.addressCount ? formatVisitedPercent(counts) : 'Not measured',
    type: 'wholePercent',
    detail: joinSentences(
      counts?.addressCount ? `${describeVisitedCount(counts)} visited` : 'No addresses are on file',
      !!counts?.inaccessibleCount && `${formatAddressCount(counts.inaccessibleCount)} inaccessible`,
      !municipality &&
        unvisitedCount > 0 &&
        `${formatCount(unvisitedCount, 'municipality', 'municipalities')} not visited`,
    ),
  };
}

export function listKeyFigures(report: ReportContent, area: ReportArea): KeyFigure[] {
  return [
    buildDisplacedFigure(area),
    buildBusinessFigure(area),
    buildSbaFigure(report, area),
    buildPublicDamageFigure(report, area),
    buildLossFigure(area),
    buildCoverageFigure(report, area),
  ];
}

/** "+3 since report 1". */
export function describeChange(change: number, previousNumber: number, type: CellType): string {
  if (change === 0) return `Same as report ${previousNumber}`;
  return `${formatCell(change, { type, isChange: true })} since report ${previousNumber}`;
}
