import { Box, Stack, UnstyledButton } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import layout from '../theme/layout.module.css';
import classes from './MasterDetail.module.css';

interface MasterDetailProps {
  listLabel: string;
  listHeader?: ReactNode;
  /** MasterItem elements. */
  items: ReactNode;
  listFooter: ReactNode;
  children: ReactNode;
}

/** A scrolling list beside, or on a narrow screen above, the detail of its current item. */
export function MasterDetail({
  listLabel,
  listHeader,
  items,
  listFooter,
  children,
}: MasterDetailProps): ReactNode {
  return (
    <div className={`${layout.columns} ${classes.layout}`}>
      <Stack gap="xs" className={classes.master}>
        {listHeader}
        <ul className={classes.list} aria-label={listLabel}>
          {items}
        </ul>
        {listFooter}
      </Stack>
      <Stack miw={0}>{children}</Stack>
    </div>
  );
}

interface MasterItemProps {
  isCurrent: boolean;
  onOpen: () => void;
  /** A control beside the item's button. */
  control?: ReactNode;
  children: ReactNode;
}

export function MasterItem({ isCurrent, onOpen, control, children }: MasterItemProps): ReactNode {
  const itemRef = useRef<HTMLLIElement>(null);

  // scrollIntoView would also scroll the page.
  useEffect(() => {
    const item = itemRef.current;
    const list = item?.parentElement;
    if (!isCurrent || !item || !list) return;
    const minScrollTop = item.offsetTop + item.offsetHeight - list.clientHeight;
    list.scrollTop = Math.min(item.offsetTop, Math.max(minScrollTop, list.scrollTop));
  }, [isCurrent]);

  return (
    <Box component="li" ref={itemRef} className={classes.item} mod={{ current: isCurrent }}>
      <UnstyledButton className={classes.itemButton} aria-current={isCurrent} onClick={onOpen}>
        {children}
      </UnstyledButton>
      {control}
    </Box>
  );
}
