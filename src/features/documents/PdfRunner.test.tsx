import { act, render } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { PDF_TIMEOUT_MS, type PdfEvent } from '../../domain/pdfMessages';
import type { PdfWebViewProps } from '../../services/PdfWebViewProps';
import { ServicesContext } from '../../services/ServicesContext';
import { PdfRunner } from './PdfRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRunner() {
  const PdfWebView = jest.fn((_props: PdfWebViewProps) => null);
  const services = { ...createTestServices(), PdfWebView };
  const onFailure = jest.fn();
  render(
    <ServicesContext value={services}>
      <PdfRunner
        source={{ bytes: new Uint8Array(1) }}
        task="view"
        label="Pages"
        onEvent={jest.fn()}
        onFailure={onFailure}
      />
    </ServicesContext>,
  );
  const sendEvent = (event: PdfEvent) =>
    act(() => PdfWebView.mock.lastCall?.[0].onMessage(JSON.stringify(event)));
  return { services, onFailure, sendEvent };
}

it('fails when the page sends nothing within the timeout', () => {
  const { onFailure } = renderRunner();

  jest.advanceTimersByTime(PDF_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it('restarts the timeout on each page', () => {
  const { onFailure, sendEvent } = renderRunner();
  jest.advanceTimersByTime(PDF_TIMEOUT_MS - 1);

  sendEvent({ type: 'pageChanged', pageIndex: 0, pageCount: 2 });
  jest.advanceTimersByTime(PDF_TIMEOUT_MS - 1);

  expect(onFailure).not.toHaveBeenCalled();
});

it('has no timeout after the task ends', () => {
  const { onFailure, sendEvent } = renderRunner();

  sendEvent({ type: 'displayed' });
  jest.advanceTimersByTime(2 * PDF_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});

it('has no timeout while the app is in the background', () => {
  const { services, onFailure } = renderRunner();

  act(() => services.appLifecycle.setStatus('background'));
  jest.advanceTimersByTime(2 * PDF_TIMEOUT_MS);

  expect(onFailure).not.toHaveBeenCalled();
});
