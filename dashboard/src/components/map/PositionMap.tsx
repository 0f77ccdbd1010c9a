import { DESIGNATION_ABBREVIATIONS, getEnclosingBounds, type Assessment } from '@aftermark/domain';
import { LayerGroup } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { BaseLayer } from './BaseLayer';
import { createPin, type PinDescription } from './createPin';
import { MapFrame, useMapLayer } from './MapFrame';

interface PositionMapProps {
  /** Visits or properties. */
  records: Pick<Assessment, 'lat' | 'lng' | 'designation'>[];
  /** Pin text by index; defaults to the designation's abbreviation. */
  labels?: readonly string[];
}

function PinLayer({ pins }: { pins: PinDescription[] }): ReactNode {
  useMapLayer(useMemo(() => new LayerGroup(pins.map(pin => createPin(pin, false))), [pins]));
  return null;
}

export function PositionMap({ records, labels }: PositionMapProps): ReactNode {
  const pins = records.flatMap(({ lat, lng, designation }, index) => {
    if (lat === null || lng === null || designation === null) return [];
    return {
      lat,
      lng,
      designation,
      label: labels?.[index] ?? DESIGNATION_ABBREVIATIONS[designation],
    };
  });
  if (pins.length === 0) return null;

  const bounds = getEnclosingBounds(pins);
  return (
    <MapFrame
      key={JSON.stringify(bounds)}
      label="Position map"
      initialBounds={bounds}
      minHeight={220}
    >
      <BaseLayer />
      <PinLayer pins={pins} />
    </MapFrame>
  );
}
