import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Card, SectionTitle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { useOverlay } from '../../ui/overlay/OverlayProvider';
import { Sheet } from '../../ui/overlay/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { SPACING } from '../../ui/theme/tokens';
import { MaskedText } from './MaskedText';

interface RecordBylineProps {
  message: string;
  notesText: string;
  /** Empty for a record written by hand. */
  sourceText: string;
}

/** Says where a record came from, and opens its source notes. */
export function RecordByline({ message, notesText, sourceText }: RecordBylineProps): ReactNode {
  const presentOverlay = useOverlay();
  const { isLargeText } = useTheme();
  const hasNotes = notesText.trim() !== '';

  async function showNotes(): Promise<void> {
    await presentOverlay((close) => (
      <Sheet title="My notes" onDismiss={() => close(null)}>
        <Card>
          <Text variant="notes" color={hasNotes ? 'text' : 'textSecondary'}>
            {hasNotes ? notesText : 'This session has no notes.'}
          </Text>
        </Card>
        {sourceText !== '' && (
          <>
            <SectionTitle>What was sent</SectionTitle>
            <Card>
              <MaskedText text={sourceText} />
            </Card>
          </>
        )}
      </Sheet>
    ));
  }

  return (
    <Row isWrapping={isLargeText} style={styles.row}>
      <Icon glyph={sourceText === '' ? PenLine : Sparkles} size={16} />
      <Text
        variant="secondary"
        color="textSecondary"
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {message}
      </Text>
      <Button label="My notes" variant="plain" isCompact onPress={showNotes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.xs, marginVertical: -SPACING.xs },
  message: { flex: 1, minWidth: 0 },
  wideMessage: { minWidth: '80%' },
});
