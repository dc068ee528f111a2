import { TEMPLATE_SECTIONS, type RecordTemplate } from '../../../src/domain/clinicalRecord';
import type { StructuringFailure } from '../../../src/domain/structuring/StructuringError';
import type { Fakes } from '../../createFakes';
import { createCannedReply, type CreateReply } from '../../FakeStructuringService';
import { createSelect, type PanelSection } from './PanelSection';

const INVENTED_TEXT = 'Reports 3 nightmares and takes sertraline. Denies suicidal ideation.';

/** Spreads the sentences of `text` over the sections, in order. */
function createEchoReply(template: RecordTemplate, text: string): string {
  const labels = TEMPLATE_SECTIONS[template];
  const sentences = text.split(/(?<=[.!?])\s+/);
  const getStartIndex = (labelIndex: number): number =>
    Math.ceil((labelIndex * sentences.length) / labels.length);
  const entries = labels.map((label, index) => [
    label,
    sentences.slice(getStartIndex(index), getStartIndex(index + 1)).join(' '),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

const REPLIES: Record<string, CreateReply> = {
  Canned: createCannedReply,
  'Echo of the notes': createEchoReply,
  'Invented content': (template, text) => createEchoReply(template, `${INVENTED_TEXT} ${text}`),
  'Prose, not JSON': (_template, text) => text,
};

const FAILURES: Record<string, StructuringFailure | null> = {
  None: null,
  'Key refused': 'keyInvalid',
  'Rate limit': 'rateLimited',
  'Server error or timeout': 'unavailable',
  'Blocked output': 'blocked',
  'Wrong model or address': 'misconfigured',
  'No credit': 'noCredit',
  'Truncated reply': 'truncated',
};

export function createAiSection({ structuring }: Fakes): PanelSection {
  return {
    title: 'AI',
    controls: [
      createSelect('AI reply', REPLIES, (createReply) => (structuring.createReply = createReply)),
      createSelect('AI failure', FAILURES, (failure) => (structuring.failure = failure)),
      {
        kind: 'checkbox',
        label: 'AI replies wait',
        onChange: (areHeld) => structuring.setRepliesHeld(areHeld),
      },
    ],
  };
}
