import { getRecordTitle } from '../clinicalRecord';
import type { Formatter } from '../formatter';
import { SESSION_STATUS_LABELS } from '../session';
import { markup, type Markup } from './markup';
import { renderLabelledText } from './renderPageParts';
import { isAbsence, type ReportSession } from './report';

function describeSession(
  { startsAt, durationMin, status, record }: ReportSession,
  formatter: Formatter,
): string {
  return [
    formatter.formatTime(startsAt),
    isAbsence({ status }) ? SESSION_STATUS_LABELS[status] : `${durationMin} min`,
    ...(record ? [getRecordTitle(record.template)] : []),
  ].join(' · ');
}

function renderSession(session: ReportSession, includesRecords: boolean, formatter: Formatter): Markup {
  const isRecordMissing = includesRecords && !isAbsence(session) && session.record === null;
  const sections = Object.entries(session.record?.sections ?? {});
  return markup`<section class="session">
    <h3>${formatter.formatDate(session.startsAt, 'full')} <span class="muted">${describeSession(session, formatter)}</span></h3>
    ${isRecordMissing && markup`<p class="muted">No record for this session.</p>`}
    ${sections.map(([label, text]) => renderLabelledText(label, text.trim()))}
    ${renderLabelledText('Rough notes', session.notes)}
  </section>`;
}

export function renderSessions(
  { sessions, includesRecords }: { sessions: ReportSession[]; includesRecords: boolean },
  formatter: Formatter,
): Markup {
  return markup`${sessions.map((session) => renderSession(session, includesRecords, formatter))}`;
}
