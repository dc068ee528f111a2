import type { DatePickerProps } from '../../services/DatePickerProps';
import { useServices } from '../../services/ServicesContext';
import { useOverlay } from './OverlayProvider';

type PickDate = (request: Omit<DatePickerProps, 'onConfirm' | 'onCancel'>) => Promise<Date | null>;

/** Presents the platform's picker as an overlay, so that a lock dismisses it. */
export function useDatePicker(): PickDate {
  const { DatePicker } = useServices();
  const presentOverlay = useOverlay();
  return (request) =>
    presentOverlay<Date>((close) => (
      <DatePicker {...request} onConfirm={close} onCancel={() => close(null)} />
    ));
}
