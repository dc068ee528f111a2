import fc from 'fast-check';
import { parseLocalTime } from '../../test/builders';
import { describeInTimeZone } from '../../test/describeInTimeZone';
import { formatLocalTime } from '../../test/seriesBuilders';
import {
  findRegularOccurrence,
  isNearEnd,
  listExtensionStarts,
  listRepeatStarts,
  parseRecurrence,
  REPEAT_INTERVALS_WEEKS,
  rescheduleOccurrences,
  type IntervalWeeks,
} from './recurrence';

const DAY_MS = 86_400_000;

function listWeeklyTimes(firstTime: string, occurrenceCount: number) {
  return listRepeatStarts(parseLocalTime(firstTime), { intervalWeeks: 1, occurrenceCount }).map(
    formatLocalTime,
  );
}

function toOccurrences(times: string[]) {
  return times.map((time) => ({ startsAt: parseLocalTime(time) }));
}

function rescheduleTimes(
  times: string[],
  oldTime: string,
  newTime: string,
  intervalWeeks: IntervalWeeks = 1,
) {
  const move = { oldStartsAt: parseLocalTime(oldTime), newStartsAt: parseLocalTime(newTime) };
  return rescheduleOccurrences(toOccurrences(times), move, intervalWeeks).map(({ startsAt }) =>
    formatLocalTime(startsAt),
  );
}

describe('parseRecurrence', () => {
  function parseValues(repeatWeeks: IntervalWeeks | null, repeatCount: string, repeatUntil: string | null) {
    return parseRecurrence(parseLocalTime('2027-03-16T15:00'), { repeatWeeks, repeatCount, repeatUntil });
  }

  it('ignores the end of a session that does not repeat', () => {
    expect(parseValues(null, 'x', null)).toEqual({ recurrence: null });
  });

  it.each([
    [1, 53],
    [2, 27],
    [4, 14],
  ] as const)(
    'allows a year at an interval of %i weeks, which is %i sessions',
    (intervalWeeks, occurrenceCount) => {
      expect(parseValues(intervalWeeks, String(occurrenceCount), null)).toEqual({
        recurrence: { intervalWeeks, occurrenceCount },
      });
    },
  );

  it.each(['', '1', '15', '2.5', '-3', 'ten'])(
    'rejects the count "%s" at an interval of 4 weeks',
    (count) => {
      expect(parseValues(4, count, null)).toEqual({
        error: 'Enter 2 to 14 sessions, which is up to a year.',
      });
    },
  );

  it.each([
    ['2027-03-23', 2],
    ['2027-03-29', 2],
    ['2027-03-30', 3],
    ['2028-03-16', 53],
  ])('includes the end date %s, for %i sessions', (repeatUntil, occurrenceCount) => {
    expect(parseValues(1, '', repeatUntil)).toEqual({ recurrence: { intervalWeeks: 1, occurrenceCount } });
  });

  it.each(['2027-03-01', '2027-03-22'])(
    'rejects the end date %s, before the second session',
    (repeatUntil) => {
      expect(parseValues(1, '', repeatUntil)).toEqual({ error: expect.stringContaining('later date') });
    },
  );

  it('rejects an end date more than a year ahead', () => {
    expect(parseValues(1, '', '2028-03-17')).toEqual({ error: expect.stringContaining('up to a year') });
  });
});

describeInTimeZone('America/New_York', () => {
  it('keeps Tuesday 15:00 across 2027-03-14', () => {
    const starts = listRepeatStarts(parseLocalTime('2027-03-02T15:00'), {
      intervalWeeks: 1,
      occurrenceCount: 3,
    });

    expect(starts).toEqual([Date.parse('2027-03-09T15:00-05:00'), Date.parse('2027-03-16T15:00-04:00')]);
  });

  it('returns to 02:30 after the Sunday that skips it', () => {
    expect(listWeeklyTimes('2027-03-07T02:30', 3)).toEqual(['2027-03-14T03:30', '2027-03-21T02:30']);
  });

  it('keeps a new time across the change', () => {
    expect(rescheduleTimes(['2027-03-16T15:00'], '2027-03-09T15:00', '2027-03-09T16:30')).toEqual([
      '2027-03-16T16:30',
    ]);
  });
});

describeInTimeZone('Europe/Lisbon', () => {
  it('keeps Tuesday 15:00 across 2027-03-28', () => {
    const starts = listRepeatStarts(parseLocalTime('2027-03-16T15:00'), {
      intervalWeeks: 1,
      occurrenceCount: 3,
    });

    expect(starts).toEqual([Date.parse('2027-03-23T15:00+00:00'), Date.parse('2027-03-30T15:00+01:00')]);
  });
});

describe('rescheduleOccurrences', () => {
  it('keeps the day of an individually moved occurrence when only the time changes', () => {
    expect(rescheduleTimes(['2027-03-25T09:00'], '2027-03-16T15:00', '2027-03-16T16:00')).toEqual([
      '2027-03-25T16:00',
    ]);
  });

  it('keeps a skipped week when the day changes', () => {
    expect(
      rescheduleTimes(['2027-03-23T15:00', '2027-04-06T15:00'], '2027-03-16T15:00', '2027-03-18T10:00'),
    ).toEqual(['2027-03-25T10:00', '2027-04-08T10:00']);
  });

  it('uses the new weekday when the edited occurrence had been moved before', () => {
    expect(
      rescheduleTimes(['2027-03-23T15:00', '2027-03-30T15:00'], '2027-03-20T15:00', '2027-03-17T15:00'),
    ).toEqual(['2027-03-24T15:00', '2027-03-31T15:00']);
  });
});

describe('extension', () => {
  function listExtensionTimes(regularTime: string, lastTime: string, nowTime: string) {
    const starts = { regularStartsAt: parseLocalTime(regularTime), lastStartsAt: parseLocalTime(lastTime) };
    return listExtensionStarts({ ...starts, intervalWeeks: 4 }, parseLocalTime(nowTime)).map(formatLocalTime);
  }

  it('adds twelve weeks after a last occurrence that was moved', () => {
    expect(listExtensionTimes('2027-03-02T15:00', '2027-04-01T09:00', '2027-03-15T12:00')).toEqual([
      '2027-04-27T15:00',
      '2027-05-25T15:00',
      '2027-06-22T15:00',
    ]);
  });

  it('adds nothing in the past', () => {
    expect(listExtensionTimes('2027-02-02T15:00', '2027-02-02T15:00', '2027-03-02T16:00')[0]).toBe(
      '2027-03-30T15:00',
    );
  });

  it('takes the regular time from the occurrences that agree', () => {
    const occurrences = toOccurrences(['2027-04-01T09:00', '2027-03-23T15:00', '2027-03-16T15:00']);

    expect(findRegularOccurrence(occurrences)).toBe(occurrences[1]);
  });

  it.each([
    ['2027-04-12T15:00', true],
    ['2027-04-13T15:00', false],
    ['2027-02-15T15:00', true],
    ['2027-02-14T15:00', false],
  ])('on March 15, isNearEnd of a series that ends at %s is %s', (lastTime, expected) => {
    expect(isNearEnd(parseLocalTime(lastTime), parseLocalTime('2027-03-15T12:00'))).toBe(expected);
  });
});

// These include a half-hour shift, changes at midnight, and offsets on both sides of the date line.
for (const timeZone of [
  'America/New_York',
  'America/Santiago',
  'Europe/Lisbon',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
]) {
  describeInTimeZone(timeZone, () => {
    // A wall-clock time is modeled as a UTC instant, where every day has 24 hours. No zone skips a time after 04:00.
    const wallClockArbitrary = fc
      .record({ day: fc.nat(3_650), minute: fc.integer({ min: 4 * 60, max: 24 * 60 - 1 }) })
      .map(({ day, minute }) => Date.UTC(2026, 0, 1 + day, 0, minute));
    const intervalArbitrary = fc.constantFrom(...REPEAT_INTERVALS_WEEKS);

    function formatWallClock(wallClock: number, weekOffset = 0) {
      return new Date(wallClock + weekOffset * 7 * DAY_MS).toISOString().slice(0, 16);
    }

    function listExpectedTimes(wallClock: number, intervalWeeks: number) {
      return Array.from({ length: 52 / intervalWeeks }, (_, index) =>
        formatWallClock(wallClock, (index + 1) * intervalWeeks),
      );
    }

    it('repeats any start at its wall-clock time for a year', () => {
      const property = fc.property(wallClockArbitrary, intervalArbitrary, (wallClock, intervalWeeks) => {
        const recurrence = { intervalWeeks, occurrenceCount: 52 / intervalWeeks + 1 };
        const starts = listRepeatStarts(parseLocalTime(formatWallClock(wallClock)), recurrence);

        expect(starts.map(formatLocalTime)).toEqual(listExpectedTimes(wallClock, intervalWeeks));
      });
      fc.assert(property, { seed: 20270314 });
    });

    it('reschedules a series to the times of one that began at the new start', () => {
      const property = fc.property(
        wallClockArbitrary,
        wallClockArbitrary,
        intervalArbitrary,
        (oldWallClock, newWallClock, intervalWeeks) => {
          const times = rescheduleTimes(
            listExpectedTimes(oldWallClock, intervalWeeks),
            formatWallClock(oldWallClock),
            formatWallClock(newWallClock),
            intervalWeeks,
          );

          expect(times).toEqual(listExpectedTimes(newWallClock, intervalWeeks));
        },
      );
      fc.assert(property, { seed: 20270328 });
    });
  });
}
