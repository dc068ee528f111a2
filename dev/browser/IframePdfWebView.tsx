import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { loadPdfPage } from '../../src/device/loadPdfPage';
import type { PdfWebViewProps } from '../../src/services/PdfWebViewProps';
import { pdfWebViewFaults } from './pdfWebViewFaults';

/** Runs the phone's pdf.js page. Like a WebView, the sandbox gives it no origin of its own. */
export function IframePdfWebView({ ref, label, onMessage, onCrash }: PdfWebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const forwardMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    if (source === iframeRef.current?.contentWindow) pdfWebViewFaults.deliverMessage(data, onMessage);
  });
  const reportCrash = useEffectEvent(onCrash);
  useEffect(() => {
    const handleMessage = (event: MessageEvent<string>): void => forwardMessage(event);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);
  useEffect(() => pdfWebViewFaults.crashEvents.subscribe(() => reportCrash()), []);

  return (
    <iframe
      ref={iframeRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={loadPdfPage()}
      // An iframe is transparent only when its color scheme equals that of its document.
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
