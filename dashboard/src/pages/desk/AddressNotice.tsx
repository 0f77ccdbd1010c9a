import {
  COVERAGE_STATUS_LABELS,
  DESIGNATION_LABELS,
  formatDate,
  VISIT_REQUEST_LABELS,
  type ListedAddress,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { IoCheckmarkCircleOutline, IoFlagOutline } from 'react-icons/io5';
import { Notice } from '../../components/Notice';
import { TextLink } from '../../components/TextLink';
import { usePageUrl } from '../../hooks/usePageUrl';

/** What the incident already has at a county address. */
export function AddressNotice({ address }: { address: ListedAddress }): ReactNode {
  const { status, propertyId, designation, lastVisitedAt, recordedAt, recordedByName } = address;
  const getPageUrl = usePageUrl();
  const finding =
    status === 'damaged' ? DESIGNATION_LABELS[designation!] : COVERAGE_STATUS_LABELS[status];
  return (
    <>
      {propertyId && (
        <Notice tone="info" icon={IoCheckmarkCircleOutline} title="Already assessed:">
          {finding}, on {formatDate(lastVisitedAt!)}.{' '}
          <TextLink to={getPageUrl(`/properties/${propertyId}`)} td="underline">
            Open the property
          </TextLink>
        </Notice>
      )}
      {!propertyId && recordedAt && (
        <Notice tone="info" icon={IoCheckmarkCircleOutline} title="Already visited:">
          {recordedByName} marked it “{finding}” on {formatDate(recordedAt)}.
        </Notice>
      )}
      {address.openRequests.map(({ id, reason, requestedAt, note }) => (
        <Notice key={id} tone="warning" icon={IoFlagOutline} title="A visit is already requested.">
          {VISIT_REQUEST_LABELS[reason]}, {formatDate(requestedAt)}
          {note ? `: ${note}` : '.'}
        </Notice>
      ))}
    </>
  );
}
