import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { calculateAge, parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { Patient } from '../../domain/patient';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useContactActions } from './useContactActions';

// A longer name in the title size would push the timeline off the screen.
const MAX_TITLE_LENGTH = 48;

export function PatientHeader({ patient }: { patient: Patient }): ReactNode {
  const formatter = useFormatter();
  const today = toCalendarDate(useCurrentTime());
  const { callPhone, composeEmail } = useContactActions();
  const { fullName, preferredName, birthDate, startDate, phone, email } = patient;
  const facts = [
    preferredName && `“${preferredName}”`,
    birthDate && String(calculateAge(birthDate, today)),
    `since ${formatter.formatDate(parseCalendarDate(startDate), 'monthYear')}`,
  ];

  return (
    <Column>
      <Row gap="md">
        <Avatar name={fullName} size={60} />
        <Column isFlexible>
          <Text
            role="heading"
            variant={fullName.length > MAX_TITLE_LENGTH ? 'body' : 'title'}
            weight="semibold"
          >
            {fullName}
          </Text>
          <Row isWrapping>
            <Text variant="secondary" color="textSecondary" style={styles.shrinking}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
            {patient.status === 'archived' && <Badge label="Archived" />}
          </Row>
        </Column>
      </Row>
      <Row isWrapping style={styles.contacts}>
        {phone !== null && (
          <Button
            label={phone}
            accessibilityLabel={`Call ${phone}`}
            icon={Phone}
            variant="plain"
            isCompact
            style={styles.shrinking}
            onPress={() => callPhone(phone)}
          />
        )}
        {email !== null && (
          <Button
            label={email}
            accessibilityLabel={`E-mail ${email}`}
            icon={Mail}
            variant="plain"
            isCompact
            style={styles.shrinking}
            onPress={() => composeEmail(email)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  shrinking: { maxWidth: '100%' },
  contacts: { columnGap: SPACING.lg, rowGap: 0, paddingHorizontal: SPACING.xs },
});
