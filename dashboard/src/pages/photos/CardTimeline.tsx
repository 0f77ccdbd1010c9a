import {
  formatAddress,
  formatDateTime,
  NO_TIME_LABEL,
  STATUS_LABELS,
  STATUS_TONES,
} from '@aftermark/domain';
import { Badge, Box, Button, Group, Pagination, Text } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { getPinStyle } from '../../components/map/createPin';
import { Panel } from '../../components/Panel';
import type { CardGroup } from './card/planCard';
import { CardTiles, type TileControls } from './CardTiles';
import classes from './CardTimeline.module.css';

const GROUPS_PER_PAGE = 20;

export function getPageIndex(groupIndex: number): number {
  return Math.floor(groupIndex / GROUPS_PER_PAGE);
}

function TimelineStop({
  group,
  number,
  controls,
}: {
  group: CardGroup;
  number: number;
  controls: TileControls;
}): ReactNode {
  const { visit, point, items } = group;
  const address = formatAddress((visit ?? point)!);
  const { takenAtMs } = items[0]!;
  const movablePhotos = items.flatMap(item => (item.status === 'attached' ? [] : item.photo));
  return (
    <li className={classes.stop} aria-label={address}>
      <div className={classes.marker} style={getPinStyle(visit?.designation ?? null)}>
        {number}
      </div>
      <div>
        <Group gap="xs" mb="xs" align="flex-start">
          <Box flex="1 1 12rem">
            <Group gap="xs" mih="1.75rem" mb="xxs">
              <Text fw={600} size="lg">
                {address}
              </Text>
              <DesignationBadge designation={visit?.designation ?? null} />
              <Badge color={visit ? STATUS_TONES[visit.status] : 'mutedText'}>
                {visit ? STATUS_LABELS[visit.status] : 'No record yet'}
              </Badge>
            </Group>
            <Caption>
              {takenAtMs === null
                ? NO_TIME_LABEL
                : formatDateTime(new Date(takenAtMs).toISOString())}
              {' · '}
              {visit?.assessorName ?? 'Drop the card again once it has been assessed'}
            </Caption>
          </Box>
          {movablePhotos.length > 1 && !controls.isDisabled && (
            <Button
              variant="subtle"
              size="compact-sm"
              onClick={() => controls.onMove(movablePhotos)}
            >
              Move all
            </Button>
          )}
        </Group>
        <CardTiles items={items} {...controls} />
      </div>
    </li>
  );
}

interface CardTimelineProps {
  groups: CardGroup[];
  pageIndex: number;
  /** Each new object scrolls its group into view. */
  focus: { groupIndex: number } | null;
  onFocus: (focus: { groupIndex: number }) => void;
  controls: TileControls;
}

export function CardTimeline({
  groups,
  pageIndex,
  focus,
  onFocus,
  controls,
}: CardTimelineProps): ReactNode {
  const listRef = useRef<HTMLOListElement>(null);
  const firstIndex = pageIndex * GROUPS_PER_PAGE;
  useEffect(() => {
    if (focus)
      listRef.current?.children[focus.groupIndex % GROUPS_PER_PAGE]?.scrollIntoView({
        block: 'nearest',
      });
  }, [focus]);

  return (
    <Panel title="Timeline">
      <Box component="ol" ref={listRef} m={0} p={0}>
        {groups.slice(firstIndex, firstIndex + GROUPS_PER_PAGE).map((group, index) => (
          <TimelineStop
            key={group.key}
            group={group}
            number={firstIndex + index + 1}
            controls={controls}
          />
        ))}
      </Box>
      <Pagination
        mt="lg"
        size="xl"
        hideWithOnePage
        withControls={false}
        total={Math.ceil(groups.length / GROUPS_PER_PAGE)}
        value={pageIndex + 1}
        onChange={page => onFocus({ groupIndex: (page - 1) * GROUPS_PER_PAGE })}
      />
    </Panel>
  );
}
