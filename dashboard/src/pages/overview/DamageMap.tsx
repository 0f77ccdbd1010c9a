import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  type Bounds,
} from '@aftermark/domain';
import { ActionIcon, Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoScanOutline } from 'react-icons/io5';
import { BaseLayer } from '../../components/map/BaseLayer';
import { fitBounds, MapFrame, useMapState } from '../../components/map/MapFrame';
import { DamageLayer } from './DamageLayer';
import classes from '../../components/map/MapOverlays.module.css';

const MAP_HEIGHT = 'clamp(420px, 100vh - 480px, 40vw)';

function Legend(): ReactNode {
  return (
    <div className={classes.legend}>
      {DESIGNATIONS.map(designation => (
        <Group key={designation} gap="xxs">
          <Box w={10} h={10} bdrs="50%" bg={DESIGNATION_COLORS[designation].background} />
          {DESIGNATION_LABELS[designation]}
        </Group>
      ))}
    </div>
  );
}

function FitButton({ bounds }: { bounds: Bounds }): ReactNode {
  const { map } = useMapState();
  return (
    <ActionIcon
      className={classes.fitButton}
      title="Show all properties"
      onClick={() => fitBounds(map, bounds)}
    >
      <IoScanOutline />
    </ActionIcon>
  );
}

export function DamageMap({ bounds }: { bounds: Bounds }): ReactNode {
  return (
    <MapFrame label="Map of counted properties" initialBounds={bounds} minHeight={MAP_HEIGHT}>
      <BaseLayer />
      <Legend />
      <FitButton bounds={bounds} />
      <DamageLayer />
    </MapFrame>
  );
}
