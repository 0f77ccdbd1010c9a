import { describeClockOffset, formatCount, joinDetails } from '@aftermark/domain';
import { Box, Button, Group, NativeSelect, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCameraOutline, IoTimeOutline } from 'react-icons/io5';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { getCssColor } from '../../theme/mantineTheme';
import type { CardPhoto } from './card/cardTypes';
import type { Card } from './card/useCard';

/** Asks for one photo of each camera whose clock or walk the matcher could not tell. */
export function ClockQuestions({
  card,
  onPlace,
}: {
  card: Card;
  onPlace: (photo: CardPhoto) => void;
}): ReactNode {
  return card.state.cameras.map(({ cameraId, offsetMs, questionTimeMs }) => {
    const item = card.plan.unassignedItems.find(
      ({ photo: { capture, chosenId } }) =>
        capture.cameraId === cameraId &&
        chosenId === undefined &&
        (capture.takenAtMs ?? -Infinity) >= (questionTimeMs ?? Infinity),
    );
    const cameraName = cameraId ?? 'the camera';
    return (
      item && (
        <Notice
          key={cameraId}
          tone="accent"
          icon={IoTimeOutline}
          title={
            offsetMs === null
              ? `The clock of ${cameraName} may be wrong.`
              : `Some photos from ${cameraName} are from another walk.`
          }
          action={<Button onClick={() => onPlace(item.photo)}>Place one photo</Button>}
        >
          Say where one photo was taken, and the rest are matched from it.
        </Notice>
      )
    );
  });
}

export function CameraPanel({ card: { session, state } }: { card: Card }): ReactNode {
  const namesById = new Map<string, string>();
  for (const visit of state.visitsById.values())
    namesById.set(visit.assessorId, visit.assessorName);
  const options = [...namesById]
    .map(([value, label]) => ({ value, label }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <Panel title="Walk and camera">
      <Stack gap="sm">
        <NativeSelect
          label="Whose walk are they from?"
          data={[{ value: '', label: 'Find it from the photos' }, ...options]}
          value={state.assessorId ?? ''}
          disabled={state.activity !== null}
          onChange={event => session.selectAssessor(event.currentTarget.value || null)}
        />
        {state.cameras.map(({ cameraId, offsetMs, assessorIds }) => {
          const photoCount = state.photos.filter(
            ({ capture }) => capture.cameraId === cameraId && capture.takenAtMs !== null,
          ).length;
          const walkers = assessorIds.map(id => namesById.get(id)).join(', ');
          return (
            photoCount > 0 && (
              <Group key={cameraId} gap="sm" wrap="nowrap">
                <IoCameraOutline size={24} color={getCssColor('mutedText')} />
                <Box flex={1} miw={0}>
                  <Text fw={600}>
                    {offsetMs === null
                      ? 'Clock could not be checked'
                      : describeClockOffset(offsetMs)}
                  </Text>
                  <Caption>
                    {joinDetails([
                      cameraId,
                      formatCount(photoCount, 'photo'),
                      walkers && `with ${walkers}`,
                    ])}
                  </Caption>
                </Box>
              </Group>
            )
          );
        })}
      </Stack>
    </Panel>
  );
}
