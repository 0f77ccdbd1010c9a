import { Anchor, Code, List, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../../components/Panel';

const TIGER_URL = 'https://www.census.gov/cgi-bin/geo/shapefiles/index.php';

const TIGER_LAYERS = [
  { menuPath: 'Roads › All Roads', suffix: 'roads' },
  { menuPath: 'Water › Area Hydrography', suffix: 'areawater' },
  { menuPath: 'Water › Linear Hydrography', suffix: 'linearwater' },
];

export function TigerInstructions(): ReactNode {
  return (
    <Panel title="Which files to import">
      <Stack gap="sm" maw="46rem">
        <Text>
          The Census Bureau publishes roads and water for every county, free. On its{' '}
          <Anchor href={TIGER_URL} target="_blank" rel="noreferrer" underline="always">
            TIGER/Line download page
          </Anchor>
          , choose the latest year, each of these layers, and your county. Import the ZIP files as
          they are.
        </Text>
        <List type="ordered" spacing="xs">
          {TIGER_LAYERS.map(({ menuPath, suffix }) => (
            <List.Item key={suffix}>
              <strong>{menuPath}</strong> <Code>tl_YEAR_COUNTY_{suffix}.zip</Code>
            </List.Item>
          ))}
        </List>
        <Text c="dimmed">
          Your GIS or 911 office's road centerlines and water are usually newer, and work too: a
          zipped shapefile or file geodatabase, a GeoPackage or GeoJSON. New roads replace the
          earlier roads of the same area.
        </Text>
      </Stack>
    </Panel>
  );
}
