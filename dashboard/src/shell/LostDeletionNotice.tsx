import { formatAddress, formatCount, type LostDeletion } from '@aftermark/domain';
import { Anchor, Button, List, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Dialog, DialogActions } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { usePageUrl } from '../hooks/usePageUrl';

export function LostDeletionNotice({ records }: { records: LostDeletion[] }): ReactNode {
  const getPageUrl = usePageUrl();
  const [isListOpen, listDialog] = useDisclosure();
  return (
    <>
      <Notice
        tone="warning"
        icon={IoTrashOutline}
        title={`${formatCount(records.length, 'deleted assessment')} came back.`}
        action={
          <Button variant="default" className="screen-only" onClick={listDialog.open}>
            Show the list
          </Button>
        }
      >
        Until it is excluded, a deleted assessment can count in the totals.
      </Notice>
      {isListOpen && (
        <Dialog title="Deleted assessments" onClose={listDialog.close}>
          <Stack>
            <Text>
              The restore brought these back, and they were reviewed before their assessors’ phones
              could delete them again. Open each one, and exclude it if it should not count.
            </Text>
            <List spacing="xs">
              {records.map(record => (
                <List.Item key={record.id}>
                  <Anchor
                    component={Link}
                    to={getPageUrl(`/properties/visits/${record.id}`, {
                      incidentId: record.incidentId,
                    })}
                    underline="always"
                    onClick={listDialog.close}
                  >
                    {formatAddress(record)}
                  </Anchor>
                  , deleted by {record.assessorName}
                </List.Item>
              ))}
            </List>
            <DialogActions>
              <Button variant="default" onClick={listDialog.close}>
                Done
              </Button>
            </DialogActions>
          </Stack>
        </Dialog>
      )}
    </>
  );
}
