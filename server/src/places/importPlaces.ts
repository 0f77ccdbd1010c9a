import type { Pool } from 'pg';
import { runInTransaction } from '../database/transaction';
import { readCensusFiles } from './censusFiles';
import { joinCensusRows } from './joinCensusRows';
import { replacePlaces } from './placeQueries';

/** Imports all of the files or nothing. */
export async function importPlaces(
  pool: Pool,
  filePaths: string[],
): Promise<{ municipalityCount: number; countyCount: number }> {
  const places = joinCensusRows(await readCensusFiles(filePaths));
  if (places.length === 0)
    throw new Error('The files have no county in common. Pass files for the same states.');
  await runInTransaction(pool, transaction => replacePlaces(transaction, places));
  const municipalities = places.filter(place => place.externalPlaceId !== place.countyId);
  return {
    municipalityCount: new Set(municipalities.map(place => place.externalPlaceId)).size,
    countyCount: new Set(places.map(place => place.countyId)).size,
  };
}
