import { formatCount, groupItems } from '@aftermark/domain';
import { Box, Spoiler, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';
import type { SkippedFile } from './card/cardTypes';
import classes from './PhotosPage.module.css';

export function SkippedFilesPanel({ files }: { files: SkippedFile[] }): ReactNode {
  if (files.length === 0) return null;
  return (
    <Panel
      title="Skipped files"
      isFlush
      actions={
        <Text size="sm" c="dimmed">
          {formatCount(files.length, 'file')}
        </Text>
      }
    >
      <Box component="ul" m={0} p={0}>
        {[...groupItems(files, file => file.reason)].map(([reason, group]) => (
          <li key={reason} className={classes.row}>
            <Text fw={600}>{reason}</Text>
            <Spoiler maxHeight={60} showLabel="Show all" hideLabel="Show fewer">
              <Text size="sm" c="dimmed">
                {group.map(file => file.fileName).join(', ')}
              </Text>
            </Spoiler>
          </li>
        ))}
      </Box>
    </Panel>
  );
}
