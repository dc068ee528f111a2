import { useFormatter } from '../../ui/FormatterProvider';
import { useSettings } from '../storage/StorageContext';

/** Returns the function that formats hundredths in the practice's currency. */
export function useFormatMoney(): (cents: number) => string {
  const formatter = useFormatter();
  const { currencyCode } = useSettings();
  return (cents) => formatter.formatMoney(cents, currencyCode);
}
