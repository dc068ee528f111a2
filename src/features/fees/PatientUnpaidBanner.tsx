import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { getUnpaidTotal } from '../../database/fees';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { useFormatMoney } from './useFormatMoney';
import { useMarkPaid } from './useMarkPaid';

export function PatientUnpaidBanner({ patientId }: { patientId: string }): ReactNode {
  const formatMoney = useFormatMoney();
  const { markPatientPaid } = useMarkPaid();
  const totalCents = useDatabaseQuery(['patientUnpaidTotal', patientId], (database) =>
    getUnpaidTotal(database, patientId),
  ).data;
  if (!totalCents) return null;
  return (
    <Banner
      tone="neutral"
      icon={Wallet}
      message={`${formatMoney(totalCents)} unpaid`}
      action={
        <Button label="Mark all paid" variant="plain" isCompact onPress={() => markPatientPaid(patientId)} />
      }
    />
  );
}
