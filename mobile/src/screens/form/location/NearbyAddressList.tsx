import {
  formatAddress,
  formatCount,
  formatDistance,
  formatElapsedTime,
  type AddressPoint,
  type DerivableName,
} from '@aftermark/domain';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DesignationBadge } from '../../../components/assessments';
import { Caption, Chip, Field, RadioRow, Row } from '../../../components/ui';
import { useNowMs } from '../../../hooks/useNowMs';
import { useIsNarrowScreen } from '../../../hooks/useTextScale';
import type { MarkedNearbyAddress } from '../../../types/addresses';
import { useLiveFields } from '../useLiveFields';

interface NearbyAddressListProps {
  addresses: MarkedNearbyAddress[];
  /** Called for an entry with units, which then lists them. */
  onChooseBuilding: (point: AddressPoint) => void;
  onChoose: (point: AddressPoint, replacedNames?: DerivableName[]) => void;
}

function describeAddress({ assessment, units }: MarkedNearbyAddress, nowMs: number): string {
  if (assessment) {
    const verb = assessment.status === 'draft' ? 'Started' : 'Assessed';
    const assessor = assessment.isOwn ? 'you' : assessment.assessorName;
    return `${verb} by ${assessor}, ${formatElapsedTime(assessment.assessedAt, nowMs)}`;
  }
  if (units.length === 0) return '';
  const assessedCount = units.filter(unit => unit.assessment).length;
  const unitCount = formatCount(units.length, 'unit');
  return assessedCount > 0 ? `${assessedCount} of ${unitCount} assessed` : unitCount;
}

export function NearbyAddressList({
  addresses,
  onChooseBuilding,
  onChoose,
}: NearbyAddressListProps): ReactNode {
  const fields = useLiveFields(['street', 'unit']);
  const nowMs = useNowMs();
  const isNarrow = useIsNarrowScreen();
  const isChosen = (point: AddressPoint): boolean => point.addressPointId === fields.addressPointId;
  return (
    <Field label="Nearest addresses" role="radiogroup">
      {addresses.map(address => {
        const { addressPointId, assessment, distanceM, units } = address;
        const isChecked = [address, ...units].some(isChosen);
        return (
          <Fragment key={addressPointId}>
            <RadioRow
              label={formatAddress(address)}
              description={describeAddress(address, nowMs)}
              isChecked={isChecked}
              onPress={() => (units.length > 0 ? onChooseBuilding(address) : onChoose(address))}
              trailing={
                assessment?.designation ? (
                  <DesignationBadge designation={assessment.designation} isLabelHidden={isNarrow} />
                ) : (
                  <Caption style={styles.distance}>{formatDistance(distanceM)}</Caption>
                )
              }
            />
            {isChecked && units.length > 0 && (
              <Row isWrapping>
                {units.map(unit => (
                  <Chip
                    key={unit.addressPointId}
                    role="radio"
                    label={unit.unit ?? ''}
                    aria-label={`${formatAddress(unit)}${unit.assessment ? ', assessed' : ''}`}
                    icon={unit.assessment ? 'checkmark-circle' : undefined}
                    isSelected={isChosen(unit) && unit.unit === fields.unit}
                    onPress={() => onChoose(unit, ['unit'])}
                  />
                ))}
              </Row>
            )}
          </Fragment>
        );
      })}
    </Field>
  );
}

const styles = StyleSheet.create({ distance: { flexShrink: 0 } });
