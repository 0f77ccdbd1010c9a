import { getEnclosingBounds, getPinPosition, type Position } from '@aftermark/domain';
import { CircleMarker, LayerGroup } from 'leaflet';
import { useMemo, type ReactNode } from 'react';
import { BaseLayer } from '../../components/map/BaseLayer';
import { createPin, type PinDescription } from '../../components/map/createPin';
import { MapFrame, useMapLayer } from '../../components/map/MapFrame';
import { usePalette } from '../../theme/mantineTheme';
import type { CardPlan } from './card/planCard';
import { getPageIndex } from './CardTimeline';

interface CardMapProps {
  plan: CardPlan;
  /** The groups on this page of the timeline get numbered pins, and the others get dots. */
  pageIndex: number;
  onSelect: (focus: { groupIndex: number }) => void;
}

interface CardMapContent {
  pins: (PinDescription & { groupIndex: number; isOnPage: boolean })[];
  /** Where the unmatched photos were taken. */
  dots: Position[];
}

/** Takes JSON, so that the markers are rebuilt only when they change, not on each progress update. */
function CardLayer({
  contentJson,
  onSelect,
}: Pick<CardMapProps, 'onSelect'> & { contentJson: string }): ReactNode {
  const { accent, mutedText } = usePalette();
  const layer = useMemo(() => {
    const { pins, dots }: CardMapContent = JSON.parse(contentJson);
    return new LayerGroup([
      ...dots.map(dot => new CircleMarker(dot, { radius: 4, color: accent, interactive: false })),
      ...pins.map(pin =>
        (pin.isOnPage
          ? createPin(pin, true)
          : new CircleMarker(pin, {
              radius: 5,
              stroke: false,
              fillColor: mutedText,
              fillOpacity: 1,
            })
        ).on('click', () => onSelect({ groupIndex: pin.groupIndex })),
      ),
    ]);
  }, [contentJson, accent, mutedText, onSelect]);
  useMapLayer(layer);
  return null;
}

export function CardMap({ plan, pageIndex, onSelect }: CardMapProps): ReactNode {
  const pins = plan.groups.flatMap(({ visit, point }, groupIndex) => {
    const position = visit ? getPinPosition(visit) : point;
    if (!position) return [];
    const { lat, lng } = position;
    return {
      lat,
      lng,
      groupIndex,
      isOnPage: getPageIndex(groupIndex) === pageIndex,
      designation: visit?.designation ?? null,
      label: String(groupIndex + 1),
    };
  });
  const dots = plan.unassignedItems.flatMap(item => item.photo.capture.position ?? []);
  if (pins.length + dots.length === 0) return null;
  const pagePins = pins.filter(pin => pin.isOnPage);
  const bounds = getEnclosingBounds(pagePins.length > 0 ? pagePins : [...pins, ...dots]);
  return (
    <MapFrame
      key={JSON.stringify(bounds)}
      label="Map of the photos"
      initialBounds={bounds}
      minHeight={360}
    >
      <BaseLayer />
      <CardLayer
        contentJson={JSON.stringify({ pins, dots } satisfies CardMapContent)}
        onSelect={onSelect}
      />
    </MapFrame>
  );
}
