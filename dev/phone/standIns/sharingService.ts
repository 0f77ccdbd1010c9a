import type { SharingService } from '../../../mobile/src/services/DeviceServices';
import type { BrowserFileService } from './fileService';

const NOTICE_DURATION_MS = 4_000;

function showSystemNotice(text: string): void {
  const notice = Object.assign(document.createElement('output'), {
    className: 'system-notice',
    textContent: text,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

/** A shared file becomes a download. Other apps are represented by a notice. */
export function createSharingService(files: BrowserFileService): SharingService {
  return {
    shareFile: async ({ uri, mimeType }) => {
      const content = new Blob([await (await files.readBlob(uri)).arrayBuffer()], {
        type: mimeType,
      });
      Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(content),
        download: uri.split('/').at(-1),
      }).click();
    },
    openUrl: async url => showSystemNotice(`The phone opens ${url}`),
    openAppSettings: async () => showSystemNotice('The phone opens Settings. Here, use the panel.'),
  };
}
