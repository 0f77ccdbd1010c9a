// A date or number that can be read in two ways is never guessed. The rest of its column or its
// header decides; failing that, the admin is asked.
import {
  listDateOrders,
  listFieldsOfKind,
  type DateOrder,
  type ImportAnswers,
  type ImportQuestion,
  type ImportTarget,
} from '@aftermark/domain';
import { toCellText } from '../addresses/import/cellText';
import type { SheetRow } from './readSheet';
import type { ResolvedMapping } from './resolveMapping';

export interface Notation {
  questions: ImportQuestion[];
  dateOrder: DateOrder;
  /** The columns in which 0.4 is 40%. */
  fractionTargets: Set<ImportTarget>;
  /** The columns in which a number without a unit is in feet. */
  feetTargets: Set<ImportTarget>;
}

export const BARE_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

export function isFraction(text: string): boolean {
  return BARE_NUMBER.test(text) && Number(text) > 0 && Number(text) <= 1;
}

function findHeaderUnit(header: string): ImportAnswers['depthUnit'] {
  const words = header.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  if (/\b(ft|feet|foot)\b/i.test(words)) return 'feet';
  return /\binch|\bin\W*$/i.test(words) ? 'inches' : undefined;
}

export function resolveNotation(
  rows: SheetRow[],
  { sources, exportIndexes }: ResolvedMapping,
  answers: ImportAnswers,
): Notation {
  const questions: ImportQuestion[] = [];

  function listTexts(target: ImportTarget): string[] {
    const source = sources.get(target);
    return source ? [...new Set(rows.map(source.readText))].map(toCellText) : [];
  }

  function askQuestion<Name extends keyof ImportAnswers>(
    name: Name,
    target: ImportTarget,
    text: string,
    question: string,
  ): ImportAnswers[Name] {
    const { readText, column } = sources.get(target)!;
    const { rowNumber } = rows.find(row => toCellText(readText(row)) === text)!;
    const subject = column
      ? `Row ${rowNumber} has “${text}” under ${column}`
      : `Each row has “${text}”`;
    if (!questions.some(entry => entry.name === name))
      questions.push({ name, message: `${subject}. ${question}` });
    return answers[name];
  }

  function resolveDateOrder(): DateOrder | undefined {
    const texts = listTexts('visitedAt');
    const provenOrders = new Set(
      texts.map(listDateOrders).flatMap(orders => (orders.length === 1 ? orders : [])),
    );
    if (provenOrders.size === 1) return [...provenOrders][0];
    const text = texts.find(entry => listDateOrders(entry).length > 1);
    return text
      ? askQuestion('dateOrder', 'visitedAt', text, 'Is the month or the day first?')
      : answers.dateOrder;
  }

  function hasFractions(target: ImportTarget): boolean {
    const texts = listTexts(target);
    const hasWholePercents = exportIndexes !== null || texts.some(text => Number(text) > 1);
    const text = texts.find(
      entry => isFraction(entry) && !(hasWholePercents && Number(entry) === 1),
    );
    if (!text) return false;
    return (
      askQuestion('percentScale', target, text, 'Is that a fraction or a percent?') !== 'percent'
    );
  }

  function isInFeet(target: ImportTarget): boolean {
    const text = listTexts(target).find(entry => BARE_NUMBER.test(entry) && Number(entry) > 0);
    if (!text) return false;
    const unit =
      findHeaderUnit(sources.get(target)!.column ?? '') ??
      askQuestion('depthUnit', target, text, 'Is that in inches or in feet?');
    return unit === 'feet';
  }

  return {
    questions,
    dateOrder: resolveDateOrder() ?? 'month_first',
    fractionTargets: new Set(listFieldsOfKind('percent').filter(hasFractions)),
    feetTargets: new Set(listFieldsOfKind('inches').filter(isInFeet)),
  };
}
