import { DAY_MS, HOUR_MS } from '@aftermark/domain';
import { NativeSelect, Switch } from '@mantine/core';
import type { ReactElement } from 'react';
import { NETWORK_MODE_LABELS, type PhoneControls } from '../phone/phoneControls';

const PERMISSION_OPTIONS = Object.entries({
  granted: 'Allowed',
  denied: 'Denied',
  undetermined: 'Not asked yet',
});

const SELECTS: {
  name: keyof PhoneControls;
  label: string;
  options: [string | number, string][];
}[] = [
  { name: 'network', label: 'Network', options: Object.entries(NETWORK_MODE_LABELS) },
  {
    name: 'locationPermission',
    label: 'Location permission',
    options: [...PERMISSION_OPTIONS, ['approximate', 'Approximate only']],
  },
  { name: 'cameraPermission', label: 'Camera permission', options: PERMISSION_OPTIONS },
  {
    name: 'clockOffsetMs',
    label: 'Clock',
    options: [
      [0, 'Correct'],
      [HOUR_MS, '1 hour ahead'],
      [DAY_MS, '1 day ahead'],
      [8 * DAY_MS, '8 days ahead'],
      [-30 * DAY_MS, '30 days behind'],
    ],
  },
  {
    name: 'textScale',
    label: 'Text size',
    options: [
      [1, '100%'],
      [1.5, '150%'],
      [2, '200%'],
    ],
  },
];

export interface ControlsProps {
  controls: PhoneControls;
  onChange: (changes: Partial<PhoneControls>) => void;
}

export function DeviceControls({ controls, onChange }: ControlsProps): ReactElement {
  return (
    <>
      {SELECTS.map(({ name, label, options }) => (
        <NativeSelect
          key={name}
          size="xs"
          label={label}
          value={String(controls[name])}
          data={options.map(([value, optionLabel]) => ({
            value: String(value),
            label: optionLabel,
          }))}
          onChange={event => onChange({ [name]: options[event.currentTarget.selectedIndex]![0] })}
        />
      ))}
      <Switch
        my={4}
        label="Storage is full"
        checked={controls.isStorageFull}
        onChange={event => onChange({ isStorageFull: event.currentTarget.checked })}
      />
    </>
  );
}
