import type { ReactNode } from 'react';
import type { PanelControl, PanelSection } from './PanelSection';

function Control({ control }: { control: PanelControl }): ReactNode {
  if (control.kind === 'button') return <button onClick={control.onPress}>{control.label}</button>;
  return (
    <label>
      {control.label}
      {control.kind === 'checkbox' ? (
        <input type="checkbox" onChange={(event) => control.onChange(event.target.checked)} />
      ) : (
        <select aria-label={control.label} onChange={(event) => control.onChange(event.target.value)}>
          {control.options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      )}
    </label>
  );
}

export function DevPanel({ sections }: { sections: PanelSection[] }): ReactNode {
  return (
    <aside className="panel" data-testid="panel">
      <p>
        <strong>Preview data and backups are not encrypted.</strong> Enter no real patient here.
      </p>
      {sections.map(({ title, controls }) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map((control) => (
            <Control key={control.label} control={control} />
          ))}
        </section>
      ))}
    </aside>
  );
}
