import { formatDate, getToday } from './dates';

it.each([
  ['es', '1 de abril de 2025', '1 abr 2025'],
  ['en', '1 April 2025', '1 Apr 2025'],
  ['pt', '1 de abril de 2025', '1 abr 2025'],
  ['ca', '1 d’abril de 2025', '1 abr. 2025'],
  ['gl', '1 de abril de 2025', '1 abr 2025'],
  ['eu', '2025, apirilak 1', '2025 api 1'],
  ['ast', '1 d’abril de 2025', '1 abr 2025'],
  ['fr', '1 avril 2025', '1 avr. 2025'],
])('formats a date in %s', (language, expectedLong, expectedMedium) => {
  expect(formatDate('2025-04-01', language, 'long')).toBe(expectedLong);
  expect(formatDate('2025-04-01', language)).toBe(expectedMedium.replaceAll(' ', '\u00a0'));
});

it('takes today from the clock in Madrid', () => {
  jest.useFakeTimers({ now: new Date('2025-12-31T23:30:00Z') });

  expect(getToday()).toBe('2026-01-01');
});
