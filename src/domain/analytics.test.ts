import { setTimeZone } from '../../test/timeZone';
import { getCompletionTrend } from './analytics';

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
