import {
  polygonSchema,
  type AddressSelector,
  type Position,
  type SelectedPoint,
} from '@aftermark/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { useIncident } from '../../incident/IncidentContext';

export type SelectionMode = 'add' | 'remove';

interface SelectionEdit {
  mode: SelectionMode;
  points: SelectedPoint[];
}

/** The unsaved addresses of an area, which the map and the editor share. */
export interface AddressSelection {
  /** The stored points of the edited area. */
  storedQuery: UseQueryResult<{ points: SelectedPoint[] }>;
  points: SelectedPoint[];
  pickedStreetCount: number;
  isChanged: boolean;
  isLoading: boolean;
  errorMessage: string | null;
  /** Those of the shape that is being drawn. */
  corners: Position[];
  setCorners(corners: Position[]): void;
  finishShape(mode: SelectionMode): void;
  addPoints(selector: AddressSelector): void;
  removePoints(points: SelectedPoint[]): void;
  undoEdit(): void;
  clearSelection(): void;
}

function applyEdits(storedPoints: SelectedPoint[], edits: SelectionEdit[]): SelectedPoint[] {
  const pointsById = new Map(storedPoints.map(point => [point.addressPointId, point]));
  for (const { mode, points } of edits) {
    for (const point of points) {
      if (mode === 'add') pointsById.set(point.addressPointId, point);
      else pointsById.delete(point.addressPointId);
    }
  }
  return [...pointsById.values()];
}

/** `areaId` is absent for a new area. */
export function useAddressSelection(areaId: string | undefined): AddressSelection {
  const client = useApiClient();
  const params = { id: useIncident().id };
  const [edits, setEdits] = useState<SelectionEdit[]>([]);
  const [corners, setCorners] = useState<Position[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [requestCount, setRequestCount] = useState(0);
  const [pickedStreetCount, setPickedStreetCount] = useState(0);
  const abortControllerRef = useRef(new AbortController());
  const storedQuery = useApiQuery(
    'selectAddressPoints',
    areaId ? { params, body: { kind: 'area', areaId } } : null,
    { staleTime: 'static', gcTime: 0 },
  );
  const storedPoints = storedQuery.data?.points;
  const points = useMemo(() => applyEdits(storedPoints ?? [], edits), [storedPoints, edits]);

  async function applySelector(mode: SelectionMode, body: AddressSelector): Promise<void> {
    const { signal } = abortControllerRef.current;
    setRequestCount(count => count + 1);
    try {
      const { points } = await client.selectAddressPoints({ params, body, signal });
      if (points.length > 0) setEdits(previous => [...previous, { mode, points }]);
      if (body.kind === 'polygon') setCorners([]);
      else setPickedStreetCount(count => count + 1);
      setErrorMessage(points.length > 0 ? null : 'There are no addresses in that shape.');
    } catch (error) {
      if (!signal.aborted) setErrorMessage(getErrorMessage(error));
    } finally {
      setRequestCount(count => count - 1);
    }
  }

  return {
    storedQuery,
    points,
    pickedStreetCount,
    isChanged: edits.length > 0,
    isLoading: requestCount > 0,
    errorMessage,
    corners,
    setCorners(nextCorners) {
      setCorners(nextCorners);
      setErrorMessage(null);
    },
    finishShape(mode) {
      const { error } = polygonSchema.safeParse(corners);
      if (error) setErrorMessage(error.issues[0]!.message);
      else void applySelector(mode, { kind: 'polygon', corners });
    },
    addPoints: selector => void applySelector('add', selector),
    removePoints: points => setEdits([...edits, { mode: 'remove', points }]),
    undoEdit: () => setEdits(edits.slice(0, -1)),
    clearSelection() {
      abortControllerRef.current.abort();
      abortControllerRef.current = new AbortController();
      setEdits([]);
      setCorners([]);
      setErrorMessage(null);
    },
  };
}
