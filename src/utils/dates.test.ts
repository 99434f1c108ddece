import { formatDate, formatDay, formatTime, isSameDay } from './dates';

test('days turn at midnight in Japan, not in UTC', () => {
  expect(isSameDay('2027-01-04T23:59:00Z', '2027-01-05T00:01:00Z')).toBe(true);
  expect(isSameDay('2027-01-05T14:59:59Z', '2027-01-05T15:00:00Z')).toBe(false);
  expect(formatDay('2027-01-05T15:00:00Z', 'ja')).toBe('2027年1月6日（水）');
  expect(formatTime('2027-01-05T15:00:00Z')).toBe('0:00');
});

test('a calendar date stays the day that it names', () => {
  expect(formatDate('2027-03-31', 'en')).toBe('Mar 31, 2027');
});
