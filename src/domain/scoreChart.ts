import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from './calendarDate';
import { SCALE_DEFINITIONS, type ScoreSeries } from './score';

/** The size of chart text for which the margins are laid out. */
export const CHART_FONT_SIZE = 11;

const MARGIN = { top: 6, bottom: 24, left: 24 };
const POINT_INSET = 12;
const TEXT_GAP = 6;
// SVG positions text by its baseline, which lies this far below the visual center.
const BASELINE_OFFSET = CHART_FONT_SIZE * 0.36;
const BAND_LABEL_WIDTH = 80;
const MIN_LABEL_CLEARANCE = 9;
const MIN_MIDDLE_TICK_DAY_COUNT = 6;

/** The attributes of an SVG text element. `y` is the baseline. */
export interface ChartTextPosition {
  x: number;
  y: number;
  textAnchor: 'start' | 'middle' | 'end';
}

export interface ChartRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartBand {
  label: string;
  rectangle: ChartRectangle;
  /** True for every other band, so that neighbors differ. */
  isShaded: boolean;
  labelPosition: ChartTextPosition;
}

export interface ChartPoint {
  scoreId: string;
  x: number;
  y: number;
}

export interface ScoreChart {
  bands: ChartBand[];
  /** Oldest first. */
  points: ChartPoint[];
  /** The `points` attribute of the SVG polyline through all points. */
  polylinePoints: string;
  totalTicks: { total: number; position: ChartTextPosition }[];
  dateTicks: { date: CalendarDate; position: ChartTextPosition }[];
}

/** Returns the vertical distance from `y` to the part of the line between `startX` and `endX`. */
function measureClearance(points: readonly ChartPoint[], startX: number, endX: number, y: number): number {
  const distances = points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    if (next.x < startX || point.x > endX) return [];
    const slope = next.x === point.x ? 0 : (next.y - point.y) / (next.x - point.x);
    const startY = point.y + slope * Math.max(0, startX - point.x);
    const endY = next.y - slope * Math.max(0, next.x - endX);
    return [Math.max(0, Math.min(startY, endY) - y, y - Math.max(startY, endY))];
  });
  return Math.min(...distances);
}

/** Puts the label on the side where the line is farther away, and off center when the line crosses both sides. */
function positionBandLabel(band: ChartRectangle, points: readonly ChartPoint[]): ChartTextPosition {
  const endX = band.x + band.width;

  function listCandidates(y: number): { position: ChartTextPosition; clearance: number }[] {
    return [
      {
        position: { x: endX - TEXT_GAP, y: y + BASELINE_OFFSET, textAnchor: 'end' },
        clearance: measureClearance(points, endX - BAND_LABEL_WIDTH, endX, y),
      },
      {
        position: { x: band.x + TEXT_GAP, y: y + BASELINE_OFFSET, textAnchor: 'start' },
        clearance: measureClearance(points, band.x, band.x + BAND_LABEL_WIDTH, y),
      },
    ];
  }

  const centeredCandidates = listCandidates(band.y + band.height / 2);
  const edgeYs = [band.y + CHART_FONT_SIZE / 2, band.y + band.height - CHART_FONT_SIZE / 2];
  const candidates = centeredCandidates.some(({ clearance }) => clearance >= MIN_LABEL_CLEARANCE)
    ? centeredCandidates
    : edgeYs.flatMap(listCandidates);
  return candidates.reduce((best, candidate) => (candidate.clearance > best.clearance ? candidate : best))
    .position;
}

/** Lays out `series` in an SVG of `width` by `height`. The horizontal axis is proportional to time. */
export function layOutScoreChart(series: ScoreSeries, width: number, height: number): ScoreChart {
  const { bands, maxTotal } = SCALE_DEFINITIONS[series.scale];
  const plotWidth = width - MARGIN.left;
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const firstDate = series.firstScore.scoreDate;
  const latestDate = series.latestScore.scoreDate;
  const dayCount = countDaysSinceFirst(latestDate);

  function countDaysSinceFirst(date: CalendarDate): number {
    return differenceInCalendarDays(parseCalendarDate(date), parseCalendarDate(firstDate));
  }

  function getX(date: CalendarDate): number {
    const fraction = dayCount === 0 ? 0.5 : countDaysSinceFirst(date) / dayCount;
    return MARGIN.left + POINT_INSET + fraction * (plotWidth - 2 * POINT_INSET);
  }

  function getY(total: number): number {
    return MARGIN.top + (1 - total / maxTotal) * plotHeight;
  }

  function createDateTicks(): ScoreChart['dateTicks'] {
    const y = height - TEXT_GAP;
    const middleDate = addCalendarDays(firstDate, Math.floor(dayCount / 2));
    const middleTick = {
      date: middleDate,
      position: { x: getX(middleDate), y, textAnchor: 'middle' as const },
    };
    if (dayCount === 0) return [middleTick];
    return [
      { date: firstDate, position: { x: MARGIN.left, y, textAnchor: 'start' } },
      ...(dayCount >= MIN_MIDDLE_TICK_DAY_COUNT ? [middleTick] : []),
      { date: latestDate, position: { x: width, y, textAnchor: 'end' } },
    ];
  }

  const points = series.scores.map(({ id, scoreDate, total }) => ({
    scoreId: id,
    x: getX(scoreDate),
    y: getY(total),
  }));

  return {
    bands: bands.map((band, index) => {
      const y = getY(bands[index + 1]?.minTotal ?? maxTotal);
      const rectangle = { x: MARGIN.left, y, width: plotWidth, height: getY(band.minTotal) - y };
      return {
        label: band.shortLabel,
        rectangle,
        isShaded: index % 2 === 0,
        labelPosition: positionBandLabel(rectangle, points),
      };
    }),
    points,
    polylinePoints: points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' '),
    totalTicks: [...bands.map((band) => band.minTotal), maxTotal].map((total) => ({
      total,
      position: { x: MARGIN.left - TEXT_GAP, y: getY(total) + BASELINE_OFFSET, textAnchor: 'end' },
    })),
    dateTicks: createDateTicks(),
  };
}
