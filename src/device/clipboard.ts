import { setStringAsync } from 'expo-clipboard';
import type { ClipboardService } from '../services/ClipboardService';

export const clipboard: ClipboardService = {
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync resolved false');
  },
};
