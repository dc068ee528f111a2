import { Linking, Platform } from 'react-native';
import type { LinkingService } from '../services/LinkingService';

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS can also reject when the user cancels its "Call" confirmation.
    const wasCallCancelled =
      Platform.OS === 'ios' && url.startsWith('tel:') && (await Linking.canOpenURL(url));
    if (!wasCallCancelled) throw error;
  }
}

export const linking: LinkingService = {
  openUrl,
  openAppSettings: () => Linking.openSettings(),
};
