import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SECTION_DESCRIPTIONS } from '../../domain/clinicalRecord';
import type { Generation, RecordFormValues } from '../../domain/recordForm';
import { HighlightedText } from '../../ui/HighlightedText';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TextInput, type TextInputProps } from '../../ui/TextInput';
import { Touchable } from '../../ui/Touchable';
import { useTextInputBinding } from '../forms/useTextInputBinding';
import { CardAction } from './CardAction';
import { describeFlags, findFlags } from './flags';
import { SectionCard } from './SectionCard';

interface SectionProps {
  form: UseFormReturn<RecordFormValues>;
  label: string;
}

function SectionInput({
  form,
  label,
  ...props
}: SectionProps & Omit<TextInputProps, 'aria-label'>): ReactNode {
  const { inputProps } = useTextInputBinding(form.control, `sections.${label}`, { isMultiline: true });
  return <TextInput aria-label={label} style={styles.input} {...inputProps} {...props} />;
}

function SectionEditor({
  form,
  label,
  generation,
}: SectionProps & { generation: Generation | null }): ReactNode {
  const text = useWatch({ control: form.control, name: `sections.${label}` });
  const [textAtFocus, setTextAtFocus] = useState<string | null>(null);
  const isFocused = textAtFocus !== null;
  // Checking reads the whole notes, which is too slow for each keystroke. Typing only removes flags; a blur checks again.
  const checkedText = textAtFocus ?? text;
  const flags = useMemo(() => findFlags(checkedText, generation), [checkedText, generation]).filter((flag) =>
    text.includes(flag.text),
  );
  // An input cannot show highlights, so flagged text is read-only until it is pressed.
  const isHighlighted = flags.length > 0 && !isFocused;

  function beginEditing(): void {
    setTextAtFocus(text);
    if (!isHighlighted) form.setFocus(`sections.${label}`);
  }

  return (
    <SectionCard
      label={label}
      action={<CardAction label={`Edit ${label}`} icon={PenLine} onPress={beginEditing} />}
    >
      {isHighlighted ? (
        <Touchable onPress={beginEditing}>
          <HighlightedText variant="notes" text={text} ranges={flags} />
        </Touchable>
      ) : (
        <SectionInput
          form={form}
          label={label}
          placeholder={generation ? 'Empty. Add your own text, or leave it.' : SECTION_DESCRIPTIONS[label]}
          autoFocus={isFocused}
          onFocus={() => setTextAtFocus(text)}
          onBlur={() => setTextAtFocus(null)}
        />
      )}
      {describeFlags(flags).map((message) => (
        <Row key={message}>
          <Icon glyph={CircleAlert} size={14} color="warning" />
          <Text variant="caption" weight="semibold" color="warning" style={styles.flag}>
            {message}
          </Text>
        </Row>
      ))}
    </SectionCard>
  );
}

export function SectionEditors({ form }: Pick<SectionProps, 'form'>): ReactNode {
  const { sections, generation } = form.getValues();
  return Object.keys(sections).map((label) => (
    <SectionEditor key={label} form={form} label={label} generation={generation} />
  ));
}

const styles = StyleSheet.create({
  input: { minHeight: 48 },
  flag: { flex: 1 },
});
