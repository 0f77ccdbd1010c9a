import { formatCount, groupItems } from '@aftermark/domain';
import { Box, Button, Skeleton, Spoiler, Stack, Text } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { Panel } from '../../components/Panel';
import layout from '../../theme/layout.module.css';
import { CameraPanel, ClockQuestions } from './CameraPanel';
import type { CardPhoto, SkippedFile } from './card/cardTypes';
import type { Card } from './card/useCard';
import { CardMap } from './CardMap';
import { CardStatusBar } from './CardStatusBar';
import { CardTiles, type TileControls } from './CardTiles';
import { CardTimeline, getPageIndex } from './CardTimeline';
import { MoveCardPhotosDialog, type MoveRequest } from './MoveCardPhotosDialog';
import classes from './PhotosPage.module.css';

function SkippedFilesPanel({ files }: { files: SkippedFile[] }): ReactNode {
  if (files.length === 0) return null;
  return (
    <Panel
      title="Skipped files"
      isFlush
      actions={<Caption>{formatCount(files.length, 'file')}</Caption>}
    >
      <Box component="ul" m={0} p={0}>
        {[...groupItems(files, file => file.reason)].map(([reason, group]) => (
          <li key={reason} className={classes.row}>
            <Text fw={600}>{reason}</Text>
            <Spoiler maxHeight={60} showLabel="Show all" hideLabel="Show fewer">
              <Caption>{group.map(file => file.fileName).join(', ')}</Caption>
            </Spoiler>
          </li>
        ))}
      </Box>
    </Panel>
  );
}

export function CardWorkspace({ card }: { card: Card }): ReactNode {
  const { groups, unassignedItems, skippedFiles } = card.plan;
  const isBusy = card.state.activity !== null;
  const selectedIds = useSet<string>();
  const [moveRequest, setMoveRequest] = useState<MoveRequest | null>(null);
  const [focus, setFocus] = useState<{ groupIndex: number } | null>(null);
  const requestMove = (photos: CardPhoto[], isPlacement = false): void =>
    setMoveRequest({ photoIds: new Set(photos.map(photo => photo.id)), isPlacement });
  const controls: TileControls = { selectedIds, isDisabled: isBusy, onMove: requestMove };
  const selectedPhotos = card.state.photos.filter(
    photo => selectedIds.has(photo.id) && !photo.attachment?.remoteKey,
  );
  const pageIndex = getPageIndex(Math.min(focus?.groupIndex ?? 0, groups.length - 1));
  const hasPhotos = groups.length + unassignedItems.length > 0;

  return (
    <Stack>
      {!isBusy && <ClockQuestions card={card} onPlace={photo => requestMove([photo], true)} />}
      {!hasPhotos &&
        (isBusy ? <Skeleton height={320} /> : <SkippedFilesPanel files={skippedFiles} />)}
      {hasPhotos && (
        <div className={`${layout.columns} ${classes.columns}`}>
          <Stack>
            {unassignedItems.length > 0 && (
              <Panel
                title="Not matched"
                actions={<Caption>Open a photo to choose its address</Caption>}
              >
                <CardTiles items={unassignedItems} {...controls} />
              </Panel>
            )}
            {groups.length > 0 && (
              <CardTimeline
                groups={groups}
                pageIndex={pageIndex}
                focus={focus}
                onFocus={setFocus}
                controls={controls}
              />
            )}
          </Stack>
          <Stack h="100%">
            <CameraPanel card={card} />
            <SkippedFilesPanel files={skippedFiles} />
            <div className={classes.map}>
              <CardMap plan={card.plan} pageIndex={pageIndex} onSelect={setFocus} />
            </div>
          </Stack>
        </div>
      )}
      <CardStatusBar card={card}>
        {selectedPhotos.length > 0 && (
          <Button variant="default" onClick={() => requestMove(selectedPhotos)}>
            Move {formatCount(selectedPhotos.length, 'photo')}
          </Button>
        )}
      </CardStatusBar>
      {moveRequest && (
        <MoveCardPhotosDialog
          card={card}
          request={moveRequest}
          onMoved={() => selectedIds.clear()}
          onClose={() => setMoveRequest(null)}
        />
      )}
    </Stack>
  );
}
