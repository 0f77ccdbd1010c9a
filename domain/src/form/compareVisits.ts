import { normalizeAddress } from '../addresses/normalizeAddress';
import type { DisplayableFields, MergeRule } from '../assessments/fieldDefinition';
import { ASSESSMENT_FIELDS, listFieldNames } from '../assessments/fieldTable';
import { formatFieldValue } from './fieldDisplay';
import type { VisibleFieldName } from './formSections';

/**
 * In a `conflict` the choice of the primary visit decides which answer the property has. In a
 * `difference` merging loses nothing: only one answer was given, or all are kept.
 */
const AGREEMENT_LEVELS = ['conflict', 'difference', 'equal'] as const;
const SINGLE_ANSWER_RULES: MergeRule[] = ['primary', 'fill', 'loss', 'policy'];

export interface VisitComparison {
  name: VisibleFieldName;
  label: string;
  /** Display text, by visit index. */
  values: (string | null)[];
  agreement: (typeof AGREEMENT_LEVELS)[number];
}

function compareField(name: VisibleFieldName, visits: DisplayableFields[]): VisitComparison {
  const { label, merge, kind } = ASSESSMENT_FIELDS[name];
  const values = visits.map(visit =>
    kind === 'choice' && visit[name] === 'unknown' ? null : formatFieldValue(name, visit),
  );
  if (new Set(values).size === 1) return { name, label, values, agreement: 'equal' };
  const answers = values.filter(value => value !== null);
  const answerCount = new Set(
    name === 'street' ? answers.map(street => normalizeAddress(street).streetKey) : answers,
  ).size;
  const isConflict = answerCount > 1 && SINGLE_ANSWER_RULES.includes(merge);
  return { name, label, values, agreement: isConflict ? 'conflict' : 'difference' };
}

/** The fields that any visit has answered: conflicts first, and the designation first among them. */
export function compareVisits(visits: DisplayableFields[]): VisitComparison[] {
  const visibleNames = listFieldNames<VisibleFieldName>(field => field.section !== null);
  const comparisons = [...new Set(['designation' as const, ...visibleNames])]
    .map(name => compareField(name, visits))
    .filter(({ values }) => values.some(value => value !== null));
  return AGREEMENT_LEVELS.flatMap(level => comparisons.filter(row => row.agreement === level));
}
