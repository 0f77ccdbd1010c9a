import { Button, FileButton, Text } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import { IoAdd, IoImagesOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { useIncident } from '../../incident/IncidentContext';
import { useSession } from '../../session/SessionContext';
import { Page } from '../../shell/Page';
import { useCard } from './card/useCard';
import { CardWorkspace } from './CardWorkspace';
import { CloseCardButton } from './CloseCardButton';
import { MissingPhotosPanel } from './MissingPhotosPanel';
import classes from './PhotosPage.module.css';
import { useFileDrop } from './useFileDrop';

const WITHDRAWN_SUBJECT = {
  street: 'Withdrawn assessment',
  unit: null,
  lat: null,
  lng: null,
  locationSource: null,
};

/** The user's attachments whose records have been withdrawn. Renders nothing without any. */
function WaitingPhotosPanel(): ReactNode {
  const input = { params: { id: useIncident().id }, query: { waiting: true } };
  const photos = useApiQuery('listOwnAttachments', input).data?.attachments ?? [];
  if (photos.length === 0) return null;
  return (
    <Panel title="Waiting for a withdrawn assessment">
      <Text c="dimmed" mb="sm">
        You added these photos to assessments that were withdrawn since. They return when the
        assessor submits again. Open one to move or remove it.
      </Text>
      <PhotoGrid subject={{ ...WITHDRAWN_SUBJECT, photos }} layout="grid" />
    </Panel>
  );
}

export function PhotosPage(): ReactNode {
  const { user } = useSession();
  const { card, addFiles, closeCard } = useCard();
  const isBusy = Boolean(card?.state.activity);
  const isAdmin = user.role === 'admin';
  const isDragActive = useFileDrop(isAdmin && !isBusy, addFiles);
  const resetChooserRef = useRef<() => void>(null);

  function addChosenFiles(files: File[]): void {
    if (files.length > 0) addFiles(files);
    resetChooserRef.current?.();
  }

  const chooseButton = (
    <FileButton
      multiple
      resetRef={resetChooserRef}
      inputProps={{ 'aria-label': 'Photo files' }}
      onChange={addChosenFiles}
    >
      {props => (
        <Button
          {...props}
          variant={card ? 'default' : 'filled'}
          leftSection={<IoAdd />}
          disabled={isBusy}
        >
          {card ? 'Add more' : 'Choose photos'}
        </Button>
      )}
    </FileButton>
  );

  return (
    <Page
      title="Photos"
      actions={
        card && (
          <>
            <CloseCardButton card={card} onClose={closeCard} />
            {chooseButton}
          </>
        )
      }
    >
      {isAdmin && (
        <div
          className={card ? classes.workspace : classes.dropzone}
          data-accept={isDragActive || undefined}
        >
          {card ? (
            <CardWorkspace card={card} />
          ) : (
            <EmptyState
              icon={IoImagesOutline}
              title="Drop a memory card’s photos or folders here"
              description="Each photo is matched to a visit by its time and position, even when the camera’s clock is wrong. Nothing is attached until you confirm."
              action={chooseButton}
            />
          )}
        </div>
      )}
      {!card && <WaitingPhotosPanel />}
      {!card && <MissingPhotosPanel />}
    </Page>
  );
}
