import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { addPageStyle, PAGE_HEIGHT_PT, PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../domain/reports/pageLayout';
import type { PrintService } from '../services/PrintService';

const RENDER_TIMEOUT_MS = 120_000;
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

// Concurrent printToFileAsync calls can stay pending forever on Android.
let lastRender: Promise<unknown> = Promise.resolve();

async function renderFile(html: string): Promise<string> {
  const { uri } = await printToFileAsync({
    html: addPageStyle(html, Platform.OS === 'ios' ? 'webkit' : 'blink'),
    width: PAGE_WIDTH_PT,
    height: PAGE_HEIGHT_PT,
    // Only iOS reads margins.
    margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    // Without it, Android applies the system text size.
    textZoom: 100,
  });
  return uri;
}

/** Neither platform settles the promise when its web view's process ends. */
function renderFileWithTimeout(html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${RENDER_TIMEOUT_MS} ms`)),
      RENDER_TIMEOUT_MS,
    );
    void renderFile(html)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const print: PrintService = {
  renderPdf(html, signal) {
    const render = lastRender.then(() => {
      if (signal.aborted) throw new Error('signal was aborted before renderPdf started');
      return renderFileWithTimeout(html);
    });
    lastRender = Promise.allSettled([render]);
    return render;
  },
  async printPdf(uri) {
    try {
      await printAsync({ uri });
      return 'started';
    } catch (error) {
      if ((error as { code?: string }).code === IOS_CANCELLATION_CODE) return 'cancelled';
      throw error;
    }
  },
};
