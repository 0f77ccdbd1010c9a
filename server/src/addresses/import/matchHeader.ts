import type { AddressColumn } from '@aftermark/domain';
import { COLUMN_ALIASES, QUALIFIER_WORDS, SITUS_WORDS, WORD_SPELLINGS } from './columnAliases';

/** A column that a header may name. */
export interface HeaderMatch {
  column: AddressColumn;
  /** The lowest is the best header for the column. */
  rank: number;
  /** The header's values must confirm the column. */
  isAmbiguous: boolean;
  /** The header begins with a word such as SITUS or PROP. */
  isSitus: boolean;
}

const SHAPEFILE_NAME_LENGTH = 10;
const MAX_HEADER_LENGTH = 200;
const MAX_QUALIFIER_COUNT = 2;

function toAlternatives(words: string): string {
  return `(?:${words.replaceAll(' ', '|')})`;
}

const SITUS_PREFIX = new RegExp(`^${toAlternatives(SITUS_WORDS)}`);
const QUALIFIERS = `${SITUS_WORDS} ${QUALIFIER_WORDS}`.split(' ');

const ALIASES = (Object.entries(COLUMN_ALIASES) as [AddressColumn, string][]).flatMap(
  ([column, aliases]) =>
    aliases.split(/\s+/).map((alias, rank) => {
      const words = alias
        .replace(/[A-Z]+/g, word => toAlternatives(WORD_SPELLINGS[word]!))
        .replace(/[_~^]/g, '');
      return {
        column,
        rank,
        // A join in a GIS appends 1 to a repeated name.
        pattern: new RegExp(`^${words}1?$`),
        isAmbiguous: alias.includes('~'),
        allowsQualifiers: !alias.includes('^'),
      };
    }),
);

const COMPLETE_WORDS = [
  ...Object.values(WORD_SPELLINGS).map(spellings => spellings.split(' ')[0]!),
  ...'city coordinate incorporatedmunicipality jurisdiction latitude longitude primaryaddress primaryname'.split(
    ' ',
  ),
];

/** "* Street Type (e.g. road)" and "gis.parcels.STREET_TYPE" give "streettype". */
function toHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/#/g, 'number')
    .replace(/^(\w+\.){2,}|\([^()]*\)|[^a-z\d]/g, '');
}

/** The keys whose last word a shapefile may have cut short to give `key`. */
function listCompletions(key: string): string[] {
  return COMPLETE_WORDS.flatMap(word =>
    [...word].flatMap((_letter, length) =>
      length > 0 && key.endsWith(word.slice(0, length)) ? key + word.slice(length) : [],
    ),
  );
}

/** `key`, and what remains of it after up to `qualifierCount` leading qualifiers. */
function listUnqualifiedKeys(key: string, qualifierCount = MAX_QUALIFIER_COUNT): string[] {
  const qualifiers = qualifierCount > 0 ? QUALIFIERS.filter(word => key.startsWith(word)) : [];
  return [
    key,
    ...qualifiers.flatMap(word => listUnqualifiedKeys(key.slice(word.length), qualifierCount - 1)),
  ];
}

/** Within one alias, SITE_CITY precedes CITY, which may be the owner's. */
function matchKey(key: string): HeaderMatch[] {
  const unqualifiedKeys = listUnqualifiedKeys(key);
  const isSitus = SITUS_PREFIX.test(key);
  const rankOffset = isSitus || key.startsWith('site') ? 0 : 0.5;
  return ALIASES.filter(({ pattern, allowsQualifiers }) =>
    allowsQualifiers ? unqualifiedKeys.some(text => pattern.test(text)) : pattern.test(key),
  ).map(({ column, rank, isAmbiguous }) => ({
    column,
    rank: rank + rankOffset,
    isAmbiguous,
    isSitus,
  }));
}

export function matchHeader(header: string): HeaderMatch[] {
  if (header.length > MAX_HEADER_LENGTH || !/[a-z#]/i.test(header)) return [];
  const key = toHeaderKey(header);
  const matches = matchKey(key);
  const mayBeTruncated = matches.length === 0 && header.length === SHAPEFILE_NAME_LENGTH;
  return mayBeTruncated ? listCompletions(key).flatMap(matchKey) : matches;
}
