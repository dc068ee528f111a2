import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { act } from '@testing-library/react-native';
import { PdfWebViewFaults } from '../dev/PdfWebViewFaults';
import type { PdfEvent, PdfRequest } from '../src/domain/pdfMessages';
import type { PdfWebViewProps } from '../src/services/PdfWebViewProps';
import { simulatePdfTask } from './simulatePdfTask';

class FakePdfWebView extends PdfWebViewFaults {
  /** The files that the viewer has loaded, oldest first. */
  readonly viewedFiles: Uint8Array[] = [];
  /** The zoom levels that the viewer has requested, oldest first. */
  readonly zoomLevels: number[] = [];

  readonly Component = (props: PdfWebViewProps) => <FakePage {...props} fake={this} />;
}

function FakePage({ ref, label, onMessage, onCrash, fake }: PdfWebViewProps & { fake: FakePdfWebView }) {
  const bytesRef = useRef(Buffer.alloc(0));
  const onMessageRef = useRef<typeof onMessage | null>(null);
  useEffect(() => {
    onMessageRef.current = onMessage;
    return () => void (onMessageRef.current = null);
  });

  // A WebView's messages arrive in later tasks, and never after it unmounts.
  function sendEvent(event: PdfEvent) {
    setImmediate(() =>
      fake.deliverMessage(JSON.stringify(event), (message) => {
        if (onMessageRef.current) act(() => onMessageRef.current?.(message));
      }),
    );
  }

  async function handleRequest(request: PdfRequest) {
    if (request.type === 'setZoom') {
      fake.zoomLevels.push(request.zoom);
    } else if (request.type === 'appendChunk') {
      bytesRef.current = Buffer.concat([bytesRef.current, Buffer.from(request.base64, 'base64')]);
      sendEvent({ type: 'ready', receivedByteCount: bytesRef.current.length });
    } else {
      const bytes = new Uint8Array(bytesRef.current);
      if (request.type === 'view') fake.viewedFiles.push(bytes);
      (await simulatePdfTask(bytes, request.type)).forEach(sendEvent);
    }
  }

  useImperativeHandle(ref, () => ({ postMessage: (message) => void handleRequest(JSON.parse(message)) }));
  const reportReady = useEffectEvent(() => sendEvent({ type: 'ready', receivedByteCount: 0 }));
  const reportCrash = useEffectEvent(onCrash);
  useEffect(() => reportReady(), []);
  useEffect(() => fake.crashEvents.subscribe(() => reportCrash()), [fake]);
  return <View testID="pdf-web-view" aria-label={label} />;
}

/** Speaks the pdf.js page's protocol. The tests in `e2e` run the page itself. */
export function createFakePdfWebView() {
  return new FakePdfWebView();
}
