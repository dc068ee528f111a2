import { renderApp } from '../../../test/renderApp';
import { openExport, seedThreeSessions, waitForPreview } from '../../../test/reportActions';

const mockOnEvaluate = jest.fn();

// Jest runs a module's factory when the module is first required.
jest.mock('pdf-lib', () => {
  mockOnEvaluate();
  return jest.requireActual('pdf-lib');
});

it('evaluates pdf-lib for the first report, and not at startup', async () => {
  await renderApp({ seed: seedThreeSessions });
  expect(mockOnEvaluate).not.toHaveBeenCalled();

  await openExport();
  await waitForPreview();

  expect(mockOnEvaluate).toHaveBeenCalledTimes(1);
});
