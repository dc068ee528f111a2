import { useEffect, useState } from 'react';
import { z } from 'zod';
import type { Database } from '../../../database/Database';
import { findDraft } from '../../../database/drafts';
import { AI_SHEET_FORM_NAME, type DraftKey } from '../../../domain/draft';
import { maskIdentifiers } from '../../../domain/masking/maskIdentifiers';
import type { MaskingResult } from '../../../domain/masking/maskingResult';
import { cleanText } from '../../../domain/structuring/outgoingText';
import { useDraftForm, type DraftForm } from '../../forms/useDraftForm';
import { loadNewRecordSource, type NewRecordSource } from '../recordSources';

export interface SheetValues extends MaskingResult {
  /** The notes that `maskedText` was made from. */
  notesText: string;
}

export interface SheetSource extends NewRecordSource {
  sheetDraftKey: DraftKey;
  sheetDraft: Partial<SheetValues> | null;
}

export interface SheetForm extends DraftForm<SheetValues, SheetValues> {
  /** True when a draft was dropped because the notes changed after it was made. */
  wasDraftStale: boolean;
  /** The state of the checkbox. Any change to the text clears it. */
  isReviewed: boolean;
  setIsReviewed(isReviewed: boolean): void;
  updateMasking(changes: Partial<MaskingResult>): void;
  /** Stores the edits as a draft again, after storing a result deleted that draft. */
  reinstateDraft(): Promise<void>;
}

export async function loadSheetSource(
  database: Database,
  ids: { patientId: string; sessionId: string },
): Promise<SheetSource> {
  const source = await loadNewRecordSource(database, ids);
  const sheetDraftKey = { ...source.draftKey, formName: AI_SHEET_FORM_NAME };
  return { ...source, sheetDraftKey, sheetDraft: await findDraft<SheetValues>(database, sheetDraftKey) };
}

export function useSheetForm({ patient, notesText, sheetDraftKey, sheetDraft }: SheetSource): SheetForm {
  const [{ baseValues, wasDraftStale }] = useState(() => ({
    baseValues: { ...maskIdentifiers(cleanText(notesText), patient), notesText },
    wasDraftStale: sheetDraft !== null && sheetDraft.notesText !== notesText,
  }));
  const draftForm = useDraftForm<SheetValues, SheetValues>({
    draftKey: sheetDraftKey,
    baseValues,
    draft: wasDraftStale ? null : sheetDraft,
    isNew: true,
    // The footer enforces the length, so that Send can be disabled with its reason.
    schema: z.custom<SheetValues>(),
  });
  const { form, writer } = draftForm;
  const [isReviewed, setIsReviewed] = useState(false);

  useEffect(() => {
    if (wasDraftStale) void writer.discardChanges();
  }, [wasDraftStale, writer]);

  useEffect(
    () =>
      form.subscribe({
        name: 'maskedText',
        formState: { values: true },
        callback: () => setIsReviewed(false),
      }),
    [form],
  );

  function updateMasking({ maskedText, replacements, candidates }: Partial<MaskingResult>): void {
    if (replacements) form.setValue('replacements', replacements);
    if (candidates) form.setValue('candidates', candidates);
    if (maskedText !== undefined) form.setValue('maskedText', maskedText);
  }

  const reinstateDraft = (): Promise<void> => writer.resetBaseValues(baseValues);
  return { ...draftForm, reinstateDraft, wasDraftStale, isReviewed, setIsReviewed, updateMasking };
}
