import { buildSeries } from '../../test/scoreBuilders';
import { layOutScoreChart } from './scoreChart';

// At this size the points span x from 36 to 336, and one PHQ-9 point is 10 high.
function layOutChart(totalByDate: Record<string, number>) {
  return layOutScoreChart(buildSeries(totalByDate), 348, 300);
}

describe('layOutScoreChart', () => {
  it('spaces points by time and total', () => {
    const chart = layOutChart({ '2027-01-01': 27, '2027-01-11': 10, '2027-01-31': 0 });

    expect(chart.polylinePoints).toBe('36.0,6.0 136.0,176.0 336.0,276.0');
  });

  it('centers scores that all have one date', () => {
    const chart = layOutChart({ '2027-01-01': 10 });

    expect(chart.points).toMatchObject([{ x: 186 }]);
    expect(chart.dateTicks).toMatchObject([{ date: '2027-01-01', position: { x: 186 } }]);
  });

  it('sizes each band by its range of totals', () => {
    const { bands } = layOutChart({ '2027-01-01': 10 });

    expect(bands.map(({ rectangle }) => Math.round(rectangle.height))).toEqual([50, 50, 50, 50, 70]);
  });

  it('puts each band label on the side away from the line', () => {
    const { bands } = layOutChart({ '2027-01-01': 24, '2027-03-01': 2 });

    expect(bands[0]?.labelPosition.textAnchor).toBe('start');
    expect(bands[4]?.labelPosition.textAnchor).toBe('end');
  });

  it('moves a band label off a level line through its center', () => {
    const { bands, points } = layOutChart({ '2027-01-01': 7, '2027-03-01': 7 });

    expect(bands[1].labelPosition.y).toBeLessThan(points[0].y - 10);
  });

  it.each([
    ['2027-01-03', ['2027-01-01', '2027-01-03']],
    ['2027-01-31', ['2027-01-01', '2027-01-16', '2027-01-31']],
  ])('labels the dates of a series that ends on %s', (latestDate, expectedDates) => {
    const { dateTicks } = layOutChart({ '2027-01-01': 10, [latestDate]: 8 });

    expect(dateTicks.map((tick) => tick.date)).toEqual(expectedDates);
  });
});
