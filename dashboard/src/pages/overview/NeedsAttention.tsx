import {
  formatAddressCount,
  formatCount,
  formatInteger,
  isSyncOverdue,
  OVERDUE_SYNC_HOURS,
  type IncidentSummary,
} from '@aftermark/domain';
import { Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import {
  IoCheckmarkDoneCircleOutline,
  IoCheckmarkDoneOutline,
  IoCopyOutline,
  IoGitCompareOutline,
  IoImagesOutline,
  IoLocationOutline,
  IoMedkitOutline,
  IoPhonePortraitOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { Panel } from '../../components/Panel';
import { useMembersQuery } from '../../hooks/useMembersQuery';
import { usePropertiesUrl, usePageUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';

function useOverduePhoneCount(): number {
  const { data, dataUpdatedAt } = useMembersQuery();
  if (!useIncident().open || !data) return 0;
  return data.users.filter(member => isSyncOverdue(member, dataUpdatedAt)).length;
}

function describeUnresolved(urgentCount: number): string {
  return urgentCount > 0 ? `Not resolved, ${formatInteger(urgentCount)} urgent` : 'Not resolved';
}

interface NeedsAttentionProps {
  summary: IncidentSummary;
  disagreementCount?: number;
}

export function NeedsAttention({ summary, disagreementCount = 0 }: NeedsAttentionProps): ReactNode {
  const getPageUrl = usePageUrl();
  const getPropertiesUrl = usePropertiesUrl();
  const overduePhoneCount = useOverduePhoneCount();
  const { undecidedPropertyCount, outstandingPhotoCount, addressToVerifyCount } = summary;
  const { special_needs: households, environmental_issue: hazards } = summary.followUp;

  const candidates: (ComponentProps<typeof LinkRow> | false)[] = [
    undecidedPropertyCount > 0 && {
      icon: IoCopyOutline,
      tone: 'warning',
      title: formatCount(undecidedPropertyCount, 'likely duplicate'),
      description: 'Counted once until you decide',
      to: getPageUrl('/duplicates'),
    },
    households.unresolvedCount > 0 && {
      icon: IoMedkitOutline,
      tone: 'error',
      title: formatCount(households.unresolvedCount, 'special-needs household'),
      description: describeUnresolved(households.urgentCount),
      to: getPageUrl('/follow-up'),
    },
    overduePhoneCount > 0 && {
      icon: IoPhonePortraitOutline,
      tone: 'warning',
      title: `${formatCount(overduePhoneCount, 'phone')} not heard from`,
      description: `Last sync over ${OVERDUE_SYNC_HOURS} hours ago`,
      to: getPageUrl('/team'),
    },
    disagreementCount > 0 && {
      icon: IoGitCompareOutline,
      tone: 'warning',
      title: formatCount(disagreementCount, 'disagreement'),
      description: 'Damaged, later marked “No damage”',
      to: getPageUrl('/coverage/addresses', { flag: 'disagreement' }),
    },
    outstandingPhotoCount > 0 && {
      icon: IoImagesOutline,
      tone: 'info',
      title: `${formatCount(outstandingPhotoCount, 'photo')} still uploading`,
      description: `On ${formatCount(summary.outstandingPhotoAssessmentCount, 'property', 'properties')}`,
      to: getPropertiesUrl({ counted: true, flag: 'photos_outstanding' }),
    },
    addressToVerifyCount > 0 && {
      icon: IoLocationOutline,
      tone: 'info',
      title: `${formatAddressCount(addressToVerifyCount)} to verify`,
      description: 'No matching county address',
      to: getPropertiesUrl({ counted: true, flag: 'address_to_verify' }),
    },
    hazards.unresolvedCount > 0 && {
      icon: IoWarningOutline,
      tone: 'warning',
      title: `${formatCount(hazards.unresolvedCount, 'property', 'properties')} with hazards`,
      description: describeUnresolved(hazards.urgentCount),
      to: getPageUrl('/follow-up', { list: 'environmental_issue' }),
    },
    summary.countByStatus.submitted > 0 && {
      icon: IoCheckmarkDoneCircleOutline,
      tone: 'accent',
      title: `${formatInteger(summary.countByStatus.submitted)} waiting for review`,
      description: 'Totals do not wait for approval',
      to: getPageUrl('/review'),
    },
  ];
  const items = candidates.filter(item => item !== false);

  return (
    <Panel title="Needs attention">
      <Stack gap="xs">
        {items.map(item => (
          <LinkRow key={item.to} {...item} />
        ))}
        {items.length === 0 && (
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="success"
            title="Nothing right now"
            description="Duplicates, special needs and missing photos show up here."
          />
        )}
      </Stack>
    </Panel>
  );
}
