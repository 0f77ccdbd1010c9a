import { formatAddress } from '@aftermark/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../../components/assessments';
import { AppText, BottomSheet, Button, ExpandableList, LinkCard } from '../../../components/ui';
import { useSession } from '../../../store/hooks';
import type { StreetAddress } from '../../../types/streets';
import { formatVisit } from '../addressText';
import type { AddressActions } from '../useAddressActions';
import { AddressNotices } from './AddressNotices';

interface VisitsSheetProps {
  address: StreetAddress;
  actions: AddressActions;
}

/** What is recorded at an address. It comes before the quick sheet, so that no house counts twice. */
export function VisitsSheet({ address, actions }: VisitsSheetProps): ReactNode {
  const navigation = useNavigation();
  const isReviewer = useSession().user.role === 'reviewer';
  const { point, status, records } = address;
  const { viewer, canCapture, setSheet } = actions;

  function openRecord(assessmentId: string): void {
    setSheet(null);
    navigation.navigate(isReviewer ? 'ReviewDetail' : 'AssessmentDetail', { assessmentId });
  }

  return (
    <BottomSheet
      isOpen={useIsFocused()}
      title={formatAddress(point)}
      onClose={() => setSheet(null)}
    >
      <AddressNotices address={address} actions={actions} />
      {status === 'unvisited' && records.length === 0 && (
        <AppText color="mutedText">Nobody has visited this address.</AppText>
      )}
      {status === 'no_damage' && records.length > 0 && (
        <AppText color="mutedText">This address is not in the damage totals.</AppText>
      )}
      <ExpandableList initialCount={3} noun="visit">
        {records.map(({ id, unit, designation, isOwn, assessorName, assessedAt }) => (
          <LinkCard
            key={id}
            onPress={() => openRecord(id)}
            title={formatAddress({ street: point.street, unit })}
            description={formatVisit(isOwn ? 'You' : assessorName, assessedAt, viewer)}
          >
            {designation && <DesignationBadge designation={designation} />}
          </LinkCard>
        ))}
      </ExpandableList>
      {canCapture && (
        <Button
          label={point.unit ? 'Assess it again' : 'Add a visit or other units'}
          icon="add"
          variant="secondary"
          onPress={() => setSheet({ kind: 'quick', address })}
        />
      )}
    </BottomSheet>
  );
}
