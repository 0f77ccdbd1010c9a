import { formatAddress, formatDistance, joinDetails } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { ButtonRow, Card, ListRow, type ButtonProps } from '../../components/ui';
import { canMarkUndamaged } from '../../rules/streetRules';
import type { StreetAddress } from '../../types/streets';
import { AddressStatusBadge, RequestNotices } from './AddressStatus';
import { describeLastVisit, getSiteLabel } from './addressText';
import type { AddressActions } from './useAddressActions';

interface AddressCardProps {
  address: StreetAddress;
  actions: AddressActions;
  distanceM: number | null;
  townName?: string | null;
  trailing?: ReactNode;
}

/** One address outside its street's list: its status, its visit requests and what to do next. */
export function AddressCard({
  address,
  actions,
  distanceM,
  townName,
  trailing,
}: AddressCardProps): ReactNode {
  const { viewer, canCapture, markAddresses, openAddress } = actions;
  const { records, draftId } = address;
  const details = [
    townName,
    getSiteLabel(address),
    describeLastVisit(address, viewer),
    distanceM !== null && `${formatDistance(distanceM)} away`,
  ];
  const buttons: ButtonProps[] = [];
  if (canCapture && canMarkUndamaged(address)) {
    const onPress = (): void => void markAddresses([address], { outcome: 'no_damage' });
    buttons.push({ label: 'No damage', variant: 'secondary', onPress });
  }
  if (canCapture || draftId || records.length > 0) {
    const label = draftId ? 'Finish the draft' : records.length > 0 ? 'Show visits' : 'Assess';
    buttons.push({ label, onPress: () => openAddress(address) });
  }
  return (
    <Card role="group" aria-label={formatAddress(address.point)}>
      <ListRow
        title={formatAddress(address.point)}
        description={joinDetails(details)}
        trailing={trailing}
      >
        {(address.status !== 'unvisited' || draftId) && <AddressStatusBadge address={address} />}
      </ListRow>
      <RequestNotices address={address} viewer={viewer} />
      {buttons.length > 0 && <ButtonRow buttons={buttons} />}
    </Card>
  );
}
