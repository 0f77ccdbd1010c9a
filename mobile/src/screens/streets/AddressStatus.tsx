import { COVERAGE_STATUS_LABELS, formatElapsedTime, VISIT_REQUEST_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessments';
import { Badge, Notice } from '../../components/ui';
import type { StreetAddress } from '../../types/streets';
import type { Viewer } from './addressText';

export function AddressStatusBadge({ address }: { address: StreetAddress }): ReactNode {
  const { status, records, draftId } = address;
  const label = COVERAGE_STATUS_LABELS[status];
  if (draftId) return <Badge label="Draft" icon="pencil" tone="accent" />;
  switch (status) {
    case 'damaged':
      return <DesignationBadge designation={records[0]!.designation!} />;
    case 'no_damage':
      return <Badge label={label} icon="checkmark" />;
    case 'inaccessible':
      return <Badge label={label} icon="ban-outline" tone="inaccessible" />;
    case 'unvisited':
      return null;
  }
}

export function RequestNotices({
  address,
  viewer,
}: {
  address: StreetAddress;
  viewer: Viewer;
}): ReactNode {
  return address.openRequests.map(({ id, reason, note, requestedAt, requestedByName }) => (
    <Notice
      key={id}
      tone="warning"
      title={`${VISIT_REQUEST_LABELS[reason]} · ${formatElapsedTime(requestedAt, viewer.nowMs)}`}
      message={note ?? `${requestedByName} asked for a visit.`}
    />
  ));
}
