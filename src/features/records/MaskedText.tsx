import { memo, type ReactNode } from 'react';
import { findPlaceholderRanges } from '../../domain/masking/editMasking';
import { HighlightedText } from '../../ui/HighlightedText';

/** Memoized, because the sheet renders again for its checkbox and its template. */
export const MaskedText = memo(function MaskedText({ text }: { text: string }): ReactNode {
  return <HighlightedText variant="notes" tone="primary" text={text} ranges={findPlaceholderRanges(text)} />;
});
