import { DESIGNATIONS, type Designation } from '../enumValues';
import type { GuideCategory } from './designationHelp';

export interface GuideAnswer {
  label: string;
  /** `null` when the answer reports no damage. */
  designation: Designation | null;
}

export interface GuideQuestion {
  prompt: string;
  hint?: string;
  answers: GuideAnswer[];
}

export type GuideStep =
  | { type: 'question'; question: GuideQuestion }
  | { type: 'suggestion'; designation: Designation | null; reason: string };

function createQuestion(
  prompt: string,
  noDamageLabel: string,
  labels: Partial<Record<Designation, string>>,
): GuideQuestion {
  const damageAnswers = DESIGNATIONS.flatMap(designation => {
    const label = labels[designation];
    return label ? [{ label, designation }] : [];
  });
  return { prompt, answers: [{ label: noDamageLabel, designation: null }, ...damageAnswers] };
}

const WATER_PROMPT = 'How high did the water get?';
const DAMAGE_PROMPT = 'What is the worst other damage?';

const BUILDING_WATER_QUESTION = createQuestion(WATER_PROMPT, 'No flooding', {
  affected: 'Water in the crawl space or unfinished basement',
  minor: 'Water inside, below the outlets',
  major: 'Water at or above the outlets',
  destroyed: 'Water at the ceiling',
});

const MANUFACTURED_WATER_QUESTION = createQuestion(WATER_PROMPT, 'No flooding', {
  affected: 'Water below the floor',
  minor: 'Water in the floor system only',
  major: 'Water in the living space',
  destroyed: 'Water at the ceiling',
});

const CONTAMINATION_QUESTION = createQuestion(
  'Was there sewage or fuel in the water, or did it stand for days?',
  'No',
  { major: 'Sewage, fuel or a long flood' },
);

const BUILDING_QUESTIONS = [
  {
    ...BUILDING_WATER_QUESTION,
    hint: 'A basement with a bedroom in use is living space: measure from its floor.',
  },
  createQuestion(DAMAGE_PROMPT, 'No other damage', {
    affected: 'Cosmetic: a few shingles, siding, gutters or porch',
    minor: 'Repairable: roof covering, drywall, chimney, flooded furnace or water heater',
    major: 'Roof frame, walls or foundation failed in part',
    destroyed: 'Two or more structural components failed',
  }),
];

const QUESTIONS: Record<GuideCategory, GuideQuestion[]> = {
  home: BUILDING_QUESTIONS,
  business: BUILDING_QUESTIONS,
  outbuilding: BUILDING_QUESTIONS,
  manufactured: [
    MANUFACTURED_WATER_QUESTION,
    createQuestion(DAMAGE_PROMPT, 'No other damage', {
      affected: 'Cosmetic: skirting or paint',
      minor: 'Windows, doors or ducts damaged, still on its foundation',
      major: 'Off its piers, or roof badly damaged',
      destroyed: 'Frame bent or twisted',
    }),
  ],
  infrastructure: [
    createQuestion('What is the worst damage?', 'No visible damage', {
      affected: 'Debris or surface damage',
      minor: 'Repairable and not structural',
      major: 'The structure failed in part',
      destroyed: 'Washed out or collapsed',
    }),
    createQuestion('Is it still in service?', 'In full service', {
      minor: 'Service is limited',
      major: 'Out of service until repaired',
    }),
  ],
};

/** Returns the next question after `answers`, or the suggestion once no answer can raise it. */
export function getGuideStep(category: GuideCategory, answers: readonly GuideAnswer[]): GuideStep {
  const designation =
    DESIGNATIONS.filter(level => answers.some(answer => answer.designation === level)).pop() ??
    null;
  const isMinorFlood =
    category !== 'infrastructure' && answers[0]?.designation === 'minor' && designation === 'minor';
  const questions = [...QUESTIONS[category], ...(isMinorFlood ? [CONTAMINATION_QUESTION] : [])];
  const question = questions[answers.length];
  if (question && designation !== 'destroyed') return { type: 'question', question };

  const reason =
    designation === null
      ? 'Your answers show no damage. A property without damage needs no assessment.'
      : answers
          .filter(answer => answer.designation === designation)
          .map(answer => `${answer.label}.`)
          .join(' ');
  return { type: 'suggestion', designation, reason };
}
