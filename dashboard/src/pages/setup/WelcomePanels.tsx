import { Group, SimpleGrid, Stack, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoCheckmarkDoneCircleOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoPhonePortraitOutline,
} from 'react-icons/io5';
import { CaptionedText } from '../../components/Caption';
import { Panel } from '../../components/Panel';
import { SetupChecklist } from './SetupChecklist';

const INCIDENT_PHASES = [
  {
    Icon: IoPhonePortraitOutline,
    title: 'Assessors go door to door',
    caption: 'Once signed in, the phone app works without a signal, and syncs when it finds one.',
  },
  {
    Icon: IoGridOutline,
    title: 'Totals appear here as they arrive',
    caption: 'The map shows the damage and what is left to visit. Repeat visits count once.',
  },
  {
    Icon: IoCheckmarkDoneCircleOutline,
    title: 'Reviewers check each assessment',
    caption: 'They approve or return it, and follow up with households that have urgent needs.',
  },
  {
    Icon: IoDocumentTextOutline,
    title: 'You issue the report',
    caption: 'The Initial Damage Assessment is ready for your state, as a PDF and an Excel file.',
  },
];

/** What an admin sees until the organization has an incident. */
export function WelcomePanels(): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      {/* Holds the column while the checklist loads. */}
      <SimpleGrid>
        <SetupChecklist showsAllSteps />
      </SimpleGrid>
      <Panel title="When a disaster strikes">
        <Stack gap="lg" mt="md">
          {INCIDENT_PHASES.map(({ Icon, title, caption }) => (
            <Group key={title} gap="sm" align="flex-start" wrap="nowrap">
              <ThemeIcon variant="light" color="mutedText" size="xl" radius="xl">
                <Icon size={22} />
              </ThemeIcon>
              <div>
                <CaptionedText caption={caption}>{title}</CaptionedText>
              </div>
            </Group>
          ))}
        </Stack>
      </Panel>
    </SimpleGrid>
  );
}
