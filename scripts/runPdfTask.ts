import type { Page } from '@playwright/test';
import { loadPdfPage } from '../src/device/loadPdfPage';
import {
  createNextRequest,
  isFinalEvent,
  serializeRequest,
  type PdfEvent,
  type PdfRequest,
  type PdfTask,
} from '../src/domain/pdfMessages';

/** Delivers `request` as the Android WebView does: on `document`, without bubbling. */
export function sendPdfRequest(page: Page, request: PdfRequest): Promise<unknown> {
  return page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    serializeRequest(request),
  );
}

/** Loads the app's pdf.js page into a blank `page` and acts as its WebView. Resolves the task's final event. */
export function runPdfTask(
  page: Page,
  bytes: Uint8Array,
  task: PdfTask,
  onEvent?: (event: PdfEvent) => void,
): Promise<PdfEvent> {
  return new Promise((resolve, reject) => {
    function handleMessage(message: string): void {
      const event = JSON.parse(message) as PdfEvent;
      onEvent?.(event);
      if (isFinalEvent(event)) resolve(event);
      if (event.type === 'ready')
        sendPdfRequest(page, createNextRequest({ bytes }, event.receivedByteCount, task)).catch(reject);
    }

    async function loadPage(): Promise<void> {
      await page.exposeFunction('postToHost', handleMessage);
      await page.evaluate('window.ReactNativeWebView = { postMessage: postToHost }');
      await page.setContent(loadPdfPage());
    }

    page.on('crash', () => reject(new Error(`The page crashed during task '${task}'`)));
    loadPage().catch(reject);
  });
}
