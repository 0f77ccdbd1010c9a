import type { Assessment, Bounds, Designation, MapAddress, Position } from '@aftermark/domain';

export interface MapScope {
  incidentId: string;
  includesTeam: boolean;
}

export interface MapViewport {
  bounds: Bounds;
  /** The ground distance of one layout point. */
  metersPerPoint: number;
}

export interface MapAddressPoint extends MapAddress {
  addressPointId: string;
}

export interface MapRecord
  extends Position, Pick<Assessment, 'id' | 'street' | 'unit' | 'designation' | 'status'> {}

/** One marker: a single record, or the records too close together to draw apart. */
export interface MapCluster extends Position {
  recordCount: number;
  countByDesignation: Record<Designation, number>;
  /** The members, or an empty list when the cluster comes from aggregated cells. */
  records: MapRecord[];
}
