import fc from 'fast-check';

export const SEEDED = { seed: 20270310, numRuns: 120 };

const DAY_MS = 86_400_000;

// Day arithmetic in UTC, which shares nothing with the app's.
export const plusDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const weekday = (day) => new Date(day).getUTCDay();
export const everyDay = (first, count) => Array.from({ length: count }, (_, index) => plusDays(first, index));

/** A day in the weeks before a clock change in one of the test zones, or before New Year. */
export const dayNearChange = fc
  .tuple(
    fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-09-05',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
      '2028-01-01',
    ),
    fc.nat(20),
  )
  .map(([change, before]) => plusDays(change, -before));

export const someWeekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
