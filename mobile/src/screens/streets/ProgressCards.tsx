import {
  COUNT_NAME_BY_STATUS,
  countCoverage,
  COVERAGE_STATUS_LABELS,
  COVERAGE_STATUSES,
  formatCount,
  formatDistance,
  formatElapsedTime,
  formatInteger,
  getCoverageColor,
  getVisitedCount,
  insertNoBreakSpaces,
  joinDetails,
  type CoverageCounts,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Badge, Caption, Card, Column, Icon, Row } from '../../components/ui';
import { useIsLargeText } from '../../hooks/useTextScale';
import { BORDER_WIDTHS, createStylesHook, RADII, SIZES, SPACING, useAppTheme } from '../../theme';
import type { AreaProgress, StreetProgress } from '../../types/streets';
import type { Viewer } from './addressText';

/** About half the distance between two parallel streets. */
const ON_STREET_RADIUS_M = 35;

interface StreetCardProps {
  street: StreetProgress;
  viewer: Viewer;
  isNearest: boolean;
  showsTown: boolean;
  onPress: () => void;
}

/** Decorative: the text beside it has the figures. */
function CoverageBar({ counts }: { counts: CoverageCounts }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={useStyles().bar}>
      {COVERAGE_STATUSES.map(status => (
        <View
          key={status}
          style={{
            flexGrow: counts[COUNT_NAME_BY_STATUS[status]],
            backgroundColor: getCoverageColor(status, colors),
          }}
        />
      ))}
    </View>
  );
}

export function AreaCard({ areas, streets, userId }: AreaProgress & { userId: string }): ReactNode {
  const styles = useStyles();
  const counts = countCoverage(
    streets.flatMap(street =>
      COVERAGE_STATUSES.map(status => ({
        status,
        addressCount: street[COUNT_NAME_BY_STATUS[status]],
      })),
    ),
  );
  const teammateNames = new Set(
    areas.flatMap(area =>
      area.assigneeNames.filter((_, index) => area.assigneeIds[index] !== userId),
    ),
  );
  const statusCounts = COVERAGE_STATUSES.filter(status => status !== 'unvisited').map(
    status =>
      `${formatInteger(counts[COUNT_NAME_BY_STATUS[status]])} ${COVERAGE_STATUS_LABELS[status].toLowerCase()}`,
  );
  return (
    <Card role="group" aria-label="Your area" style={styles.areaCard}>
      <Column gap="xs">
        <AppText variant="overline" color="mutedText">
          {areas.length > 1 ? 'Your areas' : 'Your area'}
          {teammateNames.size > 0 && ` · with ${[...teammateNames].join(', ')}`}
        </AppText>
        <Row isWrapping style={styles.heading}>
          <AppText variant="title">{areas.map(area => area.name).join(', ')}</AppText>
          <AppText variant="caption" color="mutedText">
            <AppText variant="title">{formatInteger(getVisitedCount(counts))} </AppText>
            of {formatInteger(counts.addressCount)} visited
          </AppText>
        </Row>
      </Column>
      <CoverageBar counts={counts} />
      <Caption>{statusCounts.map(insertNoBreakSpaces).join(' · ')}</Caption>
    </Card>
  );
}

function describeStreet({ street, viewer, isNearest, showsTown }: StreetCardProps): string {
  const { townName, distanceM, requestCount, residentCallCount, lastTeammateVisit } = street;
  const secondLookCount = requestCount - residentCallCount;
  const parts = [
    showsTown && townName,
    distanceM !== null &&
      (isNearest && distanceM <= ON_STREET_RADIUS_M
        ? 'You are here'
        : `${formatDistance(distanceM)} away`),
    residentCallCount > 0 && `${formatCount(residentCallCount, 'resident')} called`,
    secondLookCount > 0 && `${formatCount(secondLookCount, 'needs', 'need')} another look`,
    lastTeammateVisit &&
      `${lastTeammateVisit.userName.split(' ')[0]} was here ${formatElapsedTime(lastTeammateVisit.visitedAt, viewer.nowMs)}`,
  ];
  return joinDetails(parts) || (townName ?? '');
}

export function StreetCard(props: StreetCardProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { street, onPress } = props;
  return (
    <Card onPress={onPress}>
      <Row isWrapping>
        <Column style={isLargeText ? styles.fullWidth : styles.streetText}>
          <AppText variant="heading">{street.name}</AppText>
          <Caption>{describeStreet(props)}</Caption>
        </Column>
        {street.unvisitedCount > 0 ? (
          <AppText variant="bodyStrong">{formatInteger(street.unvisitedCount)} left</AppText>
        ) : street.requestCount > 0 ? (
          <Badge label="Revisit" icon="flag" tone="warning" />
        ) : (
          <Badge label="Done" icon="checkmark" tone="success" />
        )}
        <Icon name="chevron-forward" size="sm" />
      </Row>
      <CoverageBar counts={street} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', height: SPACING.sm, overflow: 'hidden', borderRadius: RADII.pill },
  areaCard: { borderTopWidth: BORDER_WIDTHS.stripe, borderTopColor: colors.accent },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  streetText: { flexGrow: 1, flexBasis: SIZES.minFieldWidth },
  fullWidth: { width: '100%' },
}));
