import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { deleteScore, saveScore } from '../../database/scores';
import { parseCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import {
  createScoreSchema,
  getScoreBand,
  parseScoreTotal,
  SCALE_DEFINITIONS,
  SCORE_SCALES,
  type Score,
  type ScoreFields,
  type ScoreFormValues,
  type ScoreScale,
} from '../../domain/score';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { FieldRow } from '../../ui/Field';
import { useFormatter } from '../../ui/FormatterProvider';
import { Sheet } from '../../ui/overlay/Sheet';
import { useToast } from '../../ui/overlay/ToastProvider';
import { useDialogs } from '../../ui/overlay/useDialogs';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { FormTextField } from '../forms/FormTextField';
import { useWrite } from '../storage/useWrite';

const SCALE_OPTIONS = SCORE_SCALES.map((scale) => ({ value: scale, label: scale }));

interface ScoreSheetProps {
  patientId: string;
  /** Null adds a score. */
  score: Score | null;
  defaultScale: ScoreScale;
  onClose: () => void;
}

/** Returns the band of a valid total, and the scale's range otherwise. */
function getTotalHint(scale: ScoreScale, totalText: string): string {
  const total = parseScoreTotal(scale, totalText);
  return total === null ? `0 to ${SCALE_DEFINITIONS[scale].maxTotal}` : getScoreBand(scale, total).label;
}

export function ScoreSheet({ patientId, score, defaultScale, onClose }: ScoreSheetProps): ReactNode {
  const { clock, display, random } = useServices();
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const executeWrite = useWrite();
  const showToast = useToast();
  const [id] = useState(() => score?.id ?? random.createId());
  const today = toCalendarDate(clock.getTime());

  const { control, handleSubmit } = useForm<ScoreFormValues, unknown, ScoreFields>({
    defaultValues: {
      scale: score?.scale ?? defaultScale,
      total: score ? String(score.total) : '',
      scoreDate: score?.scoreDate ?? today,
    },
    resolver: zodResolver(createScoreSchema(today)),
  });
  const [scale, totalText] = useWatch({ control, name: ['scale', 'total'] });

  async function saveAndClose(fields: ScoreFields): Promise<void> {
    if (!(await executeWrite((database, now) => saveScore(database, { id, patientId }, fields, now)))) return;
    display.playSuccessHaptic();
    showToast({ message: 'Score saved' });
    onClose();
  }
  const [submitForm, isSaving] = useSingleFlight(() => handleSubmit(saveAndClose)());

  async function deleteAndClose(savedScore: Score): Promise<void> {
    const dateText = formatter.formatDate(parseCalendarDate(savedScore.scoreDate), 'medium');
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Delete this score?',
      message: `The ${savedScore.scale} total of ${savedScore.total} on ${dateText} will be removed. This can’t be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (!(await executeWrite((database) => deleteScore(database, id), { failureTitle: 'Couldn’t delete' })))
      return;
    showToast({ message: 'Score deleted' });
    onClose();
  }

  return (
    <Sheet title={score ? 'Edit score' : 'Add a score'} onDismiss={onClose}>
      <Controller
        control={control}
        name="scale"
        rules={{ deps: 'total' }}
        render={({ field }) => (
          <SegmentedControl
            label="Scale"
            options={SCALE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="total"
          label="Total"
          hint={getTotalHint(scale, totalText)}
          keyboardType="number-pad"
          autoFocus={score === null}
          selectTextOnFocus
        />
        <Controller
          control={control}
          name="scoreDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Date"
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
      <Button label="Save score" isBusy={isSaving} onPress={submitForm} />
      {score && <Button label="Delete score" variant="plainDanger" onPress={() => deleteAndClose(score)} />}
    </Sheet>
  );
}
