import { Button, Group, Paper, Stack, Switch, Text, Title } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import type { ReactElement } from 'react';
import logoUrl from '../../dashboard/src/assets/logo.svg';
import { ServerControls } from './ServerControls';
import { SimulatedPhone } from './SimulatedPhone';
import { TestLoginList } from './TestLoginList';

export function DevPage(): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useLocalStorage({
    key: 'hasSecondPhone',
    defaultValue: false,
  });
  return (
    <main className="dev-page">
      <SimulatedPhone phoneId="phone-1" title="Phone 1" />
      {hasSecondPhone && <SimulatedPhone phoneId="phone-2" title="Phone 2" />}
      <Paper component="aside" className="panel" w={300}>
        <Stack>
          <Group gap="sm">
            <img src={logoUrl} alt="" width={36} height={36} />
            <div>
              <Title size="h4">Aftermark</Title>
              <Text size="xs" c="dimmed">
                Development, with a fictional county
              </Text>
            </div>
          </Group>
          <Button component="a" href="/dashboard/" target="_blank">
            Open the dashboard
          </Button>
          <Switch
            label="Second phone"
            checked={hasSecondPhone}
            onChange={event => setHasSecondPhone(event.currentTarget.checked)}
          />
          <TestLoginList />
          <ServerControls />
        </Stack>
      </Paper>
    </main>
  );
}
