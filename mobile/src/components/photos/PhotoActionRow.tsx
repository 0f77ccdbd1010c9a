import type { ReactNode } from 'react';
import { ButtonRow, type ButtonProps } from '../ui';

export type PhotoAction = 'move' | 'remove';

const BUTTONS_BY_ACTION: Record<PhotoAction, Omit<ButtonProps, 'onPress'>> = {
  move: { label: 'Move', icon: 'swap-horizontal', variant: 'secondary' },
  remove: { label: 'Remove', icon: 'trash-outline', variant: 'dangerSecondary' },
};

interface PhotoActionRowProps {
  canMove: boolean;
  onPress: (action: PhotoAction) => void;
}

export function PhotoActionRow({ canMove, onPress }: PhotoActionRowProps): ReactNode {
  const actions: PhotoAction[] = canMove ? ['move', 'remove'] : ['remove'];
  const buttons = actions.map(action => ({
    ...BUTTONS_BY_ACTION[action],
    isCompact: true,
    onPress: () => onPress(action),
  }));
  return <ButtonRow buttons={buttons} />;
}
