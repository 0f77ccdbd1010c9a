import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './global.css';
import './largeText.css';
import { LIGHT_PALETTE } from '@aftermark/domain';
import { MantineProvider, stylesToString } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { createSchemeVariables, resolveCssVariables, MANTINE_THEME } from './mantineTheme';

const PRINT_STYLES = stylesToString({
  selector: 'html:root[data-mantine-color-scheme]',
  styles: createSchemeVariables(LIGHT_PALETTE),
});

export function DashboardThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <MantineProvider
      theme={MANTINE_THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <style media="print">{PRINT_STYLES}</style>
      <Notifications
        position="bottom-right"
        containerWidth={360}
        limit={3}
        className="screen-only"
      />
      {children}
    </MantineProvider>
  );
}
