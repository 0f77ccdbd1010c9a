import {
  formatAddress,
  formatCount,
  idSchema,
  isAwaitingReview,
  listCaptionedPhotos,
  listCurrentVisits,
  POWER_DEPENDENT_CATEGORIES,
  SPECIAL_NEEDS_CATEGORY_LABELS,
  type Property,
  type PropertyGroup,
} from '@aftermark/domain';
import { Badge, Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline, IoCreateOutline, IoMedkit } from 'react-icons/io5';
import { Link, useParams } from 'react-router';
import { hasErrorCode } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { CorrectionButton } from '../../components/assessment/CorrectionButton';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { RecordNotices } from '../../components/assessment/RecordNotices';
import { StatusHistory } from '../../components/assessment/StatusHistory';
import { MatchList } from '../../components/duplicates/MatchList';
import { useSeenGroup } from '../../components/duplicates/useSeenGroup';
import { PropertySheetButton } from '../../components/exports/PropertySheetButton';
import { Notice } from '../../components/Notice';
import { PhotoPanel } from '../../components/photos/PhotoGrid';
import { QueryState } from '../../components/QueryState';
import { ExclusionMenu } from '../../components/review/ExclusionMenu';
import { ReviewActions } from '../../components/review/ReviewActions';
import { usePageUrl } from '../../hooks/usePageUrl';
import { NotFoundPage } from '../../shell/MessagePage';
import { Page } from '../../shell/Page';
import layout from '../../theme/layout.module.css';
import { Breadcrumb } from './Breadcrumb';
import { DecisionNotice } from './DecisionNotice';
import { PropertyFacts } from './PropertyFacts';
import classes from './PropertyPage.module.css';
import { VisitList } from './VisitList';

function describeNeeds({ specialNeedsCategories, utilities }: Property): string {
  const labels = specialNeedsCategories
    .filter(category => POWER_DEPENDENT_CATEGORIES.includes(category))
    .map(category => SPECIAL_NEEDS_CATEGORY_LABELS[category].toLowerCase());
  const isUrgent = labels.length > 0 && utilities.includes('electric');
  return isUrgent ? `Urgent: ${labels.join(', ')}, no power` : 'Special needs';
}

function PropertyBadges({ property }: { property: Property }): ReactNode {
  const { designation, visits, isCounted, specialNeeds } = property;
  const { visitCount } = visits[0]!;
  return (
    <>
      {isCounted ? (
        <DesignationBadge designation={designation} />
      ) : (
        <Badge color="mutedText">Not counted</Badge>
      )}
      {visitCount > 1 && (
        <Badge color="mutedText" leftSection={<IoCopyOutline />}>
          {formatCount(visitCount, 'visit')}
          {isCounted && ', counted once'}
        </Badge>
      )}
      {specialNeeds && (
        <Badge color="error" leftSection={<IoMedkit />} maw="100%">
          {describeNeeds(property)}
        </Badge>
      )}
    </>
  );
}

function PendingCorrectionNotice({ group: { visits } }: { group: PropertyGroup }): ReactNode {
  const getPageUrl = usePageUrl();
  const correction = visits.find(visit => visit.supersedesId && isAwaitingReview(visit));
  if (!correction) return null;
  const isInEffect = listCurrentVisits(visits).includes(correction);
  const correctionUrl = getPageUrl(`/properties/visits/${correction.id}`);
  return (
    <Notice
      tone="info"
      icon={IoCreateOutline}
      title="A correction is waiting for review."
      action={
        <Button component={Link} to={correctionUrl} variant="default" className="screen-only">
          See what it changes
        </Button>
      }
    >
      {isInEffect ? 'It has replaced the original.' : 'The approved values count until then.'}
    </Notice>
  );
}

function PropertyContent({ group }: { group: PropertyGroup }): ReactNode {
  const primary = group.visits[0]!;
  const { isStale, changeNotice } = useSeenGroup(group);
  const hasOneVisit = group.visits.length === 1;
  return (
    <Page
      title={formatAddress(group)}
      eyebrow={<Breadcrumb record={group} />}
      badges={<PropertyBadges property={group} />}
      actions={
        <>
          <CorrectionButton assessment={primary} />
          <PropertySheetButton property={group} />
          {hasOneVisit ? (
            <ReviewActions key={primary.id} assessment={primary} />
          ) : (
            <ExclusionMenu assessment={primary} />
          )}
        </>
      }
    >
      {changeNotice}
      {group.needsDecision && <DecisionNotice isStale={isStale} group={group} />}
      <PendingCorrectionNotice group={group} />
      <RecordNotices assessment={primary} />
      <div className={`${layout.columns} ${classes.columns}`}>
        <Stack>
          <PropertyFacts property={group} />
          <PhotoPanel subject={{ ...group, photos: listCaptionedPhotos(group) }} layout="grid" />
        </Stack>
        <Stack>
          <VisitList group={group} isStale={isStale} />
          <MatchList group={group} />
          {hasOneVisit && <StatusHistory assessment={primary} />}
        </Stack>
      </div>
    </Page>
  );
}

export function PropertyPage(): ReactNode {
  const id = idSchema.safeParse(useParams().id).data;
  const groupQuery = useApiQuery('getProperty', id ? { params: { id } } : null, { staleTime: 0 });
  // Replacing a cached copy with the first read is not a change while the page was open.
  const contentKey = `${id}:${groupQuery.isFetchedAfterMount}`;
  if (!id || hasErrorCode(groupQuery.error, 'not_found'))
    return <NotFoundPage subject="Property" />;
  return (
    <QueryState query={groupQuery}>
      {group => <PropertyContent key={contentKey} group={group} />}
    </QueryState>
  );
}
