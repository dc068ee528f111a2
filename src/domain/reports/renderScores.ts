import { parseCalendarDate, type CalendarDate } from '../calendarDate';
import type { Formatter } from '../formatter';
import { formatTotalChange, getScoreBand, type ScoreSeries } from '../score';
import { CHART_FONT_SIZE, layOutScoreChart, type ChartBand, type ChartTextPosition } from '../scoreChart';
import { markup, type Markup } from './markup';

// The chart spans the 482 pt between the margins, which makes its text about 8 pt.
const CHART_WIDTH = 660;
const CHART_HEIGHT = 170;
// Unlike a phone, a page has room for the band names in a column beside the plot.
const BAND_LABEL_WIDTH = 76;
const BAND_LABEL_GAP = 8;

function formatScoreDate(date: CalendarDate, formatter: Formatter): string {
  return formatter.formatDate(parseCalendarDate(date), 'medium');
}

function renderChartText({ x, y, textAnchor }: ChartTextPosition, text: string | number): Markup {
  return markup`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`;
}

function renderBandLabel({ label, rectangle: { x, y, width, height } }: ChartBand): Markup {
  return markup`<text x="${x + width + BAND_LABEL_GAP}" y="${y + height / 2}" dominant-baseline="central">${label}</text>`;
}

function renderChart(series: ScoreSeries, formatter: Formatter): Markup {
  const chart = layOutScoreChart(series, CHART_WIDTH - BAND_LABEL_WIDTH, CHART_HEIGHT);
  const shadedAreas = chart.bands.filter((band) => band.isShaded).map((band) => band.rectangle);
  return markup`<svg class="chart" width="100%" viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}" font-size="${CHART_FONT_SIZE}">
    <g class="chart-bands">
      ${shadedAreas.map(({ x, y, width, height }) => markup`<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`)}
    </g>
    <g class="chart-labels">
      ${chart.bands.map(renderBandLabel)}
      ${chart.totalTicks.map((tick) => renderChartText(tick.position, tick.total))}
      ${chart.dateTicks.map((tick) => renderChartText(tick.position, formatScoreDate(tick.date, formatter)))}
    </g>
    <g class="chart-series">
      <polyline points="${chart.polylinePoints}" fill="none"/>
      ${chart.points.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="3"/>`)}
    </g>
  </svg>`;
}

function describeSeries({ firstScore, latestScore, totalChange }: ScoreSeries): string {
  if (totalChange === null) return 'One score';
  return `${firstScore.total} to ${latestScore.total} · ${formatTotalChange(totalChange)}`;
}

function renderScoreList({ scale, scores }: ScoreSeries, formatter: Formatter): Markup {
  const items = scores.map(
    ({ scoreDate, total }) => markup`<div class="score small">
      <p class="muted">${formatScoreDate(scoreDate, formatter)}</p>
      <p><b>${total}</b> ${getScoreBand(scale, total).label}</p>
    </div>`,
  );
  return markup`<div class="scores">${items}</div>`;
}

/** The heading shares a block with the first chart, which is taller than the room that a heading reserves. */
export function renderScores(scoreSeries: ScoreSeries[], formatter: Formatter): Markup[] {
  return scoreSeries.map(
    (series, index) => markup`<section class="scale">
      <div class="keep-together">
        ${index === 0 && markup`<h2>Scores</h2>`}
        <h3>${series.scale} <span class="muted">${describeSeries(series)}</span></h3>
        ${series.totalChange !== null && renderChart(series, formatter)}
      </div>
      ${renderScoreList(series, formatter)}
    </section>`,
  );
}
