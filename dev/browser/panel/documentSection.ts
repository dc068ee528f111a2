import type { Fakes } from '../../createFakes';
import { pdfWebViewFaults } from '../pdfWebViewFaults';
import type { PanelSection } from './PanelSection';

export function createDocumentSection({ filePicker }: Fakes): PanelSection {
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
    ],
  };
}
