import type { Generation } from '../../domain/recordForm';
import {
  findUnsupportedContent,
  type UnsupportedSpan,
} from '../../domain/recordReview/findUnsupportedContent';

/** A record written by hand has no flags. */
export function findFlags(sectionText: string, generation: Generation | null): UnsupportedSpan[] {
  return generation ? findUnsupportedContent(sectionText, generation.restoredSourceText) : [];
}

/** Returns one message for each distinct flagged text. */
export function describeFlags(flags: readonly UnsupportedSpan[]): string[] {
  const messages = flags.map(({ text, kind }) => {
    if (kind === 'placeholder') return `${text} matches nothing that was hidden`;
    return `“${text.replace(/^["“«‘']|["”»’']$/g, '')}” is not in your notes`;
  });
  return [...new Set(messages)];
}
