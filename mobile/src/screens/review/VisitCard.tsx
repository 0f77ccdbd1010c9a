import {
  choosePrimary,
  describeVisit,
  formatVisitNumbers,
  getDraftPrimary,
  getObserverName,
  listPropertyVisitIds,
  moveVisit,
  type GroupDraft,
  type NumberedVisit,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DesignationBadge, StatusBadge, useDesignationColor } from '../../components/assessments';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import {
  AppText,
  Badge,
  BottomSheet,
  Button,
  Caption,
  Card,
  Column,
  RadioRow,
  Row,
  Touchable,
} from '../../components/ui';
import { SPACING } from '../../theme';

interface VisitCardProps {
  visit: NumberedVisit;
  draft: GroupDraft;
  onChange: (draft: GroupDraft) => void;
}

function VisitPhotos({ visit }: Pick<VisitCardProps, 'visit'>): ReactNode {
  const navigation = useNavigation();
  const photos = visit.photos.filter(({ remoteKey }) => remoteKey !== null);
  if (photos.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.photos}
    >
      {photos.map(({ id, caption }, index) => (
        <Touchable
          key={id}
          aria-label={caption ?? `Photo ${index + 1}`}
          onPress={() =>
            navigation.navigate('PhotoViewer', { assessmentId: visit.id, photoId: id })
          }
        >
          <PhotoThumbnail photo={{ id, relativePath: null }} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Takes the visit out of its property, or adds it to another. One destination needs no sheet. */
function MoveVisitButton({ visit, draft, onChange }: VisitCardProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const destinations = draft.partition.flatMap(visitIds => {
    if (visitIds.includes(visit.id)) {
      return visitIds.length > 1 ? { label: 'Separate', targetId: null as string | null } : [];
    }
    const label = `Join ${formatVisitNumbers(draft.visits, visitIds)!.toLowerCase()}`;
    return { label, targetId: visitIds[0]! };
  });
  const buttons = destinations.map(({ label, targetId }) => (
    <Button
      key={label}
      label={label}
      variant="secondary"
      isCompact={destinations.length === 1}
      onPress={() => {
        setIsChoosing(false);
        onChange(moveVisit(draft, visit.id, targetId));
      }}
    />
  ));
  if (buttons.length === 1) return buttons;
  return (
    <>
      <Button label="Move…" variant="secondary" isCompact onPress={() => setIsChoosing(true)} />
      <BottomSheet
        isOpen={isChoosing}
        title={`Where does visit ${visit.visitNumber} belong?`}
        onClose={() => setIsChoosing(false)}
      >
        {buttons}
      </BottomSheet>
    </>
  );
}

export function VisitCard(props: VisitCardProps): ReactNode {
  const { visit, draft, onChange } = props;
  const primary = getDraftPrimary(draft, visit.id);
  const hasOtherVisits = listPropertyVisitIds(draft, visit.id).length > 1;
  // With two visits, the control above the cards covers every partition.
  const canMove = draft.visits.length > 2;
  return (
    <Card
      role="group"
      aria-label={`Visit ${visit.visitNumber}`}
      stripeColor={useDesignationColor(visit.designation)}
    >
      <Column>
        <AppText variant="largeStrong">
          Visit {visit.visitNumber} · {getObserverName(visit)}
        </AppText>
        <Caption>{describeVisit(visit, primary)}</Caption>
      </Column>
      <Row gap="xs" isWrapping>
        {visit.designation && <DesignationBadge designation={visit.designation} />}
        <StatusBadge status={visit.status} />
        {visit.exclusionReason && <Badge label="Excluded" icon="remove-circle-outline" />}
      </Row>
      <VisitPhotos visit={visit} />
      {(hasOtherVisits || canMove) && (
        <Row isWrapping style={styles.controls}>
          {hasOtherVisits && (
            <RadioRow
              label="Primary visit"
              isChecked={primary.id === visit.id}
              onPress={() => onChange(choosePrimary(draft, visit.id))}
            />
          )}
          {canMove && <MoveVisitButton {...props} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { gap: SPACING.sm },
  controls: { alignItems: 'stretch' },
});
