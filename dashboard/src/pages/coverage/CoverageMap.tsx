import {
  COVERAGE_STATUS_LABELS,
  clampValue,
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatInteger,
  getCoverageColor,
  type Bounds,
  type CoverageCell,
  type Palette,
} from '@aftermark/domain';
import { Box, Group, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { CircleMarker, LayerGroup, type CircleMarkerOptions } from 'leaflet';
import { useMemo, useState, type ReactNode } from 'react';
import { Navigate } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { BaseLayer } from '../../components/map/BaseLayer';
import {
  fitBounds,
  MapFrame,
  MAX_ZOOM,
  useMapLayer,
  useMapState,
} from '../../components/map/MapFrame';
import { RetryButton } from '../../components/QueryState';
import { useAddressesUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import { usePalette } from '../../theme/mantineTheme';
import { AddressBadges } from './AddressBadges';
import classes from '../../components/map/MapOverlays.module.css';

const CELL_ZOOM_STEP = 2;
const FADED_STYLE = { opacity: 0.25, fillOpacity: 0.25 };

type Mark = Pick<CoverageCell, 'status' | 'designation'> & Partial<CoverageCell>;

const LEGEND_MARKS: Mark[] = [
  ...DESIGNATIONS.map((designation): Mark => ({ status: 'damaged', designation })),
  { status: 'no_damage', designation: null },
  { status: 'inaccessible', designation: null },
  { status: 'unvisited', designation: null, areaId: 'any' },
  { status: 'unvisited', designation: null, hasOpenRequest: true },
];

export function getMarkRadiusPx(zoom: number): number {
  return clampValue(zoom - 11.75, 2.75, 8);
}

function getMarkStyle(mark: Mark, palette: Palette, radius: number): CircleMarkerOptions {
  const { status, designation, areaId, hasOpenRequest } = mark;
  const visitedColor = designation
    ? DESIGNATION_COLORS[designation].background
    : getCoverageColor(status, palette);
  const style = { fillOpacity: 1, fillColor: status === 'unvisited' ? palette.page : visitedColor };
  if (hasOpenRequest) return { ...style, radius, color: palette.warning, weight: 2.5 };
  if (status !== 'unvisited') {
    return {
      ...style,
      radius: designation ? radius : 0.85 * radius,
      color: palette.page,
      weight: 0.75,
    };
  }
  return areaId
    ? { ...style, radius: 0.7 * radius, color: palette.accent, weight: 1.25 }
    : { radius: 0.4 * radius, fillColor: palette.inputBorder, fillOpacity: 0.6, weight: 0 };
}

function getMarkLabel({ status, designation, hasOpenRequest }: Mark): string {
  if (hasOpenRequest) return 'Needs a visit';
  return designation ? DESIGNATION_LABELS[designation] : COVERAGE_STATUS_LABELS[status];
}

function Legend(): ReactNode {
  const palette = usePalette();
  return (
    <div className={classes.legend} data-two-rows>
      {LEGEND_MARKS.map(mark => {
        const { fillColor, color, weight } = getMarkStyle(mark, palette, 0);
        const label = getMarkLabel(mark);
        return (
          <Group key={label} gap="xxs">
            <Box w={11} h={11} bdrs="50%" bg={fillColor} bd={`${weight}px solid ${color}`} />
            {label}
          </Group>
        );
      })}
    </div>
  );
}

interface CoverageMapProps {
  bounds: Bounds;
  /** The other addresses fade. The map moves to `bounds` only when this changes. */
  areaId: string | undefined;
  /** Whether a click opens an address. */
  isInteractive: boolean;
}

function StatusLayer({ bounds, areaId, isInteractive }: CoverageMapProps): ReactNode {
  const { id } = useIncident();
  const { map, viewport } = useMapState();
  const palette = usePalette();
  const getAddressesUrl = useAddressesUrl();
  const [hoveredCell, setHoveredCell] = useState<CoverageCell>();
  const [openedStreet, setOpenedStreet] = useState<string>();
  const cellsQuery = useApiQuery(
    'listCoverageCells',
    { params: { id }, query: viewport },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const cells = cellsQuery.data?.cells;
  useDidUpdate(() => fitBounds(map, bounds), [areaId]);

  const layer = useMemo(() => {
    const radius = getMarkRadiusPx(map.getZoom());
    function openCell(cell: CoverageCell): void {
      if (cell.addressCount === 1 || map.getZoom() >= MAX_ZOOM) setOpenedStreet(cell.street);
      else map.setView(cell, map.getZoom() + CELL_ZOOM_STEP);
    }
    const markers = cells?.map(cell =>
      new CircleMarker(cell, {
        ...getMarkStyle(cell, palette, radius),
        ...(isInteractive && areaId && cell.areaId !== areaId && FADED_STYLE),
        interactive: isInteractive,
      })
        .on('mouseover', () => setHoveredCell(cell))
        .on('mouseout remove', () => setHoveredCell(undefined))
        .on('click', () => openCell(cell)),
    );
    return new LayerGroup(markers);
  }, [cells, map, palette, areaId, isInteractive]);
  useMapLayer(layer);

  if (openedStreet) return <Navigate to={getAddressesUrl({ search: openedStreet })} />;
  if (cellsQuery.isError) {
    return (
      <Group className={classes.callout} gap="xs" role="alert">
        The addresses on the map didn’t update.
        <RetryButton onRetry={cellsQuery.refetch} />
      </Group>
    );
  }
  if (!hoveredCell) return null;
  return (
    <Group className={classes.callout} gap="xs" role="tooltip">
      <Text fw={600}>{hoveredCell.street}</Text>
      <AddressBadges address={hoveredCell} />
      {hoveredCell.addressCount > 1 && (
        <Text c="dimmed">and {formatInteger(hoveredCell.addressCount - 1)} more</Text>
      )}
    </Group>
  );
}

export function CoverageMap({
  children,
  ...props
}: CoverageMapProps & { children: ReactNode }): ReactNode {
  return (
    <MapFrame label="Map of addresses by status" initialBounds={props.bounds} minHeight={420}>
      <BaseLayer />
      <Legend />
      <StatusLayer {...props} />
      {children}
    </MapFrame>
  );
}
