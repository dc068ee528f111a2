import { render } from '@testing-library/react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { PdfWebView } from './PdfWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebView() {
  const onCrash = jest.fn();
  const onMessage = jest.fn();
  render(<PdfWebView ref={null} label="Pages" onMessage={onMessage} onCrash={onCrash} />);
  const webViewProps = jest.mocked(WebView).mock.lastCall?.[0] as Required<WebViewProps>;
  return { onCrash, onMessage, webViewProps };
}

it('loads the generated page, whose policy blocks every request', () => {
  const { source } = renderWebView().webViewProps;

  expect((source as { html: string }).html.slice(0, 300)).toContain(`content="default-src 'none';`);
});

it.each([
  ['about:blank', true],
  ['https://example.invalid/', false],
  ['file:///data/database', false],
])('decides a navigation to %s', (url, expectedDecision) => {
  const { webViewProps } = renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url } as never)).toBe(expectedDecision);
});

it('passes on the data of a message', () => {
  const { webViewProps, onMessage } = renderWebView();

  webViewProps.onMessage({ nativeEvent: { data: '{"type":"displayed"}' } } as never);

  expect(onMessage).toHaveBeenCalledWith('{"type":"displayed"}');
});

it.each([
  ['iOS ends the process', 'onContentProcessDidTerminate'],
  ['Android ends the process', 'onRenderProcessGone'],
  ['loading fails', 'onError'],
] as const)('reports a crash when %s', (_description, eventName) => {
  const { webViewProps, onCrash } = renderWebView();

  webViewProps[eventName]({} as never);

  expect(onCrash).toHaveBeenCalledTimes(1);
});
