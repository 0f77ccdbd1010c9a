import { formatCount, formatDateTime, type TeamAssessment } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MiniMap } from '../../components/map/MiniMap';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { AppText, Card, Column, Notice, Row, SectionTitle } from '../../components/ui';
import { SIZES } from '../../theme';
import { RecordHeading } from './RecordHeading';

export function TeamSummary({ summary }: { summary: TeamAssessment }): ReactNode {
  const { lat, lng, coverPhotoId } = summary;
  return (
    <>
      <RecordHeading record={summary} />
      <Card>
        <Row gap="md" isWrapping>
          {coverPhotoId !== null && (
            <PhotoThumbnail
              photo={{ id: coverPhotoId, relativePath: null }}
              size={SIZES.photoTileWidth}
            />
          )}
          <Column gap="xs" style={styles.details}>
            <SectionTitle>Assessed by</SectionTitle>
            <AppText variant="largeStrong">{summary.assessorName}</AppText>
            <AppText variant="caption" color="mutedText">
              {formatDateTime(summary.submittedAt)}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {formatCount(summary.photoCount, 'photo')}
            </AppText>
          </Column>
        </Row>
      </Card>
      <MiniMap position={{ lat, lng }} designation={summary.designation} />
      <Notice
        icon="lock-closed-outline"
        message="You see a summary of a teammate’s assessment. Reviewers and administrators see all of it."
      />
    </>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
