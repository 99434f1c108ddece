import { expect, test } from 'vitest';
import { bankDayAfter } from './bankDays';

test.each([
  ['an ordinary Tuesday', '2027-01-05', '2027-01-06'],
  ['a Friday', '2027-01-15', '2027-01-18'],
  ['the Friday before Coming of Age Day', '2027-01-08', '2027-01-12'],
  ['Golden Week, which ends on a substitute holiday', '2030-05-02', '2030-05-07'],
  ['the last business day of a year', '2029-12-28', '2030-01-04'],
  ['28 February in a leap year', '2028-02-28', '2028-02-29'],
])('the bank day after %s', (_, day, next) => {
  expect(bankDayAfter(day)).toBe(next);
});
