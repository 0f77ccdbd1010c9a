import type { PhotoPicker } from '../../../mobile/src/services/DeviceServices';
import type { BrowserFileService } from './fileService';

function chooseFiles(): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** The browser's file chooser. Like the picker of older Android versions, it ignores `selectionLimit`. */
export function createPhotoPicker(files: BrowserFileService): PhotoPicker {
  return {
    pickPhotos: async () =>
      Promise.all(
        (await chooseFiles()).map(async file => ({
          uri: await files.writeTemporaryFile(file),
          fileName: file.name,
          takenAt: null,
        })),
      ),
  };
}
