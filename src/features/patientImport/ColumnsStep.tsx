import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo, type ReactNode } from 'react';
import {
  assignColumn,
  findColumnField,
  hasNameColumn,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../../domain/patientImport/columnMapping';
import {
  listFilledColumns,
  type Spreadsheet,
  type SpreadsheetColumn,
} from '../../domain/patientImport/spreadsheet';
import { collapseWhitespace, formatCount } from '../../domain/text';
import { truncateText } from '../../domain/patientImport/truncateText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardGroup, SectionTitle } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { ScrollScreen } from '../../ui/Screen';
import type { Option } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/Switch';
import { Text } from '../../ui/Text';

const SKIPPED_LABEL = 'Not imported';
const FIELD_OPTIONS: Option<ImportField | 'skipped'>[] = [
  { value: 'skipped', label: SKIPPED_LABEL },
  ...IMPORT_FIELDS.map((field) => ({ value: field, label: IMPORT_FIELD_LABELS[field] })),
];

interface ColumnsStepProps {
  fileName: string;
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
  onMappingChange: (mapping: ColumnMapping) => void;
  /** Given when no header was recognized, so that the user can say whether the first row is one. */
  onHasHeaderChange?: (hasHeader: boolean) => void;
  onChooseFile: () => void;
  onContinue: () => void;
}

interface ColumnRowProps {
  column: SpreadsheetColumn;
  field: ImportField | null;
  onChange: (field: ImportField | null) => void;
}

function ColumnRow({ column, field, onChange }: ColumnRowProps): ReactNode {
  const dialogs = useDialogs();
  const title = truncateText(collapseWhitespace(column.title));
  const sampleText = truncateText(collapseWhitespace(column.sampleText));
  const fieldLabel = field === null ? SKIPPED_LABEL : IMPORT_FIELD_LABELS[field];

  async function chooseField(): Promise<void> {
    const choice = await dialogs.askOption<ImportField | 'skipped'>({
      title,
      options: FIELD_OPTIONS,
      selectedValue: field ?? 'skipped',
    });
    if (choice !== null) onChange(choice === 'skipped' ? null : choice);
  }

  return (
    <ListRow
      aria-label={`${title}: ${fieldLabel}. Example: ${sampleText}`}
      title={title}
      subtitle={sampleText}
      titleColor={field === null ? 'textSecondary' : 'text'}
      value={<Badge label={fieldLabel} tone={field === null ? 'neutral' : 'primary'} />}
      onPress={chooseField}
    />
  );
}

export function ColumnsStep(props: ColumnsStepProps): ReactNode {
  const { fileName, spreadsheet, mapping, onMappingChange, onHasHeaderChange, onChooseFile, onContinue } =
    props;
  const navigation = useNavigation();
  const columns = useMemo(() => listFilledColumns(spreadsheet), [spreadsheet]);
  const canContinue = hasNameColumn(mapping);

  const footer = (
    <>
      {!canContinue && (
        <Text variant="secondary" color="textSecondary" isCentered>
          Choose the column that holds the names.
        </Text>
      )}
      <Button label="Continue" isDisabled={!canContinue} onPress={onContinue} />
    </>
  );
  return (
    <ScrollScreen header={<Header title="Match the columns" onBack={navigation.goBack} />} footer={footer}>
      <CardGroup>
        <ListRow
          isEmphasized
          leading={<IconTile glyph={FileSpreadsheet} />}
          title={truncateText(fileName)}
          subtitle={formatCount(spreadsheet.rows.length, 'row')}
          value={
            <Button
              label="Change"
              accessibilityLabel="Change the file"
              variant="plain"
              isCompact
              onPress={onChooseFile}
            />
          }
        />
        {onHasHeaderChange && (
          <SwitchRow
            label="First row has column names"
            isOn={spreadsheet.headers !== null}
            onChange={onHasHeaderChange}
          />
        )}
      </CardGroup>
      <SectionTitle>Tap a column to change where it goes</SectionTitle>
      <CardGroup>
        {columns.map((column) => (
          <ColumnRow
            key={column.columnIndex}
            column={column}
            field={findColumnField(mapping, column.columnIndex)}
            onChange={(field) => onMappingChange(assignColumn(mapping, column.columnIndex, field))}
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
