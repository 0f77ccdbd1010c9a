import { formatAddress, formatCount, formatDistance, joinDetails } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { AppText, Caption, Column, Icon, IconButton, Row, Touchable } from '../../components/ui';
import { useIsLargeText } from '../../hooks/useTextScale';
import { canMarkUndamaged } from '../../rules/streetRules';
import { BORDER_WIDTHS, createFrameStyle, createStylesHook, SIZES, SPACING } from '../../theme';
import type { StreetAddress } from '../../types/streets';
import { AddressStatusBadge } from './AddressStatus';
import {
  describeLastVisit,
  describeUnitProgress,
  getRequestLabel,
  getSiteLabel,
  type Viewer,
} from './addressText';
import type { StreetRow } from './streetRows';
import type { AddressActions } from './useAddressActions';

interface StreetRowItemProps {
  row: StreetRow;
  actions: AddressActions;
  /** Set on the row of the nearest building. */
  distanceM: number | null;
  isExpanded: boolean;
  /** The ids of the selected points; `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggleExpansion: () => void;
  onSelect: (addresses: StreetAddress[], isSelected: boolean) => void;
}

function getRowText(row: StreetRow, viewer: Viewer): { title: string | null; detail: string } {
  if (row.kind === 'building') {
    const title = getSiteLabel(row.building.addresses[0]!) ?? 'Several units';
    return { title, detail: describeUnitProgress(row.building.addresses) };
  }
  const { address } = row;
  const { street, unit } = address.point;
  const unitLabel = unit && formatAddress(address.point).slice(street.length + ', '.length);
  const siteLabel = getSiteLabel(address);
  const propertyCount = address.records.filter(record => record.isCounted).length;
  const titleParts = [
    ...(row.kind === 'unit' ? [unitLabel ?? siteLabel ?? 'Building'] : [siteLabel, unitLabel]),
    propertyCount > 1 && formatCount(propertyCount, 'record'),
  ];
  return {
    title: joinDetails(titleParts) || null,
    detail: address.draftId ? 'Not submitted yet' : describeLastVisit(address, viewer),
  };
}

export function StreetRowItem({
  row,
  actions,
  distanceM,
  isExpanded,
  selectedIds,
  onToggleExpansion,
  onSelect,
}: StreetRowItemProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const address = row.kind === 'building' ? null : row.address;
  const addresses = address ? [address] : row.building.addresses;
  const name = address ? formatAddress(address.point) : addresses[0]!.point.street;
  const { title, detail } = getRowText(row, actions.viewer);
  const requestLabel = addresses.map(getRequestLabel).find(Boolean);
  const isPlainUnvisited = address?.status === 'unvisited' && canMarkUndamaged(address);
  const hasButtons = address && actions.canCapture && !selectedIds && canMarkUndamaged(address);
  // A record or a draft is changed by itself, so that a selection cannot overlook it.
  const selectable = addresses.filter(({ records, draftId }) => records.length === 0 && !draftId);
  const isSelected =
    selectable.length > 0 &&
    selectable.every(({ point }) => selectedIds?.has(point.addressPointId));

  function handlePress(): void {
    if (!address) onToggleExpansion();
    else if (selectedIds) onSelect(selectable, !isSelected);
    else actions.openAddress(address);
  }

  return (
    <Row
      role="group"
      aria-label={name}
      isWrapping={isLargeText}
      style={[
        styles.row,
        row.kind === 'unit' && styles.unitRow,
        (selectedIds ? isSelected : distanceM !== null) && styles.highlightedRow,
      ]}
    >
      {selectedIds && (
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          disabled={selectable.length === 0}
          onPress={() => onSelect(selectable, !isSelected)}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            color={isSelected ? 'accent' : 'mutedText'}
          />
        </Touchable>
      )}
      <Touchable
        aria-expanded={address ? undefined : isExpanded}
        onPress={handlePress}
        style={[
          styles.summary,
          selectedIds && styles.besideCheckbox,
          hasButtons && (isLargeText ? styles.fullWidth : styles.besideButtons),
        ]}
      >
        <AppText variant="title" style={styles.number}>
          {row.kind !== 'unit' && row.building.number}
        </AppText>
        <Column isFlexible style={styles.text}>
          {title && <AppText variant={distanceM === null ? 'body' : 'bodyStrong'}>{title}</AppText>}
          {distanceM !== null && (
            <Row gap="xs">
              <Icon name="navigate" size="xs" color="accent" />
              <AppText variant="caption" style={styles.nearestText}>
                Nearest, {formatDistance(distanceM)}
              </AppText>
            </Row>
          )}
          {requestLabel && (
            <AppText variant="captionStrong" style={styles.requestText}>
              {requestLabel}
            </AppText>
          )}
          {!(isPlainUnvisited && (requestLabel || distanceM !== null)) && (
            <Caption>{detail}</Caption>
          )}
          {isLargeText && address && !hasButtons && <AddressStatusBadge address={address} />}
        </Column>
        {!isLargeText && address && !hasButtons && <AddressStatusBadge address={address} />}
        {!address && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
      </Touchable>
      {hasButtons && (
        <>
          <Touchable
            aria-label={`No damage at ${name}`}
            onPress={() => void actions.markAddresses([address], { outcome: 'no_damage' })}
            style={[styles.button, isLargeText && styles.wrappedButton]}
          >
            <AppText variant="bodyStrong">No damage</AppText>
          </Touchable>
          <IconButton
            icon="chevron-forward"
            label={`Assess ${name}`}
            color="mutedText"
            onPress={handlePress}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  row: { gap: 0, borderBottomWidth: BORDER_WIDTHS.thin, borderBottomColor: colors.border },
  unitRow: { backgroundColor: colors.card },
  highlightedRow: { backgroundColor: tones.accent.background },
  checkbox: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.button,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.streetRow,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  besideCheckbox: { paddingLeft: 0 },
  besideButtons: { paddingRight: SPACING.xs },
  fullWidth: { flexBasis: '100%' },
  number: { flexShrink: 0, minWidth: SIZES.avatar, maxWidth: '45%' },
  text: { alignItems: 'flex-start' },
  nearestText: { color: tones.accent.text },
  requestText: { color: tones.warning.text },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
    ...createFrameStyle(colors.inputBorder, colors.page),
  },
  wrappedButton: { flexGrow: 1, marginLeft: SPACING.lg, marginBottom: SPACING.sm },
}));
