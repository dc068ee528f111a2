import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import type { CalendarDate } from '../../domain/calendarDate';
import type { PatientFields, PatientFormValues, PatientStatus } from '../../domain/patient';
import { SectionTitle } from '../../ui/Card';
import { DateField } from '../../ui/DateField';
import { FieldRow } from '../../ui/Field';
import { SegmentedControl, type Option } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { DraftStatusLabel } from '../forms/DraftIndicators';
import type { DraftWriter } from '../forms/DraftWriter';
import { FormTextField } from '../forms/FormTextField';
import { useSettings } from '../storage/StorageContext';

const STATUS_OPTIONS: Option<PatientStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

interface PatientFormFieldsProps {
  form: UseFormReturn<PatientFormValues, unknown, PatientFields>;
  writer: DraftWriter<PatientFormValues>;
  today: CalendarDate;
}

export function PatientFormFields({
  form: { control, setFocus },
  writer,
  today,
}: PatientFormFieldsProps): ReactNode {
  const { currencyCode } = useSettings();
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <FormTextField
        {...nameProps}
        name="fullName"
        label="Full name"
        onNext={() => setFocus('preferredName')}
      />
      <FieldRow>
        <FormTextField
          {...nameProps}
          name="preferredName"
          label="Preferred name"
          placeholder="Optional"
          onNext={() => setFocus('phone')}
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label="Birth date"
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </FieldRow>

      <SectionTitle>Contact</SectionTitle>
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        onNext={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('emergencyContact')}
      />
      <FormTextField
        {...nameProps}
        name="emergencyContact"
        label="Emergency contact"
        placeholder="Name and phone"
        onNext={() => setFocus('fee')}
      />

      <SectionTitle>Care</SectionTitle>
      <FieldRow>
        <FormTextField
          control={control}
          name="fee"
          label="Session fee"
          placeholder="Optional"
          inputMode="decimal"
          trailing={
            <Text variant="secondary" color="textSecondary">
              {currencyCode}
            </Text>
          }
          onNext={() => setFocus('notes')}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateField label="Start date" value={field.value} onChange={field.onChange} />
          )}
        />
      </FieldRow>
      <Controller
        control={control}
        name="status"
        render={({ field }) => (
          <SegmentedControl
            label="Status"
            options={STATUS_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="notes" label="General notes" multiline />
      <DraftStatusLabel writer={writer} />
    </>
  );
}
