import { shareAsync } from 'expo-sharing';
import type { SharingService } from '../services/SharingService';

export const sharing: SharingService = {
  sharePdf: (uri) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
};
