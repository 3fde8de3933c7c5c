import { screen } from '@testing-library/react-native';

import { buildCountryIncome, buildIncomePayment } from '../../api/fixtures/tax';
import { renderReport } from './renderTaxApp';

const url = '/tax-report/income?year=2025';

test('the report leads to each payment with its rate and withholding', async () => {
  const app = await renderReport({ paymentCount: 1 }, { payments: [buildIncomePayment()] });

  await app.pressControl(/Dividendos e intereses/);

  expect(await screen.findByRole('button', { name: /7 mar/ })).toHaveTextContent(
    /1\.000,00 €1\.100,00 USD · 1 € = 1,10 USD · BCERetención en origen300,00 €/,
  );
});

test('a country shows its foreign tax credit', async () => {
  const app = await renderReport({ incomeByCountry: [buildCountryIncome()] }, {}, url);

  await app.pressControl(/Estados Unidos/);

  expect(screen.getByText('~150,00 €')).toBeOnTheScreen();
});

test.each([
  ['TW', 'Taiwán'],
  ['XS', 'Otro país (XS)'],
  [null, 'País sin indicar'],
])('the country %s is named "%s"', async (country, expectedName) => {
  await renderReport({ incomeByCountry: [buildCountryIncome({ country })] }, {}, url);

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});
