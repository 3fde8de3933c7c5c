import { screen } from '@testing-library/react-native';

import {
  buildFilingGuide,
  buildFormRow,
  buildTaxYear,
  MISSING_RATE_FIELDS,
} from '../../api/fixtures/tax';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

const url = '/tax-report/filing-guide?year=2025';

test('the boxes are in the order of the form', async () => {
  const filingGuide = buildFilingGuide({
    incomeValues: [{ field: 'dividends', box: '0029', amountEur: '10.00' }],
  });
  await renderTaxApp({ url, api: createTaxApi(buildTaxYear({}, { filingGuide })) });

  await screen.findByTestId('form-row');

  const boxes = screen.getAllByText(/^Casilla \d+$/).map(({ props }) => props.children.slice(-4));
  expect(boxes).toEqual(['0029', '0327', '0328', '0331', '0460']);
});

test.each([{ language: 'es' }, { language: 'en' }, { isPrivacyModeOn: true }])(
  'a tap copies the amount as the Spanish form takes it, with settings %j',
  async (settings) => {
    const app = await renderTaxApp({ url, settings });

    await app.pressControl(/0328/);

    expect(app.services.clipboard.copyText).toHaveBeenCalledWith('1950,00');
  },
);

test('a deferred operation asks for the repurchase mark', async () => {
  const formRows = [buildFormRow(), buildFormRow({ hasRepurchaseMark: true })];
  await renderTaxApp({ url, api: createTaxApi(buildTaxYear({}, { formRows })) });

  const [deductibleRow, deferredRow] = await screen.findAllByTestId('form-row');

  expect(deductibleRow).not.toHaveTextContent(/recompra/);
  expect(deferredRow).toHaveTextContent(/pérdida no computable por recompra/);
});

test('a copy from an incomplete report says so', async () => {
  const app = await renderTaxApp({ url, api: createTaxApi(buildTaxYear(MISSING_RATE_FIELDS)) });

  await app.pressControl(/0328/);

  expect(await screen.findByText('Copiado de un informe incompleto')).toBeOnTheScreen();
});

test('a filter shows one part of the form', async () => {
  const app = await renderTaxApp({ url });

  await app.pressControl('Base y retenciones', 'radio');

  expect(screen.getByText('Casilla 0460')).toBeOnTheScreen();
  expect(screen.queryByTestId('form-row')).toBeNull();
});
