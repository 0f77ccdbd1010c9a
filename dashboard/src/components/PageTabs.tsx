import { formatInteger } from '@aftermark/domain';
import { Badge, Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';

interface PageTabsProps<Value extends string> {
  labelsByValue: Record<Value, string>;
  countsByValue?: Partial<Record<Value, number>>;
  value: Value;
  onChange: (value: Value) => void;
  /** Content of the selected tab. */
  children: ReactNode;
}

export function PageTabs<Value extends string>({
  labelsByValue,
  countsByValue,
  value,
  onChange,
  children,
}: PageTabsProps<Value>): ReactNode {
  return (
    <Tabs value={value} onChange={nextValue => onChange(nextValue as Value)} radius="sm">
      <Tabs.List mb="md">
        {(Object.keys(labelsByValue) as Value[]).map(tabValue => {
          const count = countsByValue?.[tabValue];
          return (
            <Tabs.Tab
              key={tabValue}
              value={tabValue}
              rightSection={
                count ? (
                  <Badge component="span" color="mutedText">
                    {formatInteger(count)}
                  </Badge>
                ) : null
              }
            >
              {labelsByValue[tabValue]}
            </Tabs.Tab>
          );
        })}
      </Tabs.List>
      <Tabs.Panel value={value}>
        <Stack>{children}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
