import { markup, type Markup } from './markup';
import { renderSignature, renderText } from './renderPageParts';
import { renderScores } from './renderScores';
import { renderSessions } from './renderSessions';
import type { ProgressReport, ReportContext } from './report';

function renderFigure(value: number, label: string): Markup {
  return markup`<div><p class="figure-value">${value}</p><p class="small muted">${label}</p></div>`;
}

function renderAttendance({ done, missed, cancelled }: NonNullable<ProgressReport['attendance']>): Markup {
  return markup`<section class="figures keep-together">${[
    renderFigure(done, done === 1 ? 'session held' : 'sessions held'),
    renderFigure(missed, 'missed'),
    renderFigure(cancelled, 'cancelled'),
  ]}</section>`;
}

function renderTextSection(title: string, text: string): Markup | false {
  return text !== '' && markup`<h2>${title}</h2>${renderText(text)}`;
}

export function renderProgressReport(report: ProgressReport, context: ReportContext): Markup {
  const { formatter } = context;
  const sessions = report.sessions.filter((session) => session.record !== null);
  return markup`${[
    report.attendance && renderAttendance(report.attendance),
    renderTextSection('Summary', report.summary),
    renderScores(report.scoreSeries, formatter),
    renderTextSection('Recommendations', report.recommendations),
    sessions.length > 0 &&
      markup`<h2>Session records</h2>${renderSessions({ ...report, sessions }, formatter)}`,
    renderSignature(context),
  ]}`;
}
