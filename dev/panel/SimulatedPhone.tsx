import { Button, Paper, Stack, Title } from '@mantine/core';
import { useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { PHONE_PAGE_PATH } from '../devPaths';
import { createPhoneControlStore } from '../phone/phoneControls';
import { DeviceControls } from './DeviceControls';
import { GpsControls } from './GpsControls';

interface SimulatedPhoneProps {
  phoneId: string;
  title: string;
}

export function SimulatedPhone({ phoneId, title }: SimulatedPhoneProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [{ subscribeToControls, getControls, updateControls }] = useState(() =>
    createPhoneControlStore(phoneId),
  );
  const controls = useSyncExternalStore(subscribeToControls, getControls);

  return (
    <section className="simulated-phone" aria-label={title}>
      <iframe
        ref={frameRef}
        className="phone-frame"
        title={title}
        src={`${PHONE_PAGE_PATH}?id=${phoneId}`}
      />
      <Paper className="panel" w={240}>
        <Stack gap="xs">
          <Title order={2} size="h5">
            {title}
          </Title>
          <DeviceControls controls={controls} onChange={updateControls} />
          <GpsControls controls={controls} onChange={updateControls} />
          <Button
            variant="default"
            size="xs"
            mt="xs"
            onClick={() => frameRef.current?.contentWindow?.location.reload()}
          >
            Kill and reopen the app
          </Button>
        </Stack>
      </Paper>
    </section>
  );
}
