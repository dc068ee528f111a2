import { TEMPLATE_SECTIONS, type RecordSections, type RecordTemplate } from '../src/domain/clinicalRecord';
import { parseReply } from '../src/domain/structuring/parseReply';
import { StructuringError, type StructuringFailure } from '../src/domain/structuring/StructuringError';
import type { StructuringResult, StructuringService } from '../src/services/StructuringService';

const CANNED_SECTIONS: RecordSections = {
  Subjective: 'Reports poor sleep this week',
  Objective: 'Calm, organized speech',
  Data: 'Reports poor sleep this week; calm, organized speech',
  Assessment: 'Mild improvement in mood',
  Behavior: 'Arrived tired and spoke calmly',
  Intervention: 'Reviewed the sleep routine',
  Response: 'Engaged and agreed to keep a diary',
  Plan: 'Continue weekly; sleep diary',
  Summary: 'Reports poor sleep this week, with a mild improvement in mood. Continues weekly.',
};

export type CreateReply = (template: RecordTemplate, maskedText: string) => string;

export function createCannedReply(template: RecordTemplate): string {
  return JSON.stringify(
    Object.fromEntries(TEMPLATE_SECTIONS[template].map((label) => [label, CANNED_SECTIONS[label]])),
  );
}

export class FakeStructuringService implements StructuringService {
  readonly requests: { template: RecordTemplate; maskedText: string; signal: AbortSignal }[] = [];
  failure: StructuringFailure | null = null;
  /** Returns the model's raw text, which is parsed like a real reply. */
  createReply: CreateReply = createCannedReply;
  private heldReplies: (() => void)[] | null = null;

  /** Keeps every reply pending until it is called with false. A held reply arrives even after an abort. */
  setRepliesHeld(areHeld: boolean): void {
    this.heldReplies?.forEach((releaseReply) => releaseReply());
    this.heldReplies = areHeld ? [] : null;
  }

  async structure(
    template: RecordTemplate,
    maskedText: string,
    signal: AbortSignal,
  ): Promise<StructuringResult> {
    this.requests.push({ template, maskedText, signal });
    const { heldReplies } = this;
    if (heldReplies) await new Promise<void>((resolve) => heldReplies.push(resolve));
    if (this.failure) throw new StructuringError(this.failure);
    return {
      sections: parseReply(template, this.createReply(template, maskedText)),
      model: 'FakeStructuringService',
    };
  }
}
