import {
  useEffectEvent,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { clipRanges, splitIntoPassages, type Passage } from '../../domain/passages';
import { hasText } from '../../domain/pdfFile';
import { findMatchRanges } from '../../domain/searchText';
import type { TextRange } from '../../domain/text';
import { HighlightedText } from '../../ui/HighlightedText';
import { Column, Row } from '../../ui/Layout';
import { List, type ListHandle } from '../../ui/List';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/tokens';

interface PageTextListProps {
  pageTexts: readonly string[];
  header?: ReactElement;
  highlightQuery?: string;
  /** The list scrolls to this page's first match, or else to its start, whenever the page or the query changes. */
  targetPageIndex?: number;
  /** Sits at the end of a page's heading. */
  renderPageAction?: (pageIndex: number) => ReactNode;
}

interface PassageRowProps extends Pick<PageTextListProps, 'renderPageAction'> {
  passage: Passage;
  pageText: string;
  pageRanges: readonly TextRange[];
}

/** Finds a page's matches when its first row is shown, so that a long document opens as fast as a short one. */
function createRangeCache(pageTexts: readonly string[], query: string): (pageIndex: number) => TextRange[] {
  const rangesByPage: TextRange[][] = [];
  return (pageIndex) => (rangesByPage[pageIndex] ??= findMatchRanges(pageTexts[pageIndex] ?? '', query));
}

function PassageRow({ passage, pageText, pageRanges, renderPageAction }: PassageRowProps): ReactNode {
  const styles = useStyles();
  const { pageIndex, start, end } = passage;
  const isLast = end === pageText.length;
  // The next row starts a new line by itself. A text view drops a trailing empty line on some platforms.
  const text = pageText.slice(start, end).replace(/\n$/, '').replace(/\n$/, '\n\u00A0');
  return (
    <Column style={isLast && styles.pageEnd}>
      <Column style={[styles.passage, start === 0 && styles.firstPassage, isLast && styles.lastPassage]}>
        {start === 0 && (
          <Row isSpread isWrapping style={styles.heading}>
            <Text role="heading" variant="secondary" weight="semibold" color="textSecondary">
              {`Page ${pageIndex + 1}`}
            </Text>
            {renderPageAction?.(pageIndex)}
          </Row>
        )}
        {hasText(pageText) ? (
          <HighlightedText selectable variant="notes" text={text} ranges={clipRanges(pageRanges, passage)} />
        ) : (
          <Text color="textSecondary">No text on this page.</Text>
        )}
      </Column>
    </Column>
  );
}

/** A card per page. Only the passages near the viewport are mounted. */
export function PageTextList(props: PageTextListProps): ReactNode {
  const { pageTexts, header, highlightQuery = '', targetPageIndex, renderPageAction } = props;
  const listRef = useRef<ListHandle<Passage>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const passages = useMemo(() => splitIntoPassages(pageTexts), [pageTexts]);
  const getPageRanges = useMemo(
    () => createRangeCache(pageTexts, highlightQuery),
    [pageTexts, highlightQuery],
  );

  const scrollToPage = useEffectEvent((pageIndex: number) => {
    const matchOffset = getPageRanges(pageIndex)[0]?.start ?? -1;
    const index = passages.findIndex(
      (passage) => passage.pageIndex === pageIndex && passage.end > matchOffset,
    );
    if (index !== -1) void listRef.current?.scrollToIndex({ index, animated: false });
  });
  useEffect(() => {
    if (isLoaded && targetPageIndex !== undefined) scrollToPage(targetPageIndex);
  }, [isLoaded, targetPageIndex, highlightQuery]);

  return (
    <List
      ref={listRef}
      data={passages}
      keyExtractor={({ pageIndex, start }) => `${pageIndex}:${start}`}
      ListHeaderComponent={header}
      onLoad={() => setIsLoaded(true)}
      renderItem={({ item }) => (
        <PassageRow
          passage={item}
          pageText={pageTexts[item.pageIndex] ?? ''}
          pageRanges={getPageRanges(item.pageIndex)}
          renderPageAction={renderPageAction}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pageEnd: { paddingBottom: SPACING.md },
  passage: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstPassage: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastPassage: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  heading: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
}));
