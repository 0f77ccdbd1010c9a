import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { SharingService } from '../DeviceServices';

export function createSharingService(): SharingService {
  return {
    async shareFile({ uri, mimeType, title }) {
      await Share.open({ url: uri, type: mimeType, title, subject: title, failOnCancel: false });
    },
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  };
}
