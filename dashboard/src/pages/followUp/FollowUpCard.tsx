import {
  ENVIRONMENTAL_ISSUE_LABELS,
  formatAddress,
  formatPhoneNumber,
  getTelephoneUrl,
  SPECIAL_NEEDS_CATEGORY_LABELS,
  type FollowUpEntry,
  type FollowUpList,
} from '@aftermark/domain';
import { Anchor, Badge, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoFlashOff } from 'react-icons/io5';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { TextLink } from '../../components/TextLink';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { usePageUrl } from '../../hooks/usePageUrl';
import classes from './FollowUpCard.module.css';

interface FollowUpCardProps {
  list: FollowUpList;
  entry: FollowUpEntry;
}

function describeConcern({ list, entry }: FollowUpCardProps): {
  labels: string[];
  note: string | null;
} {
  return list === 'special_needs'
    ? {
        labels: entry.specialNeedsCategories.map(
          category => SPECIAL_NEEDS_CATEGORY_LABELS[category],
        ),
        note: entry.specialNeedsNote,
      }
    : {
        labels: entry.environmentalIssues.map(issue => ENVIRONMENTAL_ISSUE_LABELS[issue]),
        note: entry.environmentalNote,
      };
}

export function FollowUpCard({ list, entry }: FollowUpCardProps): ReactNode {
  const { id, municipalityId, designation, utilities, contactName, contactPhone, isUrgent } = entry;
  const getPageUrl = usePageUrl();
  const municipalityName = useMunicipalityName(municipalityId);
  const { labels, note } = describeConcern({ list, entry });

  return (
    <Box component="li" className={classes.card} mod={{ urgent: isUrgent }}>
      <div>
        <TextLink to={getPageUrl(`/assessments/${id}`)} fz="lg" fw={600}>
          {formatAddress(entry)}
        </TextLink>
        <Text size="sm" c="dimmed">
          {municipalityName}
        </Text>
      </div>
      <div>
        <Text fw={600}>{labels.join(', ')}</Text>
        {note && (
          <Text size="sm" c="dimmed">
            {note}
          </Text>
        )}
      </div>
      <Group gap="xxs">
        {isUrgent && (
          <Badge color="error" variant="filled">
            Urgent
          </Badge>
        )}
        {utilities.includes('electric') && (
          <Badge color="warning" leftSection={<IoFlashOff />}>
            No power
          </Badge>
        )}
        <DesignationBadge designation={designation} />
      </Group>
      <div>
        {contactPhone ? (
          <Anchor href={getTelephoneUrl(contactPhone)} fw={600}>
            {formatPhoneNumber(contactPhone)}
          </Anchor>
        ) : (
          <Text c="dimmed">No phone number</Text>
        )}
        <Text size="sm" c="dimmed">
          {contactName}
        </Text>
      </div>
    </Box>
  );
}
