import { Linking } from 'react-native';
import type { LinkingService } from '../services/LinkingService';

export const linking: LinkingService = {
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
