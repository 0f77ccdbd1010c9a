import { formatInteger, formatTime, NO_TIME_LABEL } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { getCssColor } from '../../theme/mantineTheme';
import type { CardPhoto } from './card/cardTypes';
import type { PlannedPhoto } from './card/planCard';
import { CardImage } from './CardImage';
import classes from './CardTiles.module.css';

const INITIAL_TILE_COUNT = 25;
const TILE_COUNT_STEP = 100;

export interface TileControls {
  /** A set whose mutation renders its owner. */
  selectedIds: Set<string>;
  isDisabled: boolean;
  onMove: (photos: CardPhoto[]) => void;
}

function CardTile({
  item,
  selectedIds,
  isDisabled,
  onMove,
}: TileControls & { item: PlannedPhoto }): ReactNode {
  const { photo, takenAtMs, status } = item;
  const isMovable = !isDisabled && status !== 'attached';
  const time = takenAtMs === null ? NO_TIME_LABEL : formatTime(new Date(takenAtMs).toISOString());
  return (
    <div className={classes.tile} data-status={status}>
      <button
        type="button"
        className={classes.button}
        title={photo.fileName}
        aria-label={`${photo.fileName}, ${time}${status === 'attached' ? ', attached' : ''}`}
        disabled={!isMovable}
        onClick={() => onMove([photo])}
      >
        <CardImage photo={photo} size="thumbnail" className={classes.image} />
        <span className={classes.caption}>
          {status === 'blocked' ? 'Skipped' : time}
          {status === 'attached' && <IoCheckmarkCircle size={18} color={getCssColor('success')} />}
          {status === 'blocked' && <IoAlertCircle size={18} color={getCssColor('warning')} />}
        </span>
      </button>
      {isMovable && (
        <label className={classes.selector}>
          <input
            type="checkbox"
            aria-label={`Select ${photo.fileName}`}
            checked={selectedIds.has(photo.id)}
            onChange={event =>
              selectedIds[event.currentTarget.checked ? 'add' : 'delete'](photo.id)
            }
          />
        </label>
      )}
    </div>
  );
}

export function CardTiles({
  items,
  ...controls
}: TileControls & { items: PlannedPhoto[] }): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_TILE_COUNT);
  return (
    <>
      <div className={classes.tiles}>
        {items.slice(0, shownCount).map(item => (
          <CardTile key={item.photo.id} item={item} {...controls} />
        ))}
      </div>
      {items.length > shownCount && (
        <Button
          variant="subtle"
          mt="xs"
          fullWidth
          onClick={() => setShownCount(shownCount + TILE_COUNT_STEP)}
        >
          Show more ({formatInteger(items.length - shownCount)} left)
        </Button>
      )}
    </>
  );
}
