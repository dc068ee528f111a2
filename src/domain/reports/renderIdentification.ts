import { markup, type Markup } from './markup';
import { formatLongDate, renderLabelledText } from './renderPageParts';
import type { Report, ReportContext } from './report';
import { formatDateRange } from './reportPeriod';

export function renderIdentification(report: Report, context: ReportContext): Markup {
  const { dateRange } = report;
  const isStatement = report.type === 'statement';
  const birthDate = isStatement ? null : report.birthDate;
  return markup`<section class="identification">${[
    renderLabelledText(isStatement ? 'Name' : 'Patient', report.patientName),
    birthDate !== null && renderLabelledText('Birth date', formatLongDate(birthDate, context)),
    renderLabelledText(
      dateRange.startDate === dateRange.endDate ? 'Date' : 'Period',
      formatDateRange(dateRange, context.formatter, 'long'),
    ),
    isStatement && renderLabelledText('Location', report.location),
    renderLabelledText('Recipient', report.recipient),
    renderLabelledText('Purpose', report.purpose),
  ]}</section>`;
}
