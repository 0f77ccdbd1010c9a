import { formatInteger } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FooterNote, Row, type ButtonProps } from '../../components/ui';
import { useIsNarrowScreen } from '../../hooks/useTextScale';
import { isUntouched } from '../../rules/streetRules';
import { useLicenseState } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { StreetAddress } from '../../types/streets';
import { UndoBar } from './UndoBar';
import type { AddressActions } from './useAddressActions';

interface StreetFooterProps {
  actions: AddressActions;
  /** The addresses that the list shows, and a name for them: "the even side of Canal St". */
  addresses: StreetAddress[];
  scopeText: string;
  /** `null` outside selection mode. */
  selection: StreetAddress[] | null;
  onSelectionDone: () => void;
}

export function StreetFooter({
  actions,
  addresses,
  scopeText,
  selection,
  onSelectionDone,
}: StreetFooterProps): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const isLicenseExpired = useLicenseState() === 'expired';
  const { canCapture, markAddresses, setSheet } = actions;

  const buttons: ButtonProps[] = selection
    ? [
        {
          label: 'No damage',
          isDisabled: selection.length === 0,
          async onPress() {
            if (!(await markAddresses(selection, { outcome: 'no_damage' }))) onSelectionDone();
          },
        },
        {
          label: selection.length > 0 ? `Assess ${formatInteger(selection.length)}` : 'Assess',
          variant: 'primary',
          isDisabled: selection.length === 0,
          onPress: () =>
            setSheet({ kind: 'selection', addresses: selection, onDone: onSelectionDone }),
        },
      ]
    : [
        {
          label: 'Address not listed',
          icon: isNarrow ? undefined : 'add',
          onPress: () => navigation.navigate('AssessmentForm', { returnsToCaller: true }),
        },
        {
          label: 'Mark the rest…',
          icon: isNarrow ? undefined : 'checkmark-done',
          isDisabled: !addresses.some(isUntouched),
          onPress: () => setSheet({ kind: 'rest', addresses, scopeText }),
        },
      ];

  return (
    <>
      <UndoBar actions={actions} />
      {canCapture ? (
        <Row style={styles.buttons}>
          {buttons.map((button, index) => (
            <Button key={index} variant="secondary" isCompact {...button} style={styles.button} />
          ))}
        </Row>
      ) : (
        <FooterNote>
          {`${isLicenseExpired ? 'The license is not active' : 'This incident is closed'}, so no address can be marked.`}
        </FooterNote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
