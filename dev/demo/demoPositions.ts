import type { Position } from '@aftermark/domain';

/** The center of Millbrook, and the origin of the demo county's coordinates in meters. */
export const DEMO_ORIGIN: Position = { lat: 44.2595, lng: -72.574 };

/** In front of 52 Canal St, which the demo leaves unassessed. */
export const DEMO_START_POSITION: Position = { lat: 44.26019, lng: -72.57159 };
