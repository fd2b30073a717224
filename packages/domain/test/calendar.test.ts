import {
  dateOf,
  datesBetween,
  daysBetween,
  instantOf,
  shiftDate,
  timeOf,
  weekdayOf,
} from './support/domain';
import { inEveryZone } from './support/zones';

const utcDate = (dayOfYear: number) => new Date(Date.UTC(2027, 0, 1 + dayOfYear));
const YEAR = Array.from({ length: 365 }, (_, n) => utcDate(n).toISOString().slice(0, 10));

inEveryZone(() => {
  test('every date of the year follows the last, whatever the clocks do', () => {
    expect(datesBetween('2027-01-01', '2027-12-31')).toEqual(YEAR);
    expect(YEAR.map((_, n) => shiftDate('2027-01-01', n))).toEqual(YEAR);
    expect(YEAR.map((date) => daysBetween('2027-01-01', date))).toEqual(YEAR.map((_, n) => n));
    expect(YEAR.map(weekdayOf)).toEqual(YEAR.map((_, n) => utcDate(n).getUTCDay()));
  });

  test.each(['00:00', '02:15', '23:59'])('%s stays on its own date all year', (time) => {
    expect(YEAR.map((date) => dateOf(instantOf(date, time)))).toEqual(YEAR);
  });

  test('a wall-clock time reads back, and a leap day counts', () => {
    expect(timeOf(instantOf('2027-01-04', '08:05'))).toBe('08:05');
    expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
  });
});
