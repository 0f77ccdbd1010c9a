// The cells that several parts of a report share. Each is rounded here and nowhere else, so the
// dashboard, the PDF and the workbook show one figure.
import type { StructureType } from '../enumValues';
import { sumDesignations } from '../overview/damageGroups';
import { isLossUnknown, NOT_ESTIMATED_LABEL, type LossSum } from '../overview/lossSum';
import { formatInteger } from '../presentation/format';
import type { ReportArea, ReportBreakdown, ReportContent } from './reportSchemas';
import type { CellValue } from './table';

export function getLossCell(sum: LossSum): CellValue {
  if (sum.propertyCount === 0) return null;
  return isLossUnknown(sum) ? NOT_ESTIMATED_LABEL : sum.estimatedLoss;
}

/** "7 of 20". */
export function getLossCoverageCell({ propertyCount, noValueCount }: LossSum): CellValue {
  if (propertyCount === 0) return null;
  return `${formatInteger(propertyCount - noValueCount)} of ${formatInteger(propertyCount)}`;
}

export function getStructureLoss(area: ReportArea, structureType: StructureType): LossSum {
  return {
    estimatedLoss: area.structures[structureType].estimatedLoss,
    propertyCount: area.totals[structureType],
    noValueCount: area.breakdown.noValueCountByStructureType[structureType],
  };
}

export function getDisplacedCell({ countsByGroup, displacement }: ReportBreakdown): CellValue {
  const isUnknown = displacement.answeredCount === 0 && sumDesignations(countsByGroup.homes) > 0;
  return isUnknown ? 'Not recorded' : displacement.displacedCount;
}

/**
 * Both are rounded down, so that 99.97% never appears to meet the indicator. They cover the
 * jurisdiction only, because a municipality has no stored population.
 */
export function getPerCapitaCells({
  incident: { population, perCapitaIndicator },
  jurisdiction,
}: ReportContent): Record<'centsPerResident' | 'percent', CellValue> {
  const cents = getLossCell(getStructureLoss(jurisdiction, 'public_infrastructure'));
  if (typeof cents !== 'number') return { centsPerResident: cents, percent: cents };
  if (!population) return { centsPerResident: null, percent: null };
  return {
    centsPerResident: Math.floor(cents / population),
    percent: perCapitaIndicator
      ? Math.floor((1_000 * cents) / (population * perCapitaIndicator)) / 10
      : null,
  };
}
