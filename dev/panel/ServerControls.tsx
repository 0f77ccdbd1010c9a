import { LICENSE_STATUSES, type LicenseStatus } from '@aftermark/domain';
import { Anchor, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';
import type { DevState } from '../controlApiTypes';
import { CONTROL_API_PATH } from '../devPaths';

const POLL_INTERVAL_MS = 2_000;
const LICENSE_STATUS_LABELS: Record<LicenseStatus, string> = {
  active: 'Active',
  expired: 'Expired',
  suspended: 'Suspended',
};

export function ServerControls(): ReactElement {
  const {
    data: state,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['state'],
    queryFn: async () => (await axios.get<DevState>(`${CONTROL_API_PATH}/state`)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { mutate: setLicenseStatus } = useMutation({
    mutationFn: (status: string) => axios.put(`${CONTROL_API_PATH}/license/${status}`),
    onSettled: () => refetch(),
  });

  if (!state || isError)
    return (
      <Text size="sm" c="dimmed">
        Waiting for the dev server…
      </Text>
    );
  return (
    <Stack gap="xs">
      <Title order={2} size="h6">
        License
      </Title>
      <SegmentedControl
        size="xs"
        aria-label="License"
        value={state.licenseStatus}
        onChange={status => setLicenseStatus(status)}
        data={LICENSE_STATUSES.map(value => ({ value, label: LICENSE_STATUS_LABELS[value] }))}
      />
      <Title order={2} size="h6" mt="xs">
        Mail inbox
      </Title>
      {state.inbox.length === 0 && (
        <Text size="xs" c="dimmed">
          Invitations and password resets arrive here.
        </Text>
      )}
      {state.inbox.map(({ to, subject, link }, index) => (
        <div key={index}>
          <Anchor size="sm" href={link ?? undefined} target="_blank">
            {subject}
          </Anchor>
          <Text size="xs" c="dimmed">
            To {to}
          </Text>
        </div>
      ))}
    </Stack>
  );
}
