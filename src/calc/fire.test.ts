import { getYearAfterMonths, projectFire } from './fire';

const assumptions = {
  currentCapital: 0,
  annualSpend: 24_000,
  monthlySaving: 1_000,
  realReturn: 0,
  withdrawalRate: 0.04,
};

test('the target is the annual spend divided by the withdrawal rate', () => {
  expect(projectFire(assumptions).targetCapital).toBe(600_000);
});

test('without a return, the saving alone covers the shortfall', () => {
  // (600,000 - 120,000) / 1,000
  expect(projectFire({ ...assumptions, currentCapital: 120_000 }).monthsToTarget).toBe(480);
});

test('twelve months compound to the yearly return', () => {
  const projection = projectFire({
    ...assumptions,
    currentCapital: 100_000,
    monthlySaving: 0,
    realReturn: 0.05,
  });

  expect(projection.capitalByMonth[12]).toBeCloseTo(105_000);
});

test('capital and saving together follow the annuity formula', () => {
  // With i = 1.05^(1/12) - 1: ln((600,000i + 1,000) / (50,000i + 1,000)) / ln(1 + i) = 258.6
  const projection = projectFire({ ...assumptions, currentCapital: 50_000, realReturn: 0.05 });

  expect(projection.monthsToTarget).toBe(259);
});

test('a capital equal to the target has already met it', () => {
  const projection = projectFire({
    ...assumptions,
    currentCapital: 1_000_000,
    annualSpend: 36_000,
    withdrawalRate: 0.036,
  });

  expect(projection.monthsToTarget).toBe(0);
});

test('the target is never reached without saving or return', () => {
  expect(
    projectFire({ ...assumptions, currentCapital: 1_000, monthlySaving: 0 }).monthsToTarget,
  ).toBeNull();
});

test('the target is never reached when a negative return caps the capital below it', () => {
  // The capital converges to 1,000 / (1 - 0.95^(1/12)), about 234,000.
  expect(projectFire({ ...assumptions, realReturn: -0.05 }).monthsToTarget).toBeNull();
});

test.each([
  ['2026-01-15', 11, 2026],
  ['2026-01-15', 12, 2027],
  ['2026-12-31', 1, 2027],
])('%s plus %d months falls in %d', (today, monthCount, expected) => {
  expect(getYearAfterMonths(today, monthCount)).toBe(expected);
});
