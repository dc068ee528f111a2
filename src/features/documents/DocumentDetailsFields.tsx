import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { toCalendarDate } from '../../domain/calendarDate';
import type { DocumentDetails } from '../../domain/document';
import { useServices } from '../../services/ServicesContext';
import { DateField } from '../../ui/DateField';
import { FormTextField } from '../forms/FormTextField';

export function DocumentDetailsFields({
  control,
}: {
  control: Control<DocumentDetails, unknown, DocumentDetails>;
}): ReactNode {
  const { clock } = useServices();
  const { field } = useController({ control, name: 'documentDate' });
  return (
    <>
      <FormTextField
        control={control}
        name="fileName"
        label="Name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        label="Document date"
        hint="Sets its place on the patient’s timeline."
        value={field.value}
        onChange={field.onChange}
        maximumDate={toCalendarDate(clock.getTime())}
      />
    </>
  );
}
