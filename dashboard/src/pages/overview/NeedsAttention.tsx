import { formatCount, formatInteger, type IncidentSummary } from '@aftermark/domain';
import { Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import {
  IoCheckmarkDoneCircleOutline,
  IoCheckmarkDoneOutline,
  IoCopyOutline,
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
import { useAssessmentsUrl, usePageUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import { isSyncOverdue, OVERDUE_SYNC_HOURS } from '../team/isSyncOverdue';

/** The number of rows that fit beside the map. */
const MAX_ITEM_COUNT = 5;

function useOverduePhoneCount(): number {
  const { data, dataUpdatedAt } = useMembersQuery();
  if (!useIncident().open || !data) return 0;
  return data.users.filter(member => isSyncOverdue(member, dataUpdatedAt)).length;
}

export function NeedsAttention({ summary }: { summary: IncidentSummary }): ReactNode {
  const getPageUrl = usePageUrl();
  const getAssessmentsUrl = useAssessmentsUrl();
  const overduePhoneCount = useOverduePhoneCount();
  const { likelyDuplicateCount, specialNeedsCount, outstandingPhotoCount, addressToVerifyCount } =
    summary;

  const candidates: (ComponentProps<typeof LinkRow> | false)[] = [
    likelyDuplicateCount > 0 && {
      icon: IoCopyOutline,
      tone: 'warning',
      title: formatCount(likelyDuplicateCount, 'likely duplicate'),
      description: 'Decide which record counts',
      to: getPageUrl('/duplicates'),
    },
    specialNeedsCount > 0 && {
      icon: IoMedkitOutline,
      tone: 'error',
      title: formatCount(specialNeedsCount, 'special-needs household'),
      description: `${formatCount(summary.specialNeedsWithoutPowerCount, 'is', 'are')} without power`,
      to: getPageUrl('/follow-up'),
    },
    overduePhoneCount > 0 && {
      icon: IoPhonePortraitOutline,
      tone: 'warning',
      title: `${formatCount(overduePhoneCount, 'phone')} not heard from`,
      description: `Last sync over ${OVERDUE_SYNC_HOURS} hours ago`,
      to: getPageUrl('/team'),
    },
    outstandingPhotoCount > 0 && {
      icon: IoImagesOutline,
      tone: 'info',
      title: `${formatCount(outstandingPhotoCount, 'photo')} still uploading`,
      description: `On ${formatCount(summary.outstandingPhotoAssessmentCount, 'assessment')}`,
      to: getAssessmentsUrl({ counted: true, flag: 'photos_outstanding' }),
    },
    addressToVerifyCount > 0 && {
      icon: IoLocationOutline,
      tone: 'info',
      title: `${formatCount(addressToVerifyCount, 'address', 'addresses')} to verify`,
      description: 'No matching county address',
      to: getAssessmentsUrl({ counted: true, flag: 'address_to_verify' }),
    },
    summary.environmentalIssueCount > 0 && {
      icon: IoWarningOutline,
      tone: 'warning',
      title: `${formatCount(summary.environmentalIssueCount, 'property', 'properties')} with hazards`,
      description: 'Spills, asbestos, mold and others',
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
  const items = candidates.filter(item => item !== false).slice(0, MAX_ITEM_COUNT);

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
