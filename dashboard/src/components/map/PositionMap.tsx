import { DESIGNATION_ABBREVIATIONS, hasRequiredFields, type Assessment } from '@aftermark/domain';
import { LayerGroup } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { BaseLayer } from './BaseLayer';
import { createPin, type PinDescription } from './createPin';
import { MapFrame } from './MapFrame';
import { useMapLayer } from './useMapLayer';

interface PositionMapProps {
  assessments: Assessment[];
  /** Pin text by index; defaults to the designation's abbreviation. */
  labels?: readonly string[];
}

function PinLayer({ pins }: { pins: PinDescription[] }): ReactNode {
  useMapLayer(useMemo(() => new LayerGroup(pins.map(pin => createPin(pin, false))), [pins]));
  return null;
}

export function PositionMap({ assessments, labels }: PositionMapProps): ReactNode {
  const pins = assessments.filter(hasRequiredFields).map(({ lat, lng, designation }, index) => ({
    lat,
    lng,
    designation,
    label: labels?.[index] ?? DESIGNATION_ABBREVIATIONS[designation],
  }));
  if (pins.length === 0) return null;

  const latitudes = pins.map(pin => pin.lat);
  const longitudes = pins.map(pin => pin.lng);
  const bounds = {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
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
