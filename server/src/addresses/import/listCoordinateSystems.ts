import { getDistanceM, type CoordinateSystemChoice, type Position } from '@aftermark/domain';
import { formatCrs, transformCoordinates } from '../../dataFiles/coordinateSystems';
import { DataFileError } from '../../dataFiles/DataFileError';
import type { Coordinates } from '../../dataFiles/dataLayer';
import type { GdalProcess } from '../../dataFiles/GdalProcess';
import type { ProjectedSystem } from '../../dataFiles/gdalWorker';

/** Later realizations of NAD83 differ from these by about a meter. Any other system is typed as its code. */
const COUNTY_SYSTEM_NAMES = /^(NAD_1983_(StatePlane|UTM)_|WGS_1984_Web_Mercator_Aux)/;
const MAX_DISTANCE_M = 80_000;

/** The usual systems of counties. A suggested one covers a municipality, and puts `sample` near one. */
export async function listCoordinateSystems(
  gdal: GdalProcess,
  sample: Coordinates | undefined,
  municipalities: readonly Position[],
): Promise<CoordinateSystemChoice[]> {
  async function checkFit({ extent }: ProjectedSystem, crs: string): Promise<boolean> {
    const isCovered = ({ lat, lng }: Position): boolean =>
      extent.some(
        ({ slat, nlat, llon, rlon }) => lat >= slat && lat <= nlat && lng >= llon && lng <= rlon,
      );
    if (!municipalities.some(isCovered)) return false;
    if (!sample) return true;
    try {
      const [lng, lat] = (await transformCoordinates(gdal, [sample], crs))[0]!;
      return municipalities.some(center => getDistanceM(center, { lat, lng }) <= MAX_DISTANCE_M);
    } catch (error) {
      // Esri's list has a few systems that are newer than GDAL's.
      if (error instanceof DataFileError) return false;
      throw error;
    }
  }

  const choicesByCrs = new Map<string, CoordinateSystemChoice>();
  for (const system of await gdal.runCommand('listProjectedSystems', COUNTY_SYSTEM_NAMES)) {
    const crs = formatCrs(system.latestWkid);
    const name = system.description
      .replace(/ FIPS \d+| Major Auxiliary Sphere/, '')
      .replace('StatePlane', 'State Plane');
    choicesByCrs.set(crs, { crs, name, isSuggested: await checkFit(system, crs) });
  }
  return [...choicesByCrs.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en', { numeric: true }),
  );
}
