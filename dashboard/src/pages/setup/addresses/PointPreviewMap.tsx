import {
  formatCount,
  formatDistance,
  getDistanceM,
  getEnclosingBounds,
  type Municipality,
  type Position,
} from '@aftermark/domain';
import { Stack, Text } from '@mantine/core';
import { CircleMarker, LayerGroup } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { Eyebrow } from '../../../components/Eyebrow';
import { BaseLayer } from '../../../components/map/BaseLayer';
import { MapFrame, useMapLayer } from '../../../components/map/MapFrame';
import { Notice } from '../../../components/Notice';
import { usePalette } from '../../../theme/mantineTheme';

const MAX_EXPECTED_DISTANCE_M = 50_000;

function PointLayer({
  positions,
  municipality,
}: {
  positions: Position[];
  municipality?: Municipality;
}): ReactNode {
  const palette = usePalette();
  const layer = useMemo(() => {
    const createDot = (position: Position, radius: number, fillColor: string): CircleMarker =>
      new CircleMarker(position, {
        radius,
        fillColor,
        fillOpacity: 1,
        color: palette.page,
        weight: 1,
        interactive: false,
      });
    const markers = positions.map(position => createDot(position, 4, palette.accent));
    if (municipality) {
      // Leaflet would read a string as HTML.
      const label = Object.assign(document.createElement('span'), {
        textContent: municipality.name,
      });
      markers.push(
        createDot(municipality, 5, palette.text).bindTooltip(label, {
          permanent: true,
          direction: 'top',
        }),
      );
    }
    return new LayerGroup(markers);
  }, [positions, municipality, palette]);
  useMapLayer(layer);
  return null;
}

/** The first points beside the nearest municipality, where a wrong file or coordinate system shows. */
export function PointPreviewMap({ positions }: { positions: Position[] }): ReactNode {
  const municipalities = useApiQuery('listMunicipalities', {}).data?.municipalities ?? [];
  const [nearest] = municipalities
    .map(municipality => ({
      municipality,
      distanceM: Math.min(...positions.map(position => getDistanceM(municipality, position))),
    }))
    .sort((left, right) => left.distanceM - right.distanceM);
  const bounds = getEnclosingBounds(nearest ? [...positions, nearest.municipality] : positions);
  const location =
    nearest &&
    `${formatDistance(nearest.distanceM)} from the center of ${nearest.municipality.name}`;

  return (
    <Stack gap={4}>
      <Eyebrow>
        {positions.length > 1 ? `First ${formatCount(positions.length, 'point')}` : 'Position'}
      </Eyebrow>
      <MapFrame
        key={JSON.stringify(bounds)}
        label="Map of the first addresses"
        initialBounds={bounds}
        minHeight={280}
      >
        <BaseLayer />
        <PointLayer positions={positions} municipality={nearest?.municipality} />
      </MapFrame>
      {nearest && nearest.distanceM > MAX_EXPECTED_DISTANCE_M ? (
        <Notice tone="warning" title="This may not be your county.">
          The nearest point is {location}. Check the file and its coordinate system.
        </Notice>
      ) : (
        location && <Text c="dimmed">The nearest point is {location}.</Text>
      )}
    </Stack>
  );
}
