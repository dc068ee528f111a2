import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes/RootRoutes';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useFormatter } from '../../ui/FormatterProvider';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/Screen';
import { useSettings } from '../storage/StorageContext';
import { formatDateTime } from './backupTexts';
import { Footnote } from './Footnote';
import { ReplacedDataSection } from './ReplacedDataSection';

function BackupStatusSummary(): ReactNode {
  const { lastBackupAt, firstChangeSinceBackupAt } = useSettings();
  const formatter = useFormatter();
  if (lastBackupAt === null) {
    return (
      <EmptyState
        isInline
        icon={ShieldAlert}
        tone="warning"
        title="No backup yet"
        message="Your records exist only on this phone. Back them up in case it’s lost."
      />
    );
  }
  const lastBackupText = `Last backup: ${formatDateTime(formatter, lastBackupAt)}.`;
  if (firstChangeSinceBackupAt === null)
    return <EmptyState isInline icon={ShieldCheck} title="Up to date" message={lastBackupText} />;
  return (
    <EmptyState
      isInline
      icon={HardDriveDownload}
      tone="info"
      title="Changes to back up"
      message={`${lastBackupText} Changes since then are only on this phone.`}
    />
  );
}

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  return (
    <ScrollScreen
      header={<Header title="Backup" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Back up now"
          icon={HardDriveDownload}
          onPress={() => navigation.navigate('CreateBackup')}
        />
      }
    >
      <CardGroup>
        <BackupStatusSummary />
      </CardGroup>
      <Footnote>
        A backup is one encrypted file with all your patients, sessions, records and PDFs. You choose where to
        keep it. Only this file is sure to reach a new phone.
      </Footnote>
      <CardGroup>
        <ListRow
          leading={<IconTile glyph={HardDriveUpload} />}
          title="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </CardGroup>
      <ReplacedDataSection />
    </ScrollScreen>
  );
}
