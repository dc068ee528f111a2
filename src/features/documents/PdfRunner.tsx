import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  createNextRequest,
  isFinalEvent,
  PDF_TIMEOUT_MS,
  serializeRequest,
  type PdfEvent,
  type PdfRequest,
  type PdfSource,
  type PdfTask,
} from '../../domain/pdfMessages';
import type { PdfWebViewHandle } from '../../services/PdfWebViewProps';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';

export interface PdfRunnerHandle {
  sendRequest(request: PdfRequest): void;
}

interface PdfRunnerProps {
  ref?: Ref<PdfRunnerHandle>;
  /** Give the component a new `key` to run another file or task. */
  source: PdfSource;
  task: PdfTask;
  label: string;
  onEvent: (event: PdfEvent) => void;
  /** The WebView crashed, or sent nothing for `PDF_TIMEOUT_MS` before the task ended. */
  onFailure: () => void;
}

/** Mounts the pdf.js page, sends it a file and runs one task. Unmounting cancels the task. */
export function PdfRunner({ ref, source, task, label, onEvent, onFailure }: PdfRunnerProps): ReactNode {
  const { PdfWebView, appLifecycle } = useServices();
  const webViewRef = useRef<PdfWebViewHandle>(null);
  const [eventCount, setEventCount] = useState(0);
  const [isFinished, setIsFinished] = useState(false);
  const [appStatus, setAppStatus] = useState(() => appLifecycle.getStatus());
  useAppStatusChange(setAppStatus);

  const reportTimeout = useEffectEvent(onFailure);
  useEffect(() => {
    // The system suspends a WebView in the background.
    if (isFinished || appStatus !== 'active') return;
    const timer = setTimeout(() => reportTimeout(), PDF_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [eventCount, isFinished, appStatus]);

  function sendRequest(request: PdfRequest): void {
    webViewRef.current?.postMessage(serializeRequest(request));
  }
  useImperativeHandle(ref, () => ({ sendRequest }));

  function handleMessage(message: string): void {
    const event = JSON.parse(message) as PdfEvent;
    setEventCount((count) => count + 1);
    if (isFinalEvent(event)) setIsFinished(true);
    if (event.type === 'ready') sendRequest(createNextRequest(source, event.receivedByteCount, task));
    else onEvent(event);
  }

  return <PdfWebView ref={webViewRef} label={label} onMessage={handleMessage} onCrash={onFailure} />;
}
