import { screen } from '@testing-library/react-native';
import Big from 'big.js';
import fc from 'fast-check';

import { buildFormRow, buildSale, buildTaxYear } from '../../api/fixtures/tax';
import {
  parseAmount,
  parseCsvRows,
  parseHtmlRows,
  readStepAmount,
  readTable,
} from '../../exportTables';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

const PROPERTY_TIMEOUT_MS = 180_000;

/** The label of each API field, which is the same on screen and in the exports. */
const REPORT_LABELS = {
  gainEur: 'Ganancia o pérdida',
  fxDiffEur: 'Diferencia de cambio',
  deferredLossEur: 'Pérdida aplazada',
  releasedLossEur: 'Pérdida liberada',
  taxableGainEur: 'Saldo de ventas',
  dividendsEur: 'Dividendos',
  interestEur: 'Intereses',
  stakingRewardsEur: 'Recompensas de staking',
  capitalReturnIncomeEur: 'Devoluciones de capital por encima del coste',
  custodyFeesEur: 'Gastos de custodia',
  netIncomeEur: 'Saldo de rendimientos',
  savingsBaseEur: 'Base del ahorro',
  estimatedTaxEur: 'Impuesto estimado',
  foreignTaxCreditEur: 'Deducción por doble imposición',
  incomeWithholdingEur: 'Retenciones por rendimientos',
  gainsWithholdingEur: 'Retenciones por ganancias',
  amountDueEur: 'A pagar tras retenciones',
};
const SALE_LABELS = {
  proceedsEur: 'Valor de transmisión',
  gainEur: 'Ganancia o pérdida',
  fxDiffEur: 'Diferencia de cambio',
  spanishWithholdingEur: 'Retención en España',
};
const FORM_ROW_LABELS = {
  proceedsEur: 'Valor de transmisión',
  costEur: 'Valor de adquisición',
  gainEur: 'Ganancia o pérdida',
};

const SIGNED_FIELDS = ['gainEur', 'fxDiffEur', 'taxableGainEur', 'netIncomeEur'];
const SUBTRACTED_FIELDS = [
  'releasedLossEur',
  'custodyFeesEur',
  'foreignTaxCreditEur',
  'incomeWithholdingEur',
  'gainsWithholdingEur',
];

// The second range exceeds 2^53, where a conversion to a double would lose cents.
const positiveAmountArbitrary = fc
  .oneof(fc.bigInt(1n, 10n ** 9n), fc.bigInt(10n ** 16n, 10n ** 17n))
  .map((cents) => new Big(String(cents)).div(100).toFixed(2));
const signedAmountArbitrary = fc.oneof(
  positiveAmountArbitrary,
  positiveAmountArbitrary.map((amount) => `-${amount}`),
);

function mapValues(object, getValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, getValue(value, key)]),
  );
}

/** The amounts are independent, so a figure under another's label fails the comparison. */
function createAmountsArbitrary(labels) {
  return fc.record(
    mapValues(labels, (_label, field) =>
      SIGNED_FIELDS.includes(field) ? signedAmountArbitrary : positiveAmountArbitrary,
    ),
  );
}

function createRowsArbitrary(labels) {
  return fc.array(createAmountsArbitrary(labels), { minLength: 1, maxLength: 3 });
}

function listTexts(node) {
  return typeof node === 'string' ? [node] : node.children.flatMap(listTexts);
}

/** Reads the first amount after each label. */
function readScreenAmounts(texts, labels) {
  return mapValues(labels, (label) => {
    expect(texts).toContain(label);
    return parseAmount(texts.slice(texts.indexOf(label)).find((text) => text.endsWith('€')));
  });
}

/** A column's label may end in a box number. The last row is the total. */
function readTableAmounts(rows, title, labels) {
  return readTable(rows, title)
    .slice(0, -1)
    .map((row) =>
      mapValues(labels, (label) =>
        parseAmount(row[Object.keys(row).find((key) => key.startsWith(label))]),
      ),
    );
}

async function renderAndExport(taxYear) {
  const api = createTaxApi(taxYear);
  api.state.auth.account.plan = 'pro';
  const app = await renderTaxApp({ api });
  await app.pressControl('Exportar PDF');
  await app.pressControl('Exportar CSV');
  const [, html] = app.services.printer.printToPdf.mock.lastCall;
  const [, csv] = app.services.fileStorage.writeTextFile.mock.lastCall;
  return { app, pdfRows: parseHtmlRows(html), csvRows: parseCsvRows(csv) };
}

async function checkReport(amounts) {
  const { app, pdfRows, csvRows } = await renderAndExport(buildTaxYear(amounts));
  await app.pressControl(/A pagar tras retenciones/);
  await app.pressControl(/Base del ahorro/);

  const expected = mapValues(amounts, (amount, field) =>
    SUBTRACTED_FIELDS.includes(field) ? `-${amount}` : amount,
  );
  const texts = screen.getAllByTestId(/^(settlement|savings-base)$/).flatMap(listTexts);
  expect(readScreenAmounts(texts, REPORT_LABELS)).toEqual(expected);
  expect(mapValues(REPORT_LABELS, (label) => readStepAmount(pdfRows, label))).toEqual(expected);
  expect(mapValues(REPORT_LABELS, (label) => readStepAmount(csvRows, label))).toEqual(expected);
}

async function checkSales(expected) {
  const sales = expected.map((amounts, index) =>
    buildSale({ ...amounts, transactionId: `sale-${index}`, assetName: `Activo ${index}` }),
  );
  const { app, pdfRows, csvRows } = await renderAndExport(buildTaxYear({}, { sales }));
  for (const { assetName } of sales) await app.pressControl(new RegExp(assetName));

  const cardTexts = screen.getAllByTestId('sale').map(listTexts);
  expect(cardTexts.map((texts) => readScreenAmounts(texts, SALE_LABELS))).toEqual(expected);
  expect(readTableAmounts(pdfRows, 'Ventas', SALE_LABELS)).toEqual(expected);
  expect(readTableAmounts(csvRows, 'Ventas', SALE_LABELS)).toEqual(expected);
}

async function checkFormRows(expected) {
  const formRows = expected.map((amounts, index) =>
    buildFormRow({ ...amounts, transactionId: `sale-${index}` }),
  );
  const { app, pdfRows, csvRows } = await renderAndExport(buildTaxYear({}, { formRows }));
  await app.pressControl('Rellenar la renta');

  const cardTexts = (await screen.findAllByTestId('form-row')).map(listTexts);
  expect(cardTexts.map((texts) => readScreenAmounts(texts, FORM_ROW_LABELS))).toEqual(expected);
  expect(readTableAmounts(pdfRows, 'Acciones cotizadas', FORM_ROW_LABELS)).toEqual(expected);
  expect(readTableAmounts(csvRows, 'Acciones cotizadas', FORM_ROW_LABELS)).toEqual(expected);
}

test.each([
  ['step of the calculation', createAmountsArbitrary(REPORT_LABELS), checkReport],
  ['sale', createRowsArbitrary(SALE_LABELS), checkSales],
  ['operation of the form', createRowsArbitrary(FORM_ROW_LABELS), checkFormRows],
])(
  'the screen, the PDF and the CSV agree with the API to the cent on each %s',
  async (_subject, arbitrary, checkAgreement) => {
    const property = fc.asyncProperty(arbitrary, checkAgreement).afterEach(() => screen.unmount());

    await fc.assert(property, { seed: 2025, numRuns: 6, endOnFailure: true });
  },
  PROPERTY_TIMEOUT_MS,
);
