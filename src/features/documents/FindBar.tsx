import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import type { DocumentFinder } from './useDocumentFinder';

function describeResult({ status, matchingPageIndexes, currentPageIndex }: DocumentFinder): string {
  if (status === 'searching') return 'Searching…';
  if (status === 'failed') return 'Couldn’t search. Change the words to try again.';
  if (currentPageIndex === undefined) return 'Not found in the text';
  if (matchingPageIndexes.length === 1) return `Found on page ${currentPageIndex + 1}`;
  const position = matchingPageIndexes.indexOf(currentPageIndex) + 1;
  return `Page ${currentPageIndex + 1} · result ${position} of ${matchingPageIndexes.length}`;
}

export function FindBar({ finder }: { finder: DocumentFinder }): ReactNode {
  return (
    <Column style={[styles.bar, finder.status === 'idle' && styles.idleBar]}>
      <SearchField label="Find in this document" value={finder.query} onChangeText={finder.setQuery} />
      {finder.status !== 'idle' && (
        <Row gap="xs" style={styles.result}>
          <Text
            aria-live="polite"
            variant="secondary"
            weight="medium"
            color="textSecondary"
            maxScale={1.3}
            style={styles.label}
          >
            {describeResult(finder)}
          </Text>
          {finder.matchingPageIndexes.length > 1 && (
            <>
              <IconButton
                label="Previous matching page"
                icon={ChevronUp}
                onPress={() => finder.stepPage(-1)}
              />
              <IconButton label="Next matching page" icon={ChevronDown} onPress={() => finder.stepPage(1)} />
            </>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg },
  idleBar: { paddingBottom: SPACING.md },
  result: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1, marginLeft: SPACING.xs },
});
