import {
  DESIGNATION_ABBREVIATIONS,
  DESIGNATION_COLORS,
  formatAddress,
  formatCount,
  type OverviewMapCell,
} from '@aftermark/domain';
import { Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { CircleMarker, LayerGroup, type Layer } from 'leaflet';
import { useMemo, useState, type ReactNode } from 'react';
import { Navigate } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { createPin } from '../../components/map/createPin';
import { MAX_ZOOM, useMapLayer, useMapState } from '../../components/map/MapFrame';
import { RetryButton } from '../../components/QueryState';
import { usePropertiesUrl, usePageUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import { usePalette } from '../../theme/mantineTheme';
import classes from '../../components/map/MapOverlays.module.css';

/** Lettered pins are DOM elements, so they replace the canvas dots only in a close view. */
const MIN_PIN_ZOOM = 17;
const MAX_PIN_COUNT = 400;
const CLUSTER_ZOOM_STEP = 2;

function createMarker(cell: OverviewMapCell, isPin: boolean, outlineColor: string): Layer {
  if (isPin)
    return createPin({ ...cell, label: DESIGNATION_ABBREVIATIONS[cell.designation] }, true);
  return new CircleMarker(cell, {
    radius: 4.5 + 1.5 * Math.log10(cell.count),
    color: outlineColor,
    weight: 1.25,
    fillColor: DESIGNATION_COLORS[cell.designation].background,
    fillOpacity: 1,
  });
}

function CellTooltip({
  cell: { count, designation, assessmentId },
}: {
  cell: OverviewMapCell;
}): ReactNode {
  const assessment = useApiQuery(
    'getAssessment',
    count === 1 ? { params: { id: assessmentId } } : null,
  ).data;
  return (
    <Group className={classes.callout} gap="xs" role="tooltip">
      <Text fw={600}>
        {assessment
          ? formatAddress(assessment)
          : formatCount(count, 'property', 'properties, most often')}
      </Text>
      <DesignationBadge designation={designation} />
    </Group>
  );
}

/** Opens the cell's property, or for several at one position the list for their address. */
function CellRedirect({ cell: { count, assessmentId } }: { cell: OverviewMapCell }): ReactNode {
  const getPageUrl = usePageUrl();
  const getPropertiesUrl = usePropertiesUrl();
  const street = useApiQuery('getAssessment', { params: { id: assessmentId } }).data?.street;
  if (count === 1) return <Navigate to={getPageUrl(`/properties/${assessmentId}`)} />;
  return street && <Navigate to={getPropertiesUrl({ counted: true, search: street })} />;
}

export function DamageLayer(): ReactNode {
  const { id } = useIncident();
  const { map, viewport } = useMapState();
  const palette = usePalette();
  const [hoveredCell, setHoveredCell] = useState<OverviewMapCell>();
  const [openedCell, setOpenedCell] = useState<OverviewMapCell>();
  const { data, isError, refetch } = useApiQuery(
    'listMapCells',
    { params: { id }, query: viewport },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  const layer = useMemo(() => {
    const cells = data?.cells ?? [];
    const isPin = map.getZoom() >= MIN_PIN_ZOOM && cells.length <= MAX_PIN_COUNT;
    return new LayerGroup(
      cells.map(cell =>
        createMarker(cell, isPin, palette.page).on({
          mouseover: () => setHoveredCell(cell),
          mouseout: () => setHoveredCell(undefined),
          click: () => {
            if (cell.count > 1 && map.getZoom() < MAX_ZOOM)
              map.setView(cell, map.getZoom() + CLUSTER_ZOOM_STEP);
            else setOpenedCell(cell);
          },
        }),
      ),
    );
  }, [data, map, palette]);
  useMapLayer(layer);

  if (openedCell) return <CellRedirect cell={openedCell} />;
  if (isError) {
    return (
      <Group className={classes.callout} gap="xs" role="alert">
        The map didn’t update.
        <RetryButton onRetry={refetch} />
      </Group>
    );
  }
  return hoveredCell && data?.cells.includes(hoveredCell) && <CellTooltip cell={hoveredCell} />;
}
