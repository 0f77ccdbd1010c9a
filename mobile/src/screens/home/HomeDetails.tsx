import {
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatInteger,
  insertNoBreakSpaces,
  joinDetails,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DesignationTiles } from '../../components/assessments';
import { AppText, Button, Disclosure, Row } from '../../components/ui';
import { useIsShortScreen, useIsVeryShortScreen } from '../../hooks/useTextScale';
import { SPACING } from '../../theme';
import type { ListCounts } from '../../types/assessments';
import { OfflineReadiness } from './OfflineReadiness';

interface HomeDetailsProps {
  incidentId: string;
  /** `undefined` while the list is empty. */
  counts: ListCounts | undefined;
}

/** On a short screen, tiles would push the list out of view. */
function DesignationCounts({ counts }: { counts: ListCounts['countByDesignation'] }): ReactNode {
  if (!useIsShortScreen()) return <DesignationTiles counts={counts} />;
  const labels = DESIGNATIONS.map(name =>
    insertNoBreakSpaces(`${formatInteger(counts[name])} ${DESIGNATION_LABELS[name]}`),
  );
  return (
    <AppText variant="smallStrong" color="mutedText">
      {joinDetails(labels)}
    </AppText>
  );
}

/** The secondary part of Home's header, which collapses where it would push the list out of view. */
export function HomeDetails({ incidentId, counts }: HomeDetailsProps): ReactNode {
  const navigation = useNavigation();
  const isVeryShort = useIsVeryShortScreen();
  return (
    <Disclosure
      expandLabel="Show more"
      collapseLabel="Show less"
      isCollapsible={isVeryShort && counts !== undefined}
      summary={<OfflineReadiness incidentId={incidentId} isCompletionHidden />}
    >
      <Row isWrapping style={styles.row}>
        <View style={styles.readiness}>
          <OfflineReadiness incidentId={incidentId} />
        </View>
        <Button
          label="Match photos"
          icon="images-outline"
          variant="text"
          onPress={() => navigation.navigate('MatchPhotos')}
          style={styles.matchButton}
        />
      </Row>
      {counts && <DesignationCounts counts={counts.countByDesignation} />}
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginVertical: -SPACING.sm },
  readiness: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.sm },
  matchButton: { paddingHorizontal: 0 },
});
