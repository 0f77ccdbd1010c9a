import {
  createEmptyFields,
  getAddressFields,
  listUnassessedAddresses,
  type AddressPoint,
  type AssessmentFields,
  type Position,
} from '@aftermark/domain';
import type { VisitRecord } from '../repositories/photoDestinationRepository';
import { findDefaultMunicipality, listIncidents } from '../repositories/referenceRepository';
import { findNearbyAddresses } from '../sync/addressLookup';
import type { PhotoDestination } from '../types/photos';
import type { UserContext } from './UserContext';

export interface DraftProposals {
  /** The county's nearby addresses that have no record; `null` when it lists none there. */
  addresses: AddressPoint[] | null;
  /** One for each of `addresses`, with its `addressPointId` as the id. */
  addressDrafts: PhotoDestination[];
  /** A draft without an address. */
  proposeSiteDraft(position: Position): PhotoDestination | null;
}

/** Proposes no draft in a closed incident or without a license, which take no new records. */
export async function proposeDrafts(
  context: UserContext,
  incidentId: string,
  positions: readonly Position[],
  records: readonly VisitRecord[],
): Promise<DraftProposals> {
  const { database, sync } = context;
  const lookups = await Promise.all(
    positions.map(position => findNearbyAddresses(context, position)),
  );
  const pointsByBuilding = new Map(
    lookups
      .flatMap(points => points ?? [])
      .map(point => [`${point.street}, ${point.municipalityId}`, point]),
  );
  const points = [...pointsByBuilding.values()];
  const addresses = points.length > 0 ? listUnassessedAddresses(points, records) : null;
  const incident = (await listIncidents(database)).find(({ id }) => id === incidentId);
  if (!incident?.open || sync.getStatus().licenseState === 'expired')
    return { addresses, addressDrafts: [], proposeSiteDraft: () => null };

  const { lastMunicipalityId } = context.getPreferences();
  const municipalityId = (await findDefaultMunicipality(database, lastMunicipalityId))?.id ?? null;
  function createDraft(id: string, values: Partial<AssessmentFields>): PhotoDestination {
    const fields = { ...createEmptyFields(incidentId), municipalityId, ...values };
    return {
      ...fields,
      id,
      status: 'draft',
      isOwn: true,
      assessorName: context.getSession().user.displayName,
      photoCount: 0,
      attachmentCount: 0,
      coverPhoto: null,
      newDraftFields: fields,
    };
  }
  const addressStatus = lookups.includes(null) ? 'to_verify' : null;
  return {
    addresses,
    addressDrafts: (addresses ?? []).map(point =>
      createDraft(point.addressPointId, {
        lat: point.lat,
        lng: point.lng,
        locationSource: 'address_point',
        ...getAddressFields(point),
      }),
    ),
    proposeSiteDraft: ({ lat, lng }) => createDraft(`${lat},${lng}`, { lat, lng, addressStatus }),
  };
}
