import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  getScoreBand,
  parseScoreTotal,
  SCALE_DEFINITIONS,
  SCORE_SCALES,
  type ScoreFields,
  type ScoreFormValues,
  type ScoreScale,
} from '../../domain/score';
import { DateField } from '../../ui/DateField';
import { FieldRow } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FormTextField } from '../forms/FormTextField';

const SCALE_OPTIONS = SCORE_SCALES.map((scale) => ({ value: scale, label: scale }));

interface ScoreFormFieldsProps {
  control: Control<ScoreFormValues, unknown, ScoreFields>;
  today: CalendarDate;
  isNew: boolean;
}

/** Returns the band of a valid total, and the scale's range otherwise. */
function getTotalHint(scale: ScoreScale, totalText: string): string {
  const total = parseScoreTotal(scale, totalText);
  return total === null ? `0 to ${SCALE_DEFINITIONS[scale].maxTotal}` : getScoreBand(scale, total).label;
}

export function ScoreFormFields({ control, today, isNew }: ScoreFormFieldsProps): ReactNode {
  const [scale, totalText] = useWatch({ control, name: ['scale', 'total'] });
  return (
    <>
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
          autoFocus={isNew}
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
    </>
  );
}
