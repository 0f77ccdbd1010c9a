import type { DisplayableFields, FormSectionId } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS } from '../assessments/fieldTable';
import { computeLossTerms, type LossInputs } from '../assessments/loss';
import { isAnswer } from '../assessments/normalizeFields';
import { formatMoney } from '../presentation/format';
import { formatFieldValue } from './fieldDisplay';
import { FORM_SECTIONS, type VisibleFieldName } from './formSections';

type SummaryPart = string | null | false | undefined;

const SUMMARY_PART_COUNT = 2;

export function summarizeField(name: VisibleFieldName, record: DisplayableFields): SummaryPart {
  const value = record[name];
  const text = formatFieldValue(name, record);
  return text && isAnswer(name, value) && ASSESSMENT_FIELDS[name].summarize?.(text, value, record);
}

/** The line under the title of a closed section, or `null` when the section is blank. */
export function summarizeSection(id: FormSectionId, record: DisplayableFields): string | null {
  const { fieldNames } = FORM_SECTIONS[id];
  const leadingNames = fieldNames.filter(name => ASSESSMENT_FIELDS[name].leadsSummary);
  const parts = new Set([...leadingNames, ...fieldNames].map(name => summarizeField(name, record)));
  return [...parts].filter(Boolean).slice(0, SUMMARY_PART_COUNT).join(' · ') || null;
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
