import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { Button, type ButtonVariant } from '../Button';
import { CardGroup } from '../Card';
import { Icon, type IconGlyph } from '../Icon';
import { ListRow } from '../ListRow';
import type { Option } from '../SegmentedControl';
import { Dialog } from './Dialog';
import { useOverlay, type PresentOverlay } from './OverlayProvider';
import { Sheet } from './Sheet';
import { TypedConfirmationDialog, type TypedConfirmation } from './TypedConfirmationDialog';

interface DialogText {
  title: string;
  message?: string;
}

interface ChoiceRequest<Value> extends DialogText {
  choices: readonly (Option<Value> & { variant?: ButtonVariant })[];
  cancelLabel?: string;
}

interface OptionRequest<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string; icon?: IconGlyph; isDestructive?: boolean })[];
  /** Shows a check mark. Omit it for a menu of actions. */
  selectedValue?: Value;
}

/** Each question resolves null or false when the user cancels or the app locks. */
export interface Dialogs {
  showMessage(text: DialogText): Promise<void>;
  askChoice<const Value>(request: ChoiceRequest<Value>): Promise<Value | null>;
  askConfirmation(
    request: DialogText & { confirmLabel: string; cancelLabel?: string; isDestructive?: boolean },
  ): Promise<boolean>;
  askTypedConfirmation(request: TypedConfirmation): Promise<boolean>;
  /** A bottom sheet with a list. */
  askOption<const Value>(request: OptionRequest<Value>): Promise<Value | null>;
}

function createDialogs(presentOverlay: PresentOverlay): Dialogs {
  function askChoice<Value>({
    choices,
    cancelLabel = 'Cancel',
    ...text
  }: ChoiceRequest<Value>): Promise<Value | null> {
    return presentOverlay<Value>((close) => (
      <Dialog {...text} onDismiss={() => close(null)}>
        {choices.map(({ value, label, variant = 'secondary' }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button
          label={cancelLabel}
          variant={choices.length === 0 ? 'secondary' : 'plain'}
          onPress={() => close(null)}
        />
      </Dialog>
    ));
  }

  function askOption<Value>({ title, options, selectedValue }: OptionRequest<Value>): Promise<Value | null> {
    const isMenu = selectedValue === undefined;
    return presentOverlay<Value>((close) => (
      <Sheet title={title} onDismiss={() => close(null)}>
        <CardGroup>
          {options.map(({ value, label, description, icon, isDestructive }, index) => (
            <ListRow
              key={index}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : value === selectedValue}
              title={label}
              subtitle={description}
              titleColor={isDestructive ? 'danger' : 'text'}
              leading={icon && <Icon glyph={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
              trailing={value === selectedValue ? <Icon glyph={Check} color="primary" /> : null}
              onPress={() => close(value)}
            />
          ))}
        </CardGroup>
      </Sheet>
    ));
  }

  return {
    askChoice,
    askOption,
    async showMessage(text) {
      await askChoice({ ...text, choices: [], cancelLabel: 'OK' });
    },
    async askConfirmation({ confirmLabel, isDestructive, ...request }) {
      const variant = isDestructive ? 'danger' : 'primary';
      return (
        (await askChoice({ ...request, choices: [{ value: true, label: confirmLabel, variant }] })) === true
      );
    },
    async askTypedConfirmation(request) {
      return (
        (await presentOverlay<boolean>((close) => (
          <TypedConfirmationDialog {...request} onClose={close} />
        ))) === true
      );
    },
  };
}

export function useDialogs(): Dialogs {
  const presentOverlay = useOverlay();
  return useMemo(() => createDialogs(presentOverlay), [presentOverlay]);
}
