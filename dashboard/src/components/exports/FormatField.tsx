import { EXPORT_FORMATS, type ExportFormat } from '@aftermark/domain';
import { Radio, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { getCssColor } from '../../theme/mantineTheme';
import { FORMAT_DETAILS } from './exportFormats';
import classes from './FormatField.module.css';

interface FormatFieldProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatField({ value, onChange }: FormatFieldProps): ReactNode {
  return (
    <Radio.Group label="Format" value={value} onChange={onChange}>
      <Stack gap="xxs" mt="xxs">
        {EXPORT_FORMATS.map(format => {
          const { label, description, icon: Icon } = FORMAT_DETAILS[format];
          return (
            <Radio.Card key={format} value={format} className={classes.option}>
              <Icon size={20} />
              <span className={classes.text}>
                <Text span fw={600} c="bright" w="5.25rem">
                  {label}
                </Text>{' '}
                <Text span size="sm" c="dimmed" miw="9rem">
                  {description}
                </Text>
              </span>
              <Radio.Indicator iconColor={getCssColor('onAccent')} className={classes.indicator} />
            </Radio.Card>
          );
        })}
      </Stack>
    </Radio.Group>
  );
}
