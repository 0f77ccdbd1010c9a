import { Radio, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { getCssColor } from '../../theme/mantineTheme';
import { Caption } from '../Caption';
import { FORMAT_DETAILS, type FormatName } from './exportFormats';
import classes from './FormatField.module.css';

interface FormatFieldProps {
  value: FormatName;
  onChange: (name: FormatName) => void;
}

export function FormatField({ value, onChange }: FormatFieldProps): ReactNode {
  return (
    <Radio.Group label="Format" value={value} onChange={onChange}>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" mt="xxs">
        {Object.entries(FORMAT_DETAILS).map(([name, { label, icon: Icon }]) => (
          <Radio.Card key={name} value={name} className={classes.option}>
            <Icon size={20} />
            <Text span fw={600} c="bright" flex={1}>
              {label}
            </Text>
            <Radio.Indicator iconColor={getCssColor('onAccent')} className={classes.indicator} />
          </Radio.Card>
        ))}
      </SimpleGrid>
      <Caption mt="xs" aria-live="polite">
        {FORMAT_DETAILS[value].description}
      </Caption>
    </Radio.Group>
  );
}
