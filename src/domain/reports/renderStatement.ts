import type { Formatter } from '../formatter';
import { getSessionEnd } from '../session';
import { formatCount } from '../text';
import { markup, type Markup } from './markup';
import { renderSignature } from './renderPageParts';
import type { ReportContext, SessionTime, Statement } from './report';

function renderSessionRow(session: SessionTime, formatter: Formatter): Markup {
  return markup`<tr>
    <td>${formatter.formatDate(session.startsAt, 'full')}</td>
    <td>${formatter.formatTime(session.startsAt)} – ${formatter.formatTime(getSessionEnd(session))}</td>
    <td class="end">${session.durationMin} min</td>
  </tr>`;
}

export function renderStatement(statement: Statement, context: ReportContext): Markup {
  const { patientName, attendedSessions, location } = statement;
  return markup`<p class="declaration">
      I confirm that <b><bdi>${patientName}</bdi></b> attended ${formatCount(attendedSessions.length, 'session')}
      with me, as listed below.
    </p>
    <table class="listing">
      <thead><tr><th style="width: 52%">Date</th><th style="width: 32%">Time</th><th class="end">Duration</th></tr></thead>
      <tbody>${attendedSessions.map((session) => renderSessionRow(session, context.formatter))}</tbody>
    </table>
    ${renderSignature(context, location)}`;
}
