import {
  abbreviateStreetPart,
  isStreetType,
  toTitleCase,
  type AddressColumn,
} from '@aftermark/domain';
import { toCellText } from '../addresses/import/cellText';
import { VALUE_TESTS } from '../addresses/import/columnAliases';
import { matchHeader } from '../addresses/import/matchHeader';

export type Attributes = Record<string, unknown>;

/** A longer text is a remark, and would fit on no road. */
const MAX_NAME_LENGTH = 60;
const PREFIX_COLUMNS = ['preSeparator', 'preType', 'preDirectional', 'preModifier'] as const;
const SUFFIX_COLUMNS = ['streetType', 'postDirectional', 'postModifier'] as const;
const OTHER_NAME_HEADER = /^(gnis|water(body)?|stream|lake|feat(ure)?|map)?_?(name|label)$/i;

/** TIGER/Line's abbreviations, which a reader does not know. */
const WATER_WORDS: Record<string, string> = {
  Br: 'Branch',
  Brk: 'Brook',
  Byu: 'Bayou',
  Cnl: 'Canal',
  Crk: 'Creek',
  Frk: 'Fork',
  Hbr: 'Harbor',
  Lk: 'Lake',
  Riv: 'River',
  Strm: 'Stream',
};
const WATER_ABBREVIATION = new RegExp(`\\b(${Object.keys(WATER_WORDS).join('|')})\\b`, 'g');

export function expandWaterName(name: string): string {
  return name.replace(WATER_ABBREVIATION, word => WATER_WORDS[word]!);
}

function isStreetName(text: string): boolean {
  return text.split(' ').slice(1).some(isStreetType);
}

/**
 * Returns the function that reads a feature's name: from one column, from a street's parts, or
 * else from the column whose `samples` hold the most street names.
 */
export function createNameReader(samples: Attributes[]): (attributes: Attributes) => string {
  const columns = [...new Set(samples.flatMap(Object.keys))]
    .map(header => ({
      header,
      matches: matchHeader(header),
      values: samples.map(sample => toCellText(sample[header])).filter(Boolean),
    }))
    .filter(({ values }) => values.length > 0);

  function findHeader(column: AddressColumn): string | undefined {
    const isValid = VALUE_TESTS[column] ?? Boolean;
    return columns
      .flatMap(({ header, matches, values }) => {
        const match = matches.find(other => other.column === column);
        const hasValidValues = values.filter(value => isValid(value)).length > values.length / 2;
        return match && hasValidValues ? [{ header, rank: match.rank }] : [];
      })
      .sort((left, right) => left.rank - right.rank)[0]?.header;
  }

  const fullHeader = findHeader('fullStreetName');
  const baseHeader =
    findHeader('streetName') ??
    columns.find(({ header }) => OTHER_NAME_HEADER.test(header))?.header ??
    columns
      .map(({ header, values }) => ({ header, count: new Set(values.filter(isStreetName)).size }))
      .filter(({ count }) => !fullHeader && count > samples.length / 20)
      .sort((left, right) => right.count - left.count)[0]?.header;
  const [prefixHeaders, suffixHeaders] = [PREFIX_COLUMNS, SUFFIX_COLUMNS].map(partColumns =>
    partColumns.flatMap(column => findHeader(column) ?? []),
  ) as [string[], string[]];

  return attributes => {
    const readText = (header?: string): string =>
      header === undefined ? '' : toCellText(attributes[header]);
    const fullName = readText(fullHeader);
    const words = (fullName || readText(baseHeader)).split(' ');
    if (words[0] === '') return '';
    // Some files repeat a part that the name column already includes.
    const listNewParts = (headers: string[], edgeWord: string): string[] =>
      headers
        .map(header => abbreviateStreetPart(readText(header)))
        .filter(
          part => part && part.toUpperCase() !== abbreviateStreetPart(edgeWord).toUpperCase(),
        );
    if (!fullName) {
      words.push(...listNewParts(suffixHeaders, words.length > 1 ? words.at(-1)! : ''));
      words.unshift(...listNewParts(prefixHeaders, words[0]!).reverse());
    }
    const name = words.join(' ').replace(/^I- /, 'I-');
    return name.length > MAX_NAME_LENGTH ? '' : toTitleCase(name);
  };
}
