import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { getUnpaidSummary } from '../../database/fees';
import { formatCount } from '../../domain/text';
import { Banner } from '../../ui/Banner';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

/** Shows no amount, because the agenda is used in front of patients. */
export function UnpaidSessionsBanner(): ReactNode {
  const navigation = useNavigation();
  const summary = useDatabaseQuery(['unpaidSummary'], getUnpaidSummary).data;
  if (!summary || summary.sessionCount === 0) return null;
  return (
    <Banner
      tone="neutral"
      icon={Wallet}
      message={formatCount(summary.sessionCount, 'unpaid session')}
      onPress={() => navigation.navigate('UnpaidSessions')}
    />
  );
}
