import { formatCount, groupItems } from '@aftermark/domain';
import { Box, Spoiler, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { Panel } from '../../components/Panel';
import type { SkippedFile } from './card/cardTypes';
import classes from './PhotosPage.module.css';

export function SkippedFilesPanel({ files }: { files: SkippedFile[] }): ReactNode {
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
