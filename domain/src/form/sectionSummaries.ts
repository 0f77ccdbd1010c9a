import { computeLossTerms, type LossInputs } from '../assessments/loss';
import type { InsuranceAnswer } from '../enumValues';
import { formatAddress, formatCount, formatMoney } from '../presentation/format';
import { formatFieldValue, type DisplayableFields } from './fieldDisplay';
import type { FormSectionId } from './formSections';

type SummaryPart = string | null | false;

function describeAnswer(answer: InsuranceAnswer, yes: string, no: string): SummaryPart {
  return { yes, no, unknown: null }[answer];
}

export function describeOccupancy(ownerOccupied: boolean | null): string | null {
  if (ownerOccupied === null) return null;
  return ownerOccupied ? 'Owner lives here' : 'Owner lives elsewhere';
}

/** Each list is in order of importance. */
const SUMMARY_PARTS: Record<FormSectionId, (record: DisplayableFields) => SummaryPart[]> = {
  location: record => [
    record.street && [formatAddress(record), record.municipalityName].filter(Boolean).join(', '),
  ],
  structure: record => [
    formatFieldValue('structureType', record),
    formatFieldValue('designation', record),
  ],
  damage: record => [
    formatFieldValue('damagePercent', record),
    record.estimatedLoss !== null && `${formatMoney(record.estimatedLoss)} estimated`,
    record.waterDepthInches !== null && `${formatFieldValue('waterDepthInches', record)} of water`,
    record.utilities.length > 0 &&
      `${formatCount(record.utilities.length, 'utility', 'utilities')} out`,
    formatFieldValue('environmentalIssues', record),
    (record.damageDescription ?? record.environmentalNote) && 'Notes added',
  ],
  values: ({ structureValue, contentsValue }) => [
    structureValue !== null && `${formatMoney(structureValue)} structure`,
    contentsValue !== null && `${formatMoney(contentsValue)} contents`,
  ],
  insurance: record => [
    describeAnswer(record.insured, 'Insured', 'Not insured'),
    describeAnswer(record.floodInsured, 'Flood policy', 'No flood policy'),
    record.carrier,
    record.policyNumber,
  ],
  contact: record => [
    record.contactName,
    formatFieldValue('contactPhone', record),
    record.contactEmail,
    describeOccupancy(record.ownerOccupied),
  ],
  specialNeeds: record => [formatFieldValue('specialNeedsCategories', record)],
  photos: () => [],
};

/** The line under the title of a closed section, or `null` when the section is blank. */
export function summarizeSection(id: FormSectionId, record: DisplayableFields): string | null {
  return SUMMARY_PARTS[id](record).filter(Boolean).slice(0, 2).join(' · ') || null;
}

/** "50% of $200,000 structure + 50% of $40,000 contents = $120,000", or `null` for no loss. */
export function describeLossArithmetic(inputs: LossInputs): string | null {
  const terms = computeLossTerms(inputs);
  if (!terms) return null;
  const describeTerm = (loss: number | null, value: number | null, subject: string): SummaryPart =>
    loss !== null && `${inputs.damagePercent}% of ${formatMoney(value ?? 0)} ${subject}`;
  const sum = [
    describeTerm(terms.structureLoss, inputs.structureValue, 'structure'),
    describeTerm(terms.contentsLoss, inputs.contentsValue, 'contents'),
  ];
  return `${sum.filter(Boolean).join(' + ')} = ${formatMoney(terms.totalLoss)}`;
}
