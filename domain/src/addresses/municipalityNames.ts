import type { Municipality } from '../municipalities/municipalitySchemas';
import type { SourcePoint } from './addressImportSchemas';
import type { AddressPoint, MunicipalityMapping } from './addressRoutes';
import { findDirectional, findSuffix, foldText, splitWords } from './addressWords';

/** A stored point, whose municipality is resolved when it is read. */
export type StoredAddressPoint = SourcePoint & { addressPointId: string };

export type MunicipalityResolver = (name: string | null) => string | null;

const TYPE_BY_WORD = new Map(
  [
    ['CITY'],
    ['TOWN'],
    ['TOWNSHIP', 'TWP'],
    ['VILLAGE', 'VLG'],
    ['BOROUGH', 'BORO'],
    ['MUNICIPALITY'],
    ['MUNICIPIO'],
    ['PLANTATION', 'PLT'],
  ].flatMap(words => words.map(word => [word, words[0]!] as const)),
);
const UNINCORPORATED = 'UNINCORPORATED';

interface NameKeys {
  /** With the type, as in "BARRECITY". */
  fullKey: string;
  baseKey: string;
}

function abbreviateWord(word: string): string {
  return word === 'SAINT'
    ? 'ST'
    : ((findDirectional(word) ?? findSuffix(word))?.abbreviation ?? word);
}

function getNameKeys(name: string): NameKeys {
  const text = foldText(name).replace(/\bCHARTER /, '');
  if (/\bUNINC/.test(text)) return { fullKey: UNINCORPORATED, baseKey: UNINCORPORATED };

  // "City of Barre" and "Barre, City of" both become "Barre City".
  const words = splitWords(
    text
      .replace(/^(\w+) OF (.+)$/, (line, type: string, base: string) =>
        TYPE_BY_WORD.has(type) ? `${base} ${type}` : line,
      )
      .replace(/ OF$/, ''),
  );
  const type = words.length > 1 ? TYPE_BY_WORD.get(words.at(-1)!) : undefined;
  const baseKey = (type ? words.slice(0, -1) : words).map(abbreviateWord).join('');
  return { fullKey: baseKey + (type ?? ''), baseKey };
}

/**
 * Resolves a municipality name of an address file to an active municipality: the admin's mapping,
 * else the only one of that name. "Montpelier" is "Montpelier city", but "Barre" is neither
 * "Barre city" nor "Barre town".
 */
export function createMunicipalityResolver(
  municipalities: readonly Pick<Municipality, 'id' | 'name' | 'active'>[],
  mappings: readonly MunicipalityMapping[],
): MunicipalityResolver {
  const entries = municipalities
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ id, ...getNameKeys(name) }));
  const activeIds = new Set(entries.map(entry => entry.id));
  const idsByName = new Map<string, string | null>(
    mappings
      .filter(mapping => activeIds.has(mapping.municipalityId))
      .map(mapping => [mapping.name, mapping.municipalityId]),
  );

  function matchName(name: string): string | null {
    const { fullKey, baseKey } = getNameKeys(name);
    const matches = [
      entries.filter(entry => entry.fullKey === fullKey),
      entries.filter(entry => entry.baseKey === fullKey),
      entries.filter(entry => entry.fullKey === baseKey),
    ].find(list => list.length > 0);
    return matches?.length === 1 ? matches[0]!.id : null;
  }

  return name => {
    if (name === null) return null;
    if (!idsByName.has(name)) idsByName.set(name, matchName(name));
    return idsByName.get(name) ?? null;
  };
}

export function resolveAddressPoints(
  points: readonly StoredAddressPoint[],
  resolveMunicipality: MunicipalityResolver,
): AddressPoint[] {
  return points.map(({ municipalityName, ...point }) =>
    Object.assign(point, { municipalityId: resolveMunicipality(municipalityName) }),
  );
}
