import { useNavigation } from '@react-navigation/native';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useDialogs } from '../../ui/overlay/useDialogs';

export function NoPatientsState(): ReactNode {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  async function chooseImportSource(): Promise<void> {
    const routeName = await dialogs.askOption({
      title: 'Bring your practice in',
      options: [
        {
          value: 'PatientImport',
          label: 'Import a patient list',
          description: 'A CSV file from a spreadsheet or another app',
          icon: UserPlus,
        },
        {
          value: 'Restore',
          label: 'Restore a backup',
          description: 'A backup file that this app made',
          icon: HardDriveUpload,
        },
      ],
    });
    if (routeName !== null) navigation.navigate(routeName);
  }

  return (
    <EmptyState
      icon={Users}
      title="No patients yet"
      message="A name is all you need to start. Everything stays on this phone."
    >
      <Button label="Add patient" icon={Plus} onPress={() => navigation.navigate('PatientForm', {})} />
      <Button
        label="Import a list or restore a backup"
        variant="plain"
        isCompact
        onPress={chooseImportSource}
      />
    </EmptyState>
  );
}
