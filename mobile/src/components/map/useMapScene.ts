import {
  hasTownLabels,
  isStreetLevel,
  prepareScene,
  type MapObstacles,
  type ScreenBox,
} from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import {
  getVisibleBounds,
  projectPosition,
  type MapProjection,
} from '../../geometry/mapProjection';
import type { MapMarker } from '../../services/TileMapView';
import { useGetMapContentQuery, useListTownsQuery } from '../../store/mapEndpoints';
import { SIZES } from '../../theme';
import { OVERSCAN_POINTS, type PhoneScene } from './mapLayerProps';

/**
 * The base map of the view, with labels that avoid `markers` and `controlBoxes`.
 * With `hasTiles`, only its house numbers are of use.
 */
export function useMapScene(
  projection: MapProjection,
  markers: readonly MapMarker[],
  controlBoxes: ScreenBox[],
  hasTiles: boolean,
): PhoneScene {
  const { metersPerPoint } = projection;
  const isNeeded = !hasTiles || isStreetLevel(metersPerPoint);
  const bounds = getVisibleBounds(projection, OVERSCAN_POINTS);
  const { data: content } = useGetMapContentQuery(
    isNeeded ? { bounds, metersPerPoint } : skipToken,
  );
  const { data: towns } = useListTownsQuery(
    isNeeded && hasTownLabels(metersPerPoint) ? undefined : skipToken,
  );

  function listMarkerBoxes(anchor: MapMarker['anchor']): ScreenBox[] {
    return markers
      .filter(marker => marker.anchor === anchor)
      .map(({ position, size = SIZES.mapPin }) => {
        const { x, y } = projectPosition(projection, position);
        return anchor === 'center'
          ? { x: x - size / 2, y: y - size / 2, width: size, height: size }
          : { x: x - size / 2, y: y - SIZES.mapCluster, width: size, height: SIZES.mapCluster };
      });
  }
  // As text, because `markers` is a new array in each render.
  const obstaclesJson = JSON.stringify({
    markerBoxes: listMarkerBoxes('center'),
    controlBoxes: [...controlBoxes, ...listMarkerBoxes('bottom')],
  } satisfies MapObstacles);

  return useMemo(() => {
    if (!content || !isNeeded) return { shapes: [], labels: [], addresses: [] };
    const { addresses } = content;
    const view = {
      ...projection,
      metersPerPixel: projection.metersPerPoint,
      marginPx: OVERSCAN_POINTS,
    };
    const scene = prepareScene(
      { tiles: hasTiles ? [] : content.tiles, addresses, towns: towns ?? [] },
      view,
      JSON.parse(obstaclesJson) as MapObstacles,
    );
    return { ...scene, addresses: isStreetLevel(view.metersPerPixel) ? addresses : [] };
  }, [content, towns, projection, obstaclesJson, hasTiles, isNeeded]);
}
