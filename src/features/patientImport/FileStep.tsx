import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FileRefusal } from '../../domain/patientImport/spreadsheet';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ICON_ROW_INSET, ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/Screen';

interface FileStepProps {
  /** Why the last chosen file cannot be used. */
  refusal: FileRefusal | null;
  isReading: boolean;
  onChooseFile: () => void;
}

function Introduction(): ReactNode {
  return (
    <>
      <EmptyState
        isInline
        icon={FileSpreadsheet}
        title="Bring your patient list"
        message="Choose a CSV file from a spreadsheet, a contacts app or another practice tool."
      />
      <CardGroup dividerInset={ICON_ROW_INSET}>
        <ListRow
          leading={<IconTile glyph={Columns3} />}
          title="A name is all it needs"
          subtitle="Columns in English, Portuguese or Spanish are matched for you."
        />
        <ListRow
          leading={<IconTile glyph={ListChecks} />}
          title="You check it first"
          subtitle="See every row before it is added."
        />
        <ListRow
          leading={<IconTile glyph={UserCheck} />}
          title="Nobody is added twice"
          subtitle="Your patients stay as they are."
        />
      </CardGroup>
    </>
  );
}

export function FileStep({ refusal, isReading, onChooseFile }: FileStepProps): ReactNode {
  const navigation = useNavigation();
  const chooseLabel = refusal ? 'Choose another file' : 'Choose a CSV file';
  return (
    <ScrollScreen
      header={<Header title="Import patients" onBack={navigation.goBack} />}
      footer={
        <Button
          label={isReading ? 'Reading the file…' : chooseLabel}
          isBusy={isReading}
          onPress={onChooseFile}
        />
      }
    >
      {refusal ? (
        <Column role="alert" style={styles.refusal}>
          <EmptyState isInline icon={FileX} tone="warning" {...refusal} />
        </Column>
      ) : (
        <Introduction />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  refusal: { flexGrow: 1, justifyContent: 'center' },
});
