import { describe, expect, it } from 'vitest';
import { DESIGNATION_HELP, type GuideCategory } from './designationHelp';
import { getGuideStep, type GuideAnswer } from './designationQuestions';

function answerQuestions(category: GuideCategory, labelPatterns: RegExp[]) {
  const answers: GuideAnswer[] = [];
  for (const pattern of labelPatterns) {
    const step = getGuideStep(category, answers);
    const answer =
      step.type === 'question' && step.question.answers.find(({ label }) => pattern.test(label));
    if (!answer) throw new Error(`No answer to question ${answers.length + 1} matches ${pattern}.`);
    answers.push(answer);
  }
  return getGuideStep(category, answers);
}

function getMaxQuestionCount(category: GuideCategory, answers: GuideAnswer[] = []): number {
  const step = getGuideStep(category, answers);
  if (step.type === 'suggestion') return answers.length;
  return Math.max(
    ...step.question.answers.map(answer => getMaxQuestionCount(category, [...answers, answer])),
  );
}

describe('getGuideStep', () => {
  it.each<[GuideCategory, RegExp[], string | null]>([
    ['home', [/No flooding/, /No other/], null],
    ['home', [/crawl space/, /No other/], 'affected'],
    ['home', [/No flooding/, /Repairable/], 'minor'],
    ['home', [/below the outlets/, /Cosmetic/, /^No$/], 'minor'],
    ['home', [/below the outlets/, /Cosmetic/, /Sewage/], 'major'],
    ['home', [/below the outlets/, /failed in part/], 'major'],
    ['home', [/ceiling/], 'destroyed'],
    ['manufactured', [/living space/, /No other/], 'major'],
    ['manufactured', [/No flooding/, /Frame bent/], 'destroyed'],
    ['infrastructure', [/Repairable/, /limited/], 'minor'],
    ['infrastructure', [/Debris/, /Out of service/], 'major'],
  ])('suggests for a %s with %s: %s', (category, labelPatterns, designation) => {
    expect(answerQuestions(category, labelPatterns)).toMatchObject({
      type: 'suggestion',
      designation,
    });
  });

  it('gives the deciding answer as the reason', () => {
    expect(answerQuestions('home', [/above the outlets/, /Cosmetic/])).toMatchObject({
      reason: 'Water at or above the outlets.',
    });
  });

  it.each(Object.keys(DESIGNATION_HELP) as GuideCategory[])(
    'asks at most three questions about a %s',
    category => {
      expect(getMaxQuestionCount(category)).toBeLessThanOrEqual(3);
    },
  );
});
