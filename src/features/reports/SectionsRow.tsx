import { useState, type ReactNode } from 'react';
import { AVAILABLE_SECTIONS, type ReportSection, type ReportType } from '../../domain/reports/reportOptions';
import { Button } from '../../ui/Button';
import { CardGroup } from '../../ui/Card';
import { useOverlay } from '../../ui/overlay/OverlayProvider';
import { Sheet } from '../../ui/overlay/Sheet';
import { SwitchRow } from '../../ui/Switch';
import { OptionRow } from './OptionRow';

const SECTION_TEXTS: Record<ReportSection, { label: string; description: string }> = {
  attendance: { label: 'Attendance', description: 'Sessions held, missed and cancelled' },
  summary: { label: 'Summary', description: 'Your summary and recommendations' },
  scores: { label: 'Scores', description: 'PHQ-9 and GAD-7 totals with their charts' },
  records: { label: 'Records', description: 'The newest record of each session' },
  absences: { label: 'Absences', description: 'Missed and cancelled sessions' },
  notes: { label: 'Rough notes', description: 'Your private notes, word for word' },
};

interface SectionsProps {
  type: ReportType;
  sections: readonly ReportSection[];
  onChange: (sections: readonly ReportSection[]) => void;
}

/** Overlay content is created once, so the sheet keeps its own copy of `sections`. */
function SectionsSheet({
  type,
  sections: initialSections,
  onChange,
  onClose,
}: SectionsProps & { onClose: () => void }): ReactNode {
  const [sections, setSections] = useState(initialSections);

  function setSectionIncluded(changedSection: ReportSection, isIncluded: boolean): void {
    const newSections = AVAILABLE_SECTIONS[type].filter((section) =>
      section === changedSection ? isIncluded : sections.includes(section),
    );
    setSections(newSections);
    onChange(newSections);
  }

  return (
    <Sheet title="Sections" onDismiss={onClose}>
      <CardGroup>
        {AVAILABLE_SECTIONS[type].map((section) => (
          <SwitchRow
            key={section}
            label={SECTION_TEXTS[section].label}
            subtitle={SECTION_TEXTS[section].description}
            isOn={sections.includes(section)}
            onChange={(isOn) => setSectionIncluded(section, isOn)}
          />
        ))}
      </CardGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function describeSections(sections: readonly ReportSection[]): string {
  const labels = sections.map((section) => SECTION_TEXTS[section].label);
  return labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', ') || 'None';
}

export function SectionsRow(props: SectionsProps): ReactNode {
  const presentOverlay = useOverlay();
  return (
    <OptionRow
      title="Sections"
      value={describeSections(props.sections)}
      onPress={() => presentOverlay((close) => <SectionsSheet {...props} onClose={() => close(null)} />)}
    />
  );
}
