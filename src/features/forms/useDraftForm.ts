import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { runInTransaction } from '../../database/Database';
import { deleteDraft, saveDraft } from '../../database/drafts';
import type { DraftKey } from '../../domain/draft';
import { useServices } from '../../services/ServicesContext';
import { useAppStatusChange } from '../../services/useAppStatusChange';
import { useDatabase } from '../storage/StorageContext';
import { useWrite, type WriteOperation } from '../storage/useWrite';
import { DraftWriter } from './DraftWriter';

/** Read once, when the form mounts. Give the form a `key` to start it again. */
interface DraftFormOptions<Values, Fields> {
  draftKey: DraftKey;
  /** The saved values, or the defaults of a new subject. */
  baseValues: Values;
  /** The result of `findDraft`. */
  draft: Partial<Values> | null;
  isNew: boolean;
  schema: z.ZodType<Fields, Values>;
}

export interface Submission<Fields> {
  fields: Fields;
  /** Runs `operation` and deletes the draft in one transaction. On failure it tells the user and keeps the draft. */
  commit(operation: WriteOperation): Promise<boolean>;
}

export interface DraftForm<Values extends FieldValues, Fields> {
  form: UseFormReturn<Values, unknown, Fields>;
  writer: DraftWriter<Values>;
  /** True when the form opened with the changes of an earlier visit. */
  isRestored: boolean;
  /** Resolves null after showing the errors beside their fields. */
  validateForm(): Promise<Submission<Fields> | null>;
}

/** A form whose unsaved values survive a lock or a killed process. Typing does not re-render its caller. */
export function useDraftForm<Values extends FieldValues, Fields>(
  options: DraftFormOptions<Values, Fields>,
): DraftForm<Values, Fields> {
  const database = useDatabase();
  const { clock, display } = useServices();
  const executeWrite = useWrite();

  const [{ draftKey, initialValues, writer, isRestored }] = useState(() => {
    const values = { ...options.baseValues, ...options.draft };
    const newWriter = new DraftWriter<Values>({
      baseValues: options.baseValues,
      values,
      storesAllFields: options.isNew,
      storeDraft: (draft) =>
        draft
          ? saveDraft(database, options.draftKey, draft, clock.getTime())
          : deleteDraft(database, options.draftKey),
    });
    return {
      draftKey: options.draftKey,
      initialValues: values,
      writer: newWriter,
      isRestored: newWriter.getStatus() !== 'unchanged',
    };
  });

  const form = useForm<Values, unknown, Fields>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: zodResolver(options.schema) as Resolver<Values, unknown, Fields>,
  });

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => writer.updateValues(copyValues(values)),
    });
    return () => {
      unsubscribe();
      void writer.closeDraft();
    };
  }, [form, writer]);

  // The app locks only after leaving the foreground, so this also covers the lock.
  useAppStatusChange((status) => {
    if (status !== 'active') void writer.flushDraft();
  });

  async function commitValues(values: Values, operation: WriteOperation): Promise<boolean> {
    // A draft write that came due during the transaction would restore the draft that it deletes.
    await writer.flushDraft();
    const isSaved = await executeWrite((_database, now) =>
      runInTransaction(database, async (transaction) => {
        await operation(transaction, now);
        await deleteDraft(transaction, draftKey);
      }),
    );
    if (isSaved) display.playSuccessHaptic();
    await (isSaved ? writer.resetBaseValues(values) : writer.flushDraft());
    return isSaved;
  }

  async function validateForm(): Promise<Submission<Fields> | null> {
    const values = copyValues(form.getValues());
    let submission: Submission<Fields> | null = null;
    await form.handleSubmit((fields) => {
      submission = { fields, commit: (operation) => commitValues(values, operation) };
    })();
    return submission;
  }

  return { form, writer, isRestored, validateForm };
}

/** react-hook-form mutates nested values in place, which would also change the writer's base values. */
function copyValues<Values>(values: Values): Values {
  return JSON.parse(JSON.stringify(values)) as Values;
}
