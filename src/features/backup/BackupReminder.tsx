import { useNavigation } from '@react-navigation/native';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isBackupReminderDue } from '../../domain/backup';
import { useCurrentTime } from '../../services/useCurrentTime';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterProvider';
import { Row } from '../../ui/Layout';
import { useToast } from '../../ui/overlay/ToastProvider';
import { SPACING } from '../../ui/theme/tokens';
import { useSettings } from '../storage/StorageContext';
import { useUpdateBackupStatus } from './useUpdateBackupStatus';

export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const now = useCurrentTime();
  const formatter = useFormatter();
  const updateBackupStatus = useUpdateBackupStatus();
  const showToast = useToast();
  if (!isBackupReminderDue(settings, now)) return null;

  async function dismissReminder(): Promise<void> {
    if (!(await updateBackupStatus({ backupReminderDismissedAt: now })))
      showToast({ message: 'Couldn’t dismiss the reminder' });
  }

  const { lastBackupAt } = settings;
  return (
    <Banner
      tone="info"
      icon={HardDriveDownload}
      message={
        lastBackupAt === null
          ? 'No backup yet'
          : `No backup since ${formatter.formatShortDate(lastBackupAt, now)}`
      }
      action={
        <Row gap="xs" style={styles.actions}>
          <Button
            label="Back up"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate('CreateBackup')}
          />
          <IconButton
            label="Dismiss backup reminder"
            icon={X}
            color="textSecondary"
            onPress={dismissReminder}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -SPACING.md },
});
