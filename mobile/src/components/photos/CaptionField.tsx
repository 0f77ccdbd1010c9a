import { LIMITS } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useSetPhotoCaptionMutation } from '../../store/photoEndpoints';
import type { LocalPhoto } from '../../types/photos';
import { BottomSheet, Button, Chip, ChipRow, TextField } from '../ui';
import { PhotoErrors } from './PhotoMessages';

const CAPTION_SUGGESTIONS = ['Front', 'Roof', 'Interior', 'Water line'];

interface CaptionFieldProps {
  caption: string;
  onChange: (caption: string) => void;
}

export function CaptionField({ caption, onChange }: CaptionFieldProps): ReactNode {
  return (
    <>
      <TextField
        label="Caption"
        placeholder="Optional"
        value={caption}
        maxLength={LIMITS.captionLength}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      <ChipRow label="Suggestions">
        {CAPTION_SUGGESTIONS.map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={caption === suggestion}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </ChipRow>
    </>
  );
}

/** Closing the sheet in any way saves the caption, so that it syncs once and not for each letter. */
export function CaptionSheet({
  photo,
  onClose,
}: {
  photo: LocalPhoto;
  onClose: () => void;
}): ReactNode {
  const [caption, setCaption] = useState(photo.caption ?? '');
  const [saveCaption, captionSave] = useSetPhotoCaptionMutation();

  async function saveAndClose(): Promise<void> {
    const isChanged = caption !== (photo.caption ?? '');
    if (isChanged && (await saveCaption({ photoId: photo.id, caption })).error) return;
    onClose();
  }

  return (
    <BottomSheet isOpen title="Describe this photo" onClose={() => void saveAndClose()}>
      <CaptionField caption={caption} onChange={setCaption} />
      <PhotoErrors error={captionSave.error} />
      <Button label="Done" onPress={() => void saveAndClose()} />
    </BottomSheet>
  );
}
