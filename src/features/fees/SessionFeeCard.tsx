import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseMoney } from '../../domain/money';
import type { Session } from '../../domain/session';
import { IconButton } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { FormTextField } from '../forms/FormTextField';
import type { SessionForm } from '../sessions/sessionForm';
import { useSettings } from '../storage/StorageContext';
import { useFormatMoney } from './useFormatMoney';

interface SessionFeeCardProps {
  form: SessionForm;
  patientFeeCents: number | null;
  session: Session | null;
}

export function SessionFeeCard({ form, patientFeeCents, session }: SessionFeeCardProps): ReactNode {
  const { control } = form;
  const formatMoney = useFormatMoney();
  const { currencyCode } = useSettings();
  const [status, feeText, isPaid, isMissedCharged] = useWatch({
    control,
    name: ['status', 'fee', 'isPaid', 'isMissedCharged'],
  });
  const hasError = useFormState({ control, name: 'fee' }).errors.fee !== undefined;
  const [isEditingAmount, setIsEditingAmount] = useState(false);

  const amountCents = parseMoney(feeText);
  const hasFee = Boolean(patientFeeCents || session?.feeCents || amountCents);
  const isCharged = status === 'done' || isPaid || (status === 'missed' && isMissedCharged);
  // A scheduled session can be paid in advance, and the payment of a cancelled one can be taken back.
  const showsPaidRow = isCharged || status === 'scheduled' || (status === 'cancelled' && session?.isPaid);
  // An error blocks Save, so its field shows whatever the status.
  const showsAmountField = hasError || (isEditingAmount && isCharged);
  if (!hasError && (!hasFee || (status === 'cancelled' && !showsPaidRow))) return null;

  function setMissedCharged(isOn: boolean): void {
    form.setValue('isMissedCharged', isOn);
    if (!isOn) form.setValue('isPaid', false);
  }

  const walletIcon = <Icon glyph={Wallet} />;
  return (
    <CardGroup>
      {status === 'missed' && (
        <SwitchRow
          leading={<Icon glyph={CalendarX} />}
          label="Charge for this session"
          isOn={isCharged}
          onChange={setMissedCharged}
        />
      )}
      {showsPaidRow && (
        <Row style={styles.paidRow}>
          <Column isFlexible>
            {amountCents ? (
              <SwitchRow
                leading={walletIcon}
                label={`Paid · ${formatMoney(amountCents)}`}
                isOn={isPaid}
                onChange={(isOn) => form.setValue('isPaid', isOn)}
              />
            ) : (
              <ListRow
                leading={walletIcon}
                title={amountCents === null && feeText.trim() !== '' ? 'Fee' : 'No charge'}
              />
            )}
          </Column>
          {isCharged && (
            <View style={styles.editButton}>
              <IconButton
                label="Change amount"
                icon={Pencil}
                color={isEditingAmount ? 'primary' : 'textSecondary'}
                onPress={() => setIsEditingAmount(!isEditingAmount)}
              />
            </View>
          )}
        </Row>
      )}
      {showsAmountField && (
        <View style={styles.amountField}>
          <FormTextField
            control={control}
            name="fee"
            label="Amount for this session"
            hint="Leave it empty to charge nothing."
            inputMode="decimal"
            autoFocus
            // A field that an error opened must stay once the first keystroke clears that error.
            onFocus={() => setIsEditingAmount(true)}
            trailing={<Text color="textSecondary">{currencyCode}</Text>}
          />
        </View>
      )}
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  paidRow: { columnGap: 0 },
  editButton: { marginLeft: -SPACING.sm, marginRight: SPACING.xs },
  amountField: { padding: SPACING.lg },
});
