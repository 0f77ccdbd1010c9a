import { offsetPosition } from '@aftermark/domain';
import { Button, Input, NumberInput } from '@mantine/core';
import type { ReactElement } from 'react';
import type { ControlsProps } from './DeviceControls';

const STEP_M = 25;
const NUMBER_FIELDS = [
  ['lat', 'Latitude'],
  ['lng', 'Longitude'],
  ['accuracyM', 'GPS accuracy (m)'],
] as const;
const DIRECTIONS = [
  ['North', 0, 1],
  ['East', 1, 0],
  ['South', 0, -1],
  ['West', -1, 0],
] as const;

export function GpsControls({ controls, onChange }: ControlsProps): ReactElement {
  return (
    <>
      {NUMBER_FIELDS.map(([name, label]) => (
        <NumberInput
          key={name}
          size="xs"
          label={label}
          hideControls
          decimalScale={6}
          value={controls[name]}
          onValueChange={({ floatValue }, { event }) =>
            event && floatValue !== undefined && onChange({ [name]: floatValue })
          }
        />
      ))}
      <Input.Wrapper size="xs" label={`Walk ${STEP_M} m`} labelElement="div">
        <Button.Group>
          {DIRECTIONS.map(([label, east, north]) => (
            <Button
              key={label}
              variant="default"
              size="xs"
              px={0}
              flex={1}
              onClick={() => onChange(offsetPosition(controls, east * STEP_M, north * STEP_M))}
            >
              {label}
            </Button>
          ))}
        </Button.Group>
      </Input.Wrapper>
    </>
  );
}
