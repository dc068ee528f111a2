import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { maskCandidate, undoReplacement } from '../../../domain/masking/editMasking';
import type { MaskingResult } from '../../../domain/masking/maskingResult';
import { PATIENT_PLACEHOLDER } from '../../../domain/masking/placeholders';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { CardGroup, SectionTitle } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { SheetForm } from './sheetForm';

interface HiddenItem {
  placeholder: string;
  title: string;
}

// A long note can hide well over a hundred items, whose rows would delay the opening of the sheet.
const INITIAL_ITEM_COUNT = 12;

/** Lists each placeholder that is still in the text, with every spelling that it replaced. */
function listHiddenItems({ maskedText, replacements }: MaskingResult): HiddenItem[] {
  const placeholders = [...new Set(replacements.map(({ placeholder }) => placeholder))];
  return placeholders
    .filter((placeholder) => maskedText.includes(placeholder))
    .map((placeholder) => {
      const originalTexts = replacements.flatMap((replacement) =>
        replacement.placeholder === placeholder ? replacement.originalText : [],
      );
      return { placeholder, title: [...new Set(originalTexts)].join(', ') };
    });
}

/** Not a `ListRow`, whose badge and button would leave a narrow screen no room for the title. */
function HiddenItemRow({
  item: { placeholder, title },
  onUndo,
}: {
  item: HiddenItem;
  onUndo: () => void;
}): ReactNode {
  return (
    <Row style={styles.row}>
      <Row isWrapping style={styles.texts}>
        <Text style={styles.title}>{title}</Text>
        <Badge label={placeholder} tone="primary" />
      </Row>
      {placeholder !== PATIENT_PLACEHOLDER && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${placeholder}`}
          variant="plain"
          isCompact
          style={styles.undo}
          onPress={onUndo}
        />
      )}
    </Row>
  );
}

/** What could still be hidden, and what was. */
export function MaskingLists({ sheetForm: { form, updateMasking } }: { sheetForm: SheetForm }): ReactNode {
  const [maskedText, replacements, candidates] = useWatch({
    control: form.control,
    name: ['maskedText', 'replacements', 'candidates'],
  });
  const [isExpanded, setIsExpanded] = useState(false);
  const masking = { maskedText, replacements, candidates };
  const remainingCandidates = candidates.filter(({ text }) => maskedText.includes(text));
  const hiddenItems = listHiddenItems(masking);
  const visibleItems = isExpanded ? hiddenItems : hiddenItems.slice(0, INITIAL_ITEM_COUNT);
  return (
    <>
      {remainingCandidates.length > 0 && (
        <>
          <SectionTitle>Hide these too?</SectionTitle>
          <Row isWrapping>
            {remainingCandidates.map((candidate) => (
              <Chip
                key={candidate.text}
                label={candidate.text}
                accessibilityLabel={`Hide ${candidate.text}`}
                tone="warning"
                trailingIcon={EyeOff}
                onPress={() => updateMasking(maskCandidate(masking, candidate))}
              />
            ))}
          </Row>
        </>
      )}
      {hiddenItems.length > 0 && (
        <>
          <SectionTitle>Hidden for you</SectionTitle>
          <CardGroup>
            {visibleItems.map((item) => (
              <HiddenItemRow
                key={item.placeholder}
                item={item}
                onUndo={() => updateMasking(undoReplacement(masking, item.placeholder))}
              />
            ))}
          </CardGroup>
          {visibleItems.length < hiddenItems.length && (
            <Button
              label={`Show all ${hiddenItems.length}`}
              variant="plain"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1, justifyContent: 'space-between' },
  title: { maxWidth: '100%' },
  // Keeps a row with this button as tall as a row without it.
  undo: { marginVertical: -SPACING.sm },
});
