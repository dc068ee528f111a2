export type PanelControl = { label: string } & (
  | { kind: 'button'; onPress: () => void }
  | { kind: 'checkbox'; onChange: (isChecked: boolean) => void }
  /** The first option is the initial one. */
  | { kind: 'select'; options: readonly string[]; onChange: (option: string) => void }
);

export interface PanelSection {
  title: string;
  controls: PanelControl[];
}

/** A select whose options are the keys of `valuesByLabel`. */
export function createSelect<Value>(
  label: string,
  valuesByLabel: Record<string, Value>,
  onChange: (value: Value) => void,
): PanelControl {
  return {
    kind: 'select',
    label,
    options: Object.keys(valuesByLabel),
    onChange: (option) => onChange(valuesByLabel[option] as Value),
  };
}
