import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { MaskingPatient } from '../../src/domain/masking/maskIdentifiers';

/** A fictional note, model-written and model-labelled. */
export interface LabelledNote {
  id: string;
  language: string;
  patient: MaskingPatient;
  text: string;
  /** One entry per occurrence, in text order. */
  identifiers: { text: string; category: string }[];
  /** Clinical content that masking must keep. */
  preserved: string[];
}

export function listLabelledNotes(): LabelledNote[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.jsonl'))
    .flatMap((fileName) => readFileSync(path.join(__dirname, fileName), 'utf8').trim().split('\n'))
    .map((line) => JSON.parse(line) as LabelledNote);
}
