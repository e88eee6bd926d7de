import { setTimeZone } from '../../test/timeZone';
import {
  type AnalyticsData,
  buildAnalyticsReport,
  getCompletionTrend,
  getCycleTimeDays,
  getOnTimePercent,
} from './analytics';

function buildCompletion(completedAt: string, { createdAt = completedAt, dueAt = '' } = {}) {
  const format = (value: string) => new Date(value).toISOString();
  return {
    completedAt: format(completedAt),
    createdAt: format(createdAt),
    dueAt: dueAt ? format(dueAt) : null,
  };
}

describe('getCompletionTrend', () => {
  it('lists every day of the range, oldest first, and ignores days outside it', () => {
    const values = ['2026-12-30T23:59', '2026-12-31T00:00', '2027-01-02T23:59', '2027-01-03T00:00'];
    const timestamps = values.map((value) => new Date(value).toISOString());

    expect(getCompletionTrend(timestamps, 3, new Date('2027-01-02T08:00'))).toEqual([
      { date: '2026-12-31', count: 1 },
      { date: '2027-01-01', count: 0 },
      { date: '2027-01-02', count: 1 },
    ]);
  });

  it.each([
    ['America/New_York', '2026-03-08', '2026-03-08T05:00Z', '2026-03-09T04:00Z'],
    ['America/New_York', '2026-11-01', '2026-11-01T04:00Z', '2026-11-02T05:00Z'],
    ['America/Santiago', '2026-09-06', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
    ['America/Santiago', '2026-04-04', '2026-04-04T03:00Z', '2026-04-05T04:00Z'],
    ['America/Havana', '2026-11-01', '2026-11-01T04:00Z', '2026-11-02T05:00Z'],
    ['Australia/Lord_Howe', '2026-10-04', '2026-10-03T13:30Z', '2026-10-04T13:00Z'],
    ['Asia/Kathmandu', '2026-06-10', '2026-06-09T18:15Z', '2026-06-10T18:15Z'],
    ['Pacific/Kiritimati', '2026-06-10', '2026-06-09T10:00Z', '2026-06-10T10:00Z'],
    ['Pacific/Pago_Pago', '2026-06-10', '2026-06-10T11:00Z', '2026-06-11T11:00Z'],
  ])('in %s, counts %s from %s until %s', (timeZone, date, start, end) => {
    setTimeZone(timeZone);
    const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
    const timestamps = [startMs - 1, startMs, endMs - 1, endMs].map((ms) =>
      new Date(ms).toISOString(),
    );

    const trend = getCompletionTrend(timestamps, 3, new Date(endMs));

    expect(trend.map(({ count }) => count)).toEqual([1, 2, 1]);
    expect(trend[1].date).toBe(date);
  });

  it('lists 90 distinct days when today has no midnight', () => {
    setTimeZone('America/Santiago');

    const trend = getCompletionTrend([], 90, new Date('2026-09-06T04:30Z'));

    expect(new Set(trend.map(({ date }) => date)).size).toBe(90);
    expect([trend[0].date, trend[89].date]).toEqual(['2026-06-09', '2026-09-06']);
  });
});

describe('getCycleTimeDays', () => {
  it('rounds the mean to one decimal place, with a half rounding up', () => {
    const completions = [
      buildCompletion('2027-01-02T00:00Z', { createdAt: '2027-01-01T00:00Z' }),
      buildCompletion('2027-01-02T07:12Z', { createdAt: '2027-01-01T00:00Z' }),
    ];

    expect(getCycleTimeDays(completions)).toBe(1.2);
  });

  it('is never negative after the clock was set back', () => {
    const completion = buildCompletion('2027-01-01T00:00Z', { createdAt: '2027-01-05T00:00Z' });

    expect(getCycleTimeDays([completion])).toBe(0);
  });

  it('is null without completions', () => {
    expect(getCycleTimeDays([])).toBeNull();
  });
});

describe('getOnTimePercent', () => {
  it('counts completions at or before the due time, among those that have one', () => {
    const dueAt = '2027-01-05T12:00Z';
    const completions = [
      buildCompletion('2027-01-04T12:00Z', { dueAt }),
      buildCompletion(dueAt, { dueAt }),
      buildCompletion('2027-01-05T12:01Z', { dueAt }),
      buildCompletion('2027-01-05T12:01Z'),
    ];

    expect(getOnTimePercent(completions)).toBe(67);
  });

  it('is null when no completion had a due date', () => {
    expect(getOnTimePercent([buildCompletion('2027-01-05T12:00Z')])).toBeNull();
  });
});

describe('buildAnalyticsReport', () => {
  const buildReport = (data: Partial<AnalyticsData>, rangeDays: 7 | 30 | 90 = 7) =>
    buildAnalyticsReport(
      { completions: [], taskCounts: [], categories: [], countsByCategoryId: new Map(), ...data },
      rangeDays,
      new Date('2027-01-14T09:00'),
    );
  const buildCompletions = (...values: string[]) => values.map((value) => buildCompletion(value));

  it('compares with the same number of days before the range', () => {
    const completions = buildCompletions(
      '2026-12-31T23:59',
      '2027-01-01T00:00',
      '2027-01-07T23:59',
      '2027-01-08T00:00',
    );

    expect(buildReport({ completions })).toMatchObject({ completedCount: 1, completedChange: -1 });
  });

  it('takes the cycle time from completions in the range only', () => {
    const completions = [
      buildCompletion('2027-01-07T12:00', { createdAt: '2026-01-01T12:00' }),
      buildCompletion('2027-01-12T12:00', { createdAt: '2027-01-10T12:00' }),
    ];

    expect(buildReport({ completions }).cycleTimeDays).toBe(2);
  });

  it('sums completions by local weekday, Monday first', () => {
    setTimeZone('America/Los_Angeles');
    const completions = buildCompletions(
      '2027-01-04T23:00',
      '2027-01-11T08:00',
      '2027-01-10T20:00',
    );

    const { weekdayCounts } = buildReport({ completions }, 30);

    expect(weekdayCounts.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });
});
