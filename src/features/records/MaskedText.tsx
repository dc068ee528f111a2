import type { ReactNode } from 'react';
import { findPlaceholderRanges } from '../../domain/masking/editMasking';
import { HighlightedText } from '../../ui/HighlightedText';

export function MaskedText({ text }: { text: string }): ReactNode {
  return <HighlightedText variant="notes" tone="primary" text={text} ranges={findPlaceholderRanges(text)} />;
}
