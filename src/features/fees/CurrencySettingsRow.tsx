import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { listCurrencies } from '../../domain/currency';
import { useFormatter } from '../../ui/FormatterProvider';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { useSettings } from '../storage/StorageContext';

export function CurrencySettingsRow(): ReactNode {
  const { currencyCode } = useSettings();
  const { locale } = useFormatter();
  const updateSettings = useUpdateSettings();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function chooseCurrency(): Promise<void> {
    const chosenCode = await dialogs.askOption({
      title: 'Currency',
      options: listCurrencies([currencyCode, locale.currencyCode]).map(({ code, name }) => ({
        value: code,
        label: name === undefined ? code : `${code} · ${name}`,
      })),
      selectedValue: currencyCode,
    });
    if (chosenCode === null || chosenCode === currencyCode) return;
    if (await updateSettings({ currencyCode: chosenCode }))
      showToast({ message: 'Currency changed. Amounts stay the same.' });
  }

  return (
    <ListRow
      leading={<IconTile glyph={Wallet} />}
      title="Currency"
      value={currencyCode}
      onPress={chooseCurrency}
    />
  );
}
