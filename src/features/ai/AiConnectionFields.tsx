import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { AiProvider } from '../../domain/settings';
import {
  AI_PROVIDER_LABELS,
  AI_PROVIDERS,
  findHost,
  type AiConnection,
  type AiConnectionFormValues,
} from '../../domain/structuring/aiConnection';
import { CardGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { FormTextField } from '../forms/FormTextField';
import type { AiSetup } from './useAiSetup';

type ConnectionForm = UseFormReturn<AiConnectionFormValues, unknown, AiConnection>;

const PROVIDER_DEFAULTS: Record<AiProvider, { baseUrl: string; model: string }> = {
  gemini: { baseUrl: 'https://generativelanguage.googleapis.com/v1beta', model: 'gemini-3.5-flash-lite' },
  openaiCompatible: { baseUrl: '', model: '' },
};

const LITERAL_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

function ProviderField({ form }: { form: ConnectionForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'provider' });

  function selectProvider(provider: AiProvider): void {
    if (provider === field.value) return;
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    // A key that was typed for one provider must not follow the form to another.
    if (field.value !== null) form.setValue('apiKey', '', options);
    field.onChange(provider);
    form.setValue('baseUrl', PROVIDER_DEFAULTS[provider].baseUrl, options);
    form.setValue('model', PROVIDER_DEFAULTS[provider].model, options);
  }

  return (
    <Field label="Provider" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Provider">
        <CardGroup>
          {AI_PROVIDERS.map((provider) => {
            const isSelected = provider === field.value;
            return (
              <ListRow
                key={provider}
                role="radio"
                aria-checked={isSelected}
                title={AI_PROVIDER_LABELS[provider]}
                trailing={
                  <Icon
                    glyph={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                }
                onPress={() => selectProvider(provider)}
              />
            );
          })}
        </CardGroup>
      </View>
    </Field>
  );
}

function describeKey(
  { keyStatus, host }: AiSetup,
  typedHost: string | null,
): { placeholder?: string; hint: string } {
  if (keyStatus === 'unreadable') return { hint: 'The phone’s secure storage is unavailable right now.' };
  if (keyStatus !== 'saved') return { hint: 'Kept only in this phone’s secure storage, never in a backup.' };
  if (typedHost !== host) return { hint: `Saving another address removes the key for ${host}.` };
  return { placeholder: '••••••••••••', hint: 'A key is saved. Enter a new one to replace it.' };
}

export function AiConnectionFields({ form, setup }: { form: ConnectionForm; setup: AiSetup }): ReactNode {
  const { control, setFocus } = form;
  const typedHost = findHost(useWatch({ control, name: 'baseUrl' }));
  return (
    <>
      <ProviderField form={form} />
      <FormTextField
        control={control}
        name="baseUrl"
        label="Base URL"
        placeholder="https://example.com/v1"
        inputMode="url"
        onNext={() => setFocus('model')}
        {...LITERAL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="model"
        label="Model"
        placeholder="As your provider lists it"
        onNext={() => setFocus('apiKey')}
        {...LITERAL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="apiKey"
        label="AI key"
        secureTextEntry
        returnKeyType="done"
        {...describeKey(setup, typedHost)}
        {...LITERAL_INPUT_PROPS}
      />
    </>
  );
}
