import { markup, type Markup } from './markup';
import { renderIdentification } from './renderIdentification';
import { renderLetterhead, renderSignature } from './renderPageParts';
import { renderProgressReport } from './renderProgressReport';
import { renderSessions } from './renderSessions';
import { renderStatement } from './renderStatement';
import type { Report, ReportContext } from './report';
import { REPORT_TYPE_LABELS } from './reportOptions';
import { REPORT_STYLE } from './reportStyles';

const TITLES = { ...REPORT_TYPE_LABELS, statement: 'Statement of attendance' };

function renderContent(report: Report, context: ReportContext): Markup {
  switch (report.type) {
    case 'record':
      return markup`${renderSessions(report, context.formatter)}${renderSignature(context)}`;
    case 'progress':
      return renderProgressReport(report, context);
    case 'statement':
      return renderStatement(report, context);
  }
}

/** The content security policy backs up the escaping: iOS runs scripts while printing, and both platforms load images. */
export function renderReportHtml(report: Report, context: ReportContext): string {
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${TITLES[report.type]}</title>
${REPORT_STYLE}
</head>
<body>
${renderLetterhead(context.profile)}
<h1>${TITLES[report.type]}</h1>
${renderIdentification(report, context)}
${renderContent(report, context)}
</body>
</html>`.html;
}
