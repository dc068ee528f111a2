import { closeDatabase } from '../../database/createDatabase';
import { eraseStorage } from '../../database/eraseStorage';
import { openStorage } from '../../database/openStorage';
import { updateSettings } from '../../database/settings';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { removeAllCalendarEvents } from '../calendar/removeAllCalendarEvents';
import { useStorage } from './StorageContext';

async function replaceWithEmptyStorage(services: Services): Promise<void> {
  await eraseStorage(services);
  const result = await openStorage(services);
  if (result.status !== 'ready') return;
  // The disclaimer is shown once, and this user has seen it. A failed write only shows it again.
  await Promise.allSettled([updateSettings(result.database, { disclaimerAccepted: true })]);
  await closeDatabase(result.database);
}

/** Asks for the typed confirmation, then erases. It works without an open database. */
export function useEraseAllData(): () => Promise<void> {
  const services = useServices();
  const { reopenStorage } = useStorage();
  const dialogs = useDialogs();
  const showToast = useToast();

  return async () => {
    const isConfirmed = await dialogs.askTypedConfirmation({
      title: 'Erase all data?',
      message:
        'This deletes every patient, session, record and document on this phone, and your AI key. It can’t be undone.',
      expectedText: 'ERASE',
      confirmLabel: 'Erase everything',
    });
    if (!isConfirmed) return;
    let areEventsRemoved = true;
    try {
      await reopenStorage(() => replaceWithEmptyStorage(services), {
        progressMessage: 'Erasing all data…',
        beforeClose: async (database) => {
          areEventsRemoved = await removeAllCalendarEvents(database, services.calendar);
        },
      });
      showToast({ message: 'All data erased' });
      if (!areEventsRemoved)
        await dialogs.showMessage({
          title: 'Some calendar events remain',
          message:
            'The app couldn’t reach your calendar. Delete the events titled “Session – …” in your calendar app.',
        });
    } catch {
      await dialogs.showMessage({
        title: 'Couldn’t erase everything',
        message: 'Some data may still be on this phone. Please erase again.',
      });
    }
  };
}
