import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoBusinessOutline,
  IoCheckmarkCircle,
  IoLocationOutline,
  IoPeopleOutline,
  IoThunderstormOutline,
} from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { Caption } from '../../components/Caption';
import { LinkRow } from '../../components/LinkRow';
import { Panel } from '../../components/Panel';
import { usePageUrl } from '../../hooks/usePageUrl';

/** The next step of a new organization, for an admin. Renders nothing once all are complete. */
export function SetupChecklist({ showsAllSteps }: { showsAllSteps?: boolean }): ReactNode {
  const getPageUrl = usePageUrl();
  const municipalities = useApiQuery('listMunicipalities', {}).data?.municipalities;
  const addressSummary = useApiQuery('getAddressSummary', {}).data;
  const users = useApiQuery('listUsers', {}).data?.users;
  const incidents = useApiQuery('listIncidents', {}).data?.incidents;
  if (!municipalities || !addressSummary || !users || !incidents) return null;

  const steps = [
    {
      isComplete: municipalities.length > 0,
      icon: IoBusinessOutline,
      title: 'Add your municipalities',
      description: 'Every assessment belongs to one',
      to: getPageUrl('/setup', { tab: 'municipalities' }),
    },
    {
      isComplete: addressSummary.pointCount > 0,
      icon: IoLocationOutline,
      title: 'Import your 911 addresses',
      description: 'Phones then find the address without a signal',
      to: getPageUrl('/setup', { tab: 'addresses' }),
    },
    {
      isComplete: users.length > 1,
      icon: IoPeopleOutline,
      title: 'Invite your team',
      description: 'Assessors and reviewers get a link by e-mail',
      to: getPageUrl('/team'),
    },
    {
      isComplete: incidents.length > 0,
      icon: IoThunderstormOutline,
      title: 'Open an incident',
      description: 'Assessors can start as soon as one is open',
      to: getPageUrl('/setup', { tab: 'incidents' }),
    },
  ];
  const completeCount = steps.filter(step => step.isComplete).length;
  const nextStep = steps.find(step => !step.isComplete);
  if (!nextStep) return null;
  const visibleSteps = showsAllSteps ? steps : [{ ...nextStep, title: `Next: ${nextStep.title}` }];

  return (
    <Panel
      title="Get ready to assess"
      actions={
        <Caption>
          {completeCount} of {steps.length} done
        </Caption>
      }
    >
      <Stack gap="xs">
        {visibleSteps.map(({ isComplete, ...step }) =>
          isComplete ? (
            <LinkRow
              key={step.title}
              {...step}
              icon={IoCheckmarkCircle}
              tone="success"
              description="Done"
            />
          ) : (
            <LinkRow key={step.title} {...step} tone="accent" />
          ),
        )}
      </Stack>
    </Panel>
  );
}
