import { getDistanceM, type Position } from '../geography/position';

/** Less than the distance between adjacent houses. */
const SITE_RADIUS_M = 14;

export interface PhotoSite<Item> {
  /** The mean position of `photos`. */
  position: Position;
  photos: Item[];
}

/** Groups photos that match no record or county address by house, in order of first appearance. */
export function groupPhotosBySite<Item extends { position: Position }>(
  photos: readonly Item[],
): PhotoSite<Item>[] {
  const sites: PhotoSite<Item>[] = [];
  for (const photo of photos) {
    const site = sites.find(
      ({ position }) => getDistanceM(position, photo.position) <= SITE_RADIUS_M,
    );
    if (site) {
      const photoCount = site.photos.push(photo);
      site.position = {
        lat: site.position.lat + (photo.position.lat - site.position.lat) / photoCount,
        lng: site.position.lng + (photo.position.lng - site.position.lng) / photoCount,
      };
    } else {
      sites.push({ position: photo.position, photos: [photo] });
    }
  }
  return sites;
}
