import type { Fakes } from '../../createFakes';
import { pdfWebViewFaults } from '../pdfWebViewFaults';
import { createSelect, type PanelSection } from './PanelSection';

export function createDocumentSection({ filePicker, print }: Fakes): PanelSection {
  return {
    title: 'Documents',
    controls: [
      {
        kind: 'checkbox',
        label: 'PDF reader pauses halfway',
        onChange: (isPaused) => pdfWebViewFaults.setPaused(isPaused),
      },
      { kind: 'button', label: 'Crash the PDF reader', onPress: () => pdfWebViewFaults.crashProcess() },
      {
        kind: 'checkbox',
        label: 'File picker fails',
        onChange: (doesFail) => (filePicker.doesPickingFail = doesFail),
      },
      {
        kind: 'checkbox',
        label: 'Reports fail to render',
        onChange: (doesFail) => (print.doesRenderingFail = doesFail),
      },
      createSelect(
        'Print dialog',
        { Prints: 'started', 'Is cancelled': 'cancelled', Fails: 'failed' } as const,
        (result) => (print.printDialogResult = result),
      ),
    ],
  };
}
