import { formatCount, LIMITS, type Place, type PlaceResult } from '@aftermark/domain';
import { Button, Checkbox, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../../api/feedback';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Dialog, DialogActions } from '../../../components/Dialog';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { QueryState } from '../../../components/QueryState';

const DEBOUNCE_DELAY_MS = 300;

interface PlaceImportDialogProps {
  onClose: () => void;
}

/** A place that spans counties appears once for each. */
function getPlaceKey({ externalPlaceId, county }: Place): string {
  return `${externalPlaceId}:${county}`;
}

function PlaceSelection({
  places,
  onClose,
}: PlaceImportDialogProps & { places: PlaceResult[] }): ReactNode {
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const { mutate, isPending, error } = useApiMutation('importMunicipalities', {
    hasInlineError: true,
    getSuccessMessage: added =>
      `Added ${formatCount(added.municipalities.length, 'municipality', 'municipalities')}.`,
    onSuccess: onClose,
  });
  const newPlaces = places.filter(place => !place.isListed);
  const selection = newPlaces.filter(place => selectedKeys.includes(getPlaceKey(place)));

  return (
    <>
      <Panel isFlush>
        <Checkbox.Group aria-label="Places" value={selectedKeys} onChange={setSelectedKeys}>
          <Stack gap="sm" p="md" mah="40vh" style={{ overflowY: 'auto' }}>
            {places.map(place => (
              <Checkbox
                key={getPlaceKey(place)}
                value={getPlaceKey(place)}
                size="md"
                label={place.name}
                description={
                  newPlaces.includes(place)
                    ? `${place.county}, ${place.state}`
                    : 'Already in your list'
                }
                disabled={!newPlaces.includes(place)}
              />
            ))}
          </Stack>
        </Checkbox.Group>
      </Panel>
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
      <DialogActions>
        <Button
          variant="default"
          disabled={selection.length === newPlaces.length}
          onClick={() => setSelectedKeys(newPlaces.map(getPlaceKey))}
        >
          Select all
        </Button>
        <Button
          disabled={selection.length === 0}
          loading={isPending}
          onClick={() => mutate({ body: { places: selection } })}
        >
          Add{' '}
          {selection.length > 0
            ? formatCount(selection.length, 'municipality', 'municipalities')
            : 'municipalities'}
        </Button>
      </DialogActions>
    </>
  );
}

export function PlaceImportDialog(props: PlaceImportDialogProps): ReactNode {
  const [text, setText] = useState('');
  const [search] = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const placesQuery = useApiQuery('searchPlaces', search ? { query: { q: search } } : null);
  return (
    <Dialog title="Import from the Census" onClose={props.onClose}>
      <Stack>
        <TextInput
          data-autofocus
          type="search"
          label="County or place"
          description="A county, like Washington County, VT, lists all its municipalities."
          leftSection={<IoSearchOutline size={18} />}
          maxLength={LIMITS.searchLength}
          value={text}
          onChange={event => setText(event.currentTarget.value)}
        />
        {search && (
          <QueryState query={placesQuery} skeletonHeight={120}>
            {({ places, isImported }) => {
              if (places.length > 0)
                return <PlaceSelection key={search} places={places} {...props} />;
              return isImported ? (
                <Text c="dimmed">No place matches. Check the spelling, or add the state.</Text>
              ) : (
                <Notice tone="info" title="The Census list isn’t on this server yet.">
                  Ask whoever runs the server to import it. Until then, use Add municipality.
                </Notice>
              );
            }}
          </QueryState>
        )}
      </Stack>
    </Dialog>
  );
}
