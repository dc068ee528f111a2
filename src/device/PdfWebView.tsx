import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfWebViewProps } from '../services/PdfWebViewProps';
import { loadPdfPage } from './loadPdfPage';

// The library opens a URL outside this list in the system browser, without calling onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

export function PdfWebView({ ref, label, onMessage, onCrash }: PdfWebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  const [source] = useState(() => ({ html: loadPdfPage() }));
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }));
  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
      incognito
      nestedScrollEnabled
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      decelerationRate={0.998}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
