import { parseCalendarDate, type CalendarDate } from '../calendarDate';
import { markup, type Markup } from './markup';
import type { Profile } from './profile';
import type { ReportContext } from './report';

export function formatLongDate(date: CalendarDate, { formatter }: ReportContext): string {
  return formatter.formatDate(parseCalendarDate(date), 'long');
}

/** Keeps the line breaks and the writing direction of `text`. Renders nothing for empty text. */
export function renderText(text: string): Markup | null {
  return text === '' ? null : markup`<p class="text" dir="auto">${text}</p>`;
}

/** `renderText` with a label in the margin. `bdi` excludes the label from the detection of direction. */
export function renderLabelledText(label: string, text: string): Markup | null {
  if (text === '') return null;
  return markup`<p class="text labelled" dir="auto"><span class="label"><bdi>${label}</bdi></span>${text}</p>`;
}

function renderLines(lines: string[]): Markup[] {
  return lines
    .filter((line) => line !== '')
    .map((line) => markup`<p class="text small muted"><bdi>${line}</bdi></p>`);
}

function renderPractitioner(profile: Profile): Markup {
  return markup`<p><b><bdi>${profile.practitionerName}</bdi></b></p>
    ${renderLines([profile.practitionerTitle, profile.practitionerRegistration])}`;
}

export function renderLetterhead(profile: Profile): Markup | null {
  if (Object.values(profile).every((text) => text === '')) return null;
  return markup`<header class="letterhead">
    <div>${renderPractitioner(profile)}</div>
    <div class="end">${renderLines([profile.practitionerAddress, profile.practitionerContact])}</div>
  </header>`;
}

export function renderSignature(context: ReportContext, location = ''): Markup {
  const { profile, issueDate } = context;
  const signatory =
    profile.practitionerName === ''
      ? renderLines(['Signature, name and registration number'])
      : renderPractitioner(profile);
  return markup`<div class="signature keep-together">
    <p>${location !== '' && markup`<bdi>${location}</bdi>, `}${formatLongDate(issueDate, context)}</p>
    <div class="signatory">${signatory}</div>
  </div>`;
}
