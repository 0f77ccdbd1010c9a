// A proposal is applied unless the admin changes it, so a value that could mean two options, or
// that belongs to another scale ("Moderate", "Red tag"), gets none.
import { proposeStructure, type StructureProposal } from '../addresses/proposeStructure';
import { DESIGNATIONS } from '../enumValues';
import {
  BLANK_OPTION,
  IMPORT_TARGET_DEFINITIONS,
  REQUIRED_CHOICE_TARGETS,
  SKIP_ROW_OPTION,
  type ImportTarget,
} from './importTargets';

type Structure = Omit<StructureProposal, 'label'>;

const UNANSWERED = /^(|n ?a|null|unk|unknown|not known|not recorded|tbd)$/;
const UNDAMAGED =
  /^(none|no (visible )?damage|undamaged|unaffected|not (affected|damaged)|inaccessible)[ \d]*$/;
const ANSWER_PATTERNS = { yes: /^(y|true|t|x|1)$/, no: /^(n|false|f|0|none)$/ };

/** The terms of inspection lists that address files do not use. */
const INSPECTED_STRUCTURES: [RegExp, Structure][] = [
  [
    /^(utility misc structure|other minor structure|garage)$/,
    { structureType: 'residential', dwellingType: 'outbuilding' },
  ],
  [
    /^multi(ple)? res(idence|idential)?$/,
    { structureType: 'residential', dwellingType: 'multi_family' },
  ],
  [/^single residence$/, { structureType: 'residential', dwellingType: 'single_family' }],
  [/^(motor )?home$/, { structureType: 'residential', dwellingType: null }],
  [
    /^(public|road|bridge|culvert)$/,
    { structureType: 'public_infrastructure', dwellingType: null },
  ],
];

function toWords(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Sm}]+/gu, ' ')
    .trim();
}

function findStructure(words: string): Structure | null {
  return (
    INSPECTED_STRUCTURES.find(([pattern]) => pattern.test(words))?.[1] ??
    proposeStructure({ siteType: words, unitCount: null })
  );
}

function proposeDesignation(words: string): string | null {
  if (UNDAMAGED.test(words)) return SKIP_ROW_OPTION;
  const level = words.replace(/\d+|\bdamaged?\b/g, '').trim();
  return DESIGNATIONS.find(designation => designation === level) ?? null;
}

/** The option that a cell's `text` means for `target`; `null` when the admin must choose. */
export function proposeOption(target: ImportTarget, text: string): string | null {
  const words = toWords(text);
  const { options = {} } = IMPORT_TARGET_DEFINITIONS[target];
  for (const [option, label] of Object.entries(options)) {
    const isNamed = [option, label, `${option} ${label}`].map(toWords).includes(words);
    if (isNamed || ANSWER_PATTERNS[option as 'yes' | 'no']?.test(words)) return option;
  }
  if (UNANSWERED.test(words)) return REQUIRED_CHOICE_TARGETS.includes(target) ? null : BLANK_OPTION;
  switch (target) {
    case 'designation':
      return proposeDesignation(words);
    case 'structureType':
      return findStructure(words)?.structureType ?? null;
    case 'dwellingType':
      // The column is often that of the structure type, whose other values name no dwelling.
      return findStructure(words)?.dwellingType ?? BLANK_OPTION;
    default:
      return null;
  }
}
