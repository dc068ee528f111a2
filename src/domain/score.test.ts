import { buildSeries } from '../../test/scoreBuilders';
import {
  createScoreSchema,
  describeScoreSeries,
  formatTotalChange,
  getScoreBand,
  groupScoresByScale,
} from './score';

describe('getScoreBand', () => {
  it.each([
    ['PHQ-9', 0, 4, 'Minimal'],
    ['PHQ-9', 5, 9, 'Mild'],
    ['PHQ-9', 10, 14, 'Moderate'],
    ['PHQ-9', 15, 19, 'Moderately severe'],
    ['PHQ-9', 20, 27, 'Severe'],
    ['GAD-7', 0, 4, 'Minimal'],
    ['GAD-7', 5, 9, 'Mild'],
    ['GAD-7', 10, 14, 'Moderate'],
    ['GAD-7', 15, 21, 'Severe'],
  ] as const)('labels %s totals from %i to %i as %s', (scale, minTotal, maxTotal, expectedLabel) => {
    expect(getScoreBand(scale, minTotal).label).toBe(expectedLabel);
    expect(getScoreBand(scale, maxTotal).label).toBe(expectedLabel);
  });
});

describe('groupScoresByScale', () => {
  it('measures the change within each scale', () => {
    const scores = [
      ...buildSeries({ '2027-01-04': 9 }, 'GAD-7').scores,
      ...buildSeries({ '2027-01-05': 18, '2027-02-02': 21, '2027-03-02': 8 }).scores,
    ];

    expect(groupScoresByScale(scores)).toMatchObject([
      { scale: 'PHQ-9', totalChange: -10 },
      { scale: 'GAD-7', totalChange: null },
    ]);
  });
});

describe('formatTotalChange', () => {
  it.each([
    [-10, '10 lower'],
    [3, '3 higher'],
    [0, 'No change'],
  ])('formats %i as %s', (totalChange, expectedText) => {
    expect(formatTotalChange(totalChange)).toBe(expectedText);
  });
});

describe('describeScoreSeries', () => {
  it('gives the range, both ends and the change', () => {
    const series = buildSeries({ '2027-01-05': 18, '2027-02-02': 21, '2027-03-02': 8 });

    expect(describeScoreSeries(series, (date) => date)).toBe(
      'PHQ-9 chart with 3 scores, ranging from 8 to 21. First: 18, moderately severe, on 2027-01-05. ' +
        'Latest: 8, mild, on 2027-03-02. 10 lower since the first.',
    );
  });

  it('gives no change for one score', () => {
    expect(describeScoreSeries(buildSeries({ '2027-01-05': 3 }), (date) => date)).toBe(
      'PHQ-9 chart with one score: 3, minimal, on 2027-01-05.',
    );
  });
});

describe('createScoreSchema', () => {
  const schema = createScoreSchema('2027-03-15');

  it.each([
    ['0', 0],
    [' 27 ', 27],
  ])('accepts the PHQ-9 total %j', (total, expectedTotal) => {
    expect(schema.parse({ scale: 'PHQ-9', total, scoreDate: '2027-03-15' }).total).toBe(expectedTotal);
  });

  it.each(['', '22', '-1', '7.5', '1e1'])('rejects the GAD-7 total %j', (total) => {
    expect(schema.safeParse({ scale: 'GAD-7', total, scoreDate: '2027-03-15' }).error?.issues).toMatchObject([
      { path: ['total'], message: 'Enter a whole number from 0 to 21.' },
    ]);
  });

  it('rejects a future scoreDate', () => {
    expect(
      schema.safeParse({ scale: 'GAD-7', total: '7', scoreDate: '2027-03-16' }).error?.issues,
    ).toMatchObject([{ path: ['scoreDate'] }]);
  });
});
