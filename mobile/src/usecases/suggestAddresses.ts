import {
  parseAddressSearch,
  selectSuggestions,
  type AddressPoint,
  type Position,
} from '@aftermark/domain';
import {
  listPointsAround,
  resolveMunicipalities,
  searchPoints,
} from '../repositories/addressRepository';
import { searchNameKeys } from '../repositories/streetSearchRepository';
import type { UserContext } from './UserContext';

interface AddressSuggestionsInput {
  text: string;
  position: Position | null;
}

/** Completes a partly typed street line from the downloaded points. */
export async function suggestAddresses(
  { database }: UserContext,
  { text, position }: AddressSuggestionsInput,
): Promise<AddressPoint[]> {
  const search = parseAddressSearch(text);
  if (search.foldedText === '') return [];
  // The search by name is cut off at a limit, so the points around the pin are added to it.
  const points = [
    ...(position ? await listPointsAround(database, position) : []),
    ...(await searchPoints(database, search, await searchNameKeys(database, search))),
  ];
  return selectSuggestions(search, await resolveMunicipalities(database, points), position);
}
