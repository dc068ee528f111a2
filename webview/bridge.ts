import type { PdfEvent, PdfRequest } from '../src/domain/pdfMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** The host is a WebView, or else the parent of an iframe. */
export function sendEvent(event: PdfEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

export function subscribeToRequests(listener: (request: PdfRequest) => void): void {
  // iOS dispatches on window and Android on document, without bubbling. The capture phase sees both.
  window.addEventListener('message', ({ data }) => listener(JSON.parse(data) as PdfRequest), {
    capture: true,
  });
}
