import { useServices } from '../../services/ServicesContext';
import { useDialogs } from '../../ui/overlay/useDialogs';

interface ContactActions {
  callPhone(phone: string): Promise<void>;
  composeEmail(email: string): Promise<void>;
}

// The first run of digits and separators, so that "ext. 12" or a second number is not dialed with it.
// A slash is a separator only after an area code, as in "030/1234567".
const PHONE_NUMBER = /(?:\+[\s(]*)?(?:\d{2,5} ?\/ ?)?\d[\d\s().\p{Pd}]*/u;

export function useContactActions(): ContactActions {
  const { linking } = useServices();
  const dialogs = useDialogs();

  async function openUrl(url: string, failureTitle: string): Promise<void> {
    try {
      await linking.openUrl(url);
    } catch {
      await dialogs.showMessage({ title: failureTitle, message: 'No app on this phone could open it.' });
    }
  }

  return {
    callPhone: (phone) =>
      openUrl(
        `tel:${(PHONE_NUMBER.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '')}`,
        'Couldn’t start the call',
      ),
    // Encoding keeps "?" and "&" in an address from becoming mail headers.
    composeEmail: (email) =>
      openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, 'Couldn’t start the e-mail'),
  };
}
