import { screen } from '@testing-library/react-native';

import {
  buildFilingGuide,
  buildFormRow,
  buildFormSection,
  buildTaxYear,
  CARRIED_LOSS_FIELDS,
  MISSING_RATE_FIELDS,
} from '../../api/fixtures/tax';
import { createTaxApi, renderReport, renderTaxApp } from './renderTaxApp';

const url = '/tax-report/filing-guide?year=2025';

/** The lines of a year with one section that holds one operation. */
function buildSectionLines(sectionFields) {
  const figures = buildFormSection(sectionFields);
  return {
    filingGuide: buildFilingGuide({ sections: [figures] }),
    formRows: [buildFormRow({ section: figures.section })],
  };
}

test('the boxes are in the order of the form', async () => {
  const filingGuide = buildFilingGuide({
    incomeValues: [{ field: 'dividends', box: '0029', amountEur: '10.00' }],
  });
  await renderReport({}, { filingGuide }, url);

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
  await renderReport({}, { formRows }, url);

  const [deductibleRow, deferredRow] = await screen.findAllByTestId('form-row');

  expect(deductibleRow).not.toHaveTextContent(/recompra/);
  expect(deferredRow).toHaveTextContent(/pérdida no computable por recompra/);
});

test('a tap copies a date as the Spanish form takes it, also in Basque', async () => {
  const taxYear = buildTaxYear({}, buildSectionLines({ section: 'crypto' }));
  const app = await renderTaxApp({ url, api: createTaxApi(taxYear), settings: { language: 'eu' } });

  await app.pressControl(/Salmenta-data/);

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith('10/05/2025');
});

test('a section states its total and the marked loss inside it', async () => {
  await renderReport({}, buildSectionLines({ gainEur: '-200.00', deferredLossEur: '80.00' }), url);

  expect(await screen.findByText(/Total: −200,00 € El total incluye 80,00 €/)).toBeOnTheScreen();
});

test('the section for other assets says that its rows are exchange differences', async () => {
  await renderReport({}, buildSectionLines({ section: 'other_assets' }), url);

  expect(await screen.findByText(/Son las diferencias de cambio/)).toBeOnTheScreen();
});

test('a loss of an earlier year is copied as it stood at the start of the year', async () => {
  const app = await renderReport(CARRIED_LOSS_FIELDS, {}, url);

  await app.pressControl(/Pérdidas en ventas de 2023/);

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith('1000,00');
});

test('a copy from an incomplete report says so', async () => {
  const app = await renderReport(MISSING_RATE_FIELDS, {}, url);

  await app.pressControl(/0328/);

  expect(await screen.findByText('Copiado de un informe incompleto')).toBeOnTheScreen();
});

test('a filter shows one part of the form', async () => {
  const app = await renderTaxApp({ url });

  await app.pressControl('Base y retenciones', 'radio');

  expect(screen.getByText('Casilla 0460')).toBeOnTheScreen();
  expect(screen.queryByTestId('form-row')).toBeNull();
});
