import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { CardGroup } from '../../../ui/Card';
import { IconTile, type IconGlyph } from '../../../ui/Icon';
import { ICON_ROW_INSET, ListRow } from '../../../ui/ListRow';
import type { Tone } from '../../../ui/theme/colors';
import { REFUSAL_TEXTS, type ImportOutcome } from './importOutcome';
import type { ImportQueue } from './useImportQueue';

function describeOutcome(
  outcome: ImportOutcome | undefined,
  isCurrent: boolean,
): { glyph: IconGlyph; tone: Tone; text: string } {
  if (outcome === undefined)
    return { glyph: FileText, tone: 'info', text: isCurrent ? 'In progress' : 'Waiting' };
  if (outcome === 'saved') return { glyph: Check, tone: 'primary', text: 'Saved' };
  if (outcome === 'skipped') return { glyph: Minus, tone: 'neutral', text: 'Skipped' };
  const { title, advice } = REFUSAL_TEXTS[outcome];
  return { glyph: CircleAlert, tone: 'danger', text: `${title}. ${advice}` };
}

/** Shows what happened to each of several picked files. */
export function ImportFileList({ queue: { files, outcomes } }: { queue: ImportQueue }): ReactNode {
  return (
    <CardGroup dividerInset={ICON_ROW_INSET}>
      {files.map(({ name }, index) => {
        const { glyph, tone, text } = describeOutcome(outcomes[index], index === outcomes.length);
        return (
          <ListRow
            key={index}
            leading={<IconTile glyph={glyph} tone={tone} />}
            title={name}
            subtitle={text}
          />
        );
      })}
    </CardGroup>
  );
}
