import {
  describeLostWork,
  formatAddressCount,
  formatInteger,
  listImportWarnings,
  type AddressImportReport,
} from '@aftermark/domain';
import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Dialog, DialogActions } from '../../../components/Dialog';
import { ignoreRepeatClicks } from '../../../components/ignoreRepeatClicks';
import { Notice } from '../../../components/Notice';

interface RemovalDialogProps {
  /** Of the import that was not stored. */
  report: AddressImportReport;
  onRemove: () => void;
  onKeep: () => void;
  onClose: () => void;
}

export function RemovalDialog({
  report,
  onRemove,
  onKeep,
  onClose,
}: RemovalDialogProps): ReactNode {
  const { addedCount, updatedCount, unchangedCount, removedCount } = report;
  const removal = `Remove ${formatAddressCount(removedCount)}`;
  const storedCount = removedCount + updatedCount + unchangedCount;
  const warnings = [describeLostWork(report.lostWork), ...listImportWarnings(report)].filter(
    Boolean,
  );
  return (
    <Dialog title={`${removal}?`} onClose={onClose} closeOnClickOutside={false}>
      <Stack>
        <Text>
          The file lacks {formatInteger(removedCount)} of your {formatAddressCount(storedCount)}. It
          adds {formatInteger(addedCount)} and updates {formatInteger(updatedCount)}. Nothing has
          changed yet.
        </Text>
        <Text c="dimmed">
          Removed addresses leave every phone; their assessments stay. Keep them if the file covers
          only part of the county.
        </Text>
        {warnings.length > 0 && <Notice tone="warning">{warnings.join('\n')}</Notice>}
        <DialogActions>
          <Button variant="default" onClick={onClose} data-autofocus>
            Cancel
          </Button>
          <Button variant="default" onClick={ignoreRepeatClicks(onKeep)}>
            Keep them
          </Button>
          <Button color="error" onClick={ignoreRepeatClicks(onRemove)}>
            {removal}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
