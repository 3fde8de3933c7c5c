import { screen } from '@testing-library/react-native';
import Big from 'big.js';
import fc from 'fast-check';

import { buildSale, buildTaxYear } from '../../api/fixtures/tax';
import { parseCsvRows, parseHtmlRows, readTable } from '../../exportTables';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

const PROPERTY_TIMEOUT_MS = 180_000;

// The second range exceeds 2^53, where a conversion to a double would lose cents.
const centsArbitrary = fc.oneof(fc.bigInt(0n, 10n ** 7n), fc.bigInt(10n ** 16n, 10n ** 17n));
const figuresArbitrary = fc.record({
  sales: fc.array(
    fc.record({ proceeds: centsArbitrary, costAtSaleRate: centsArbitrary, cost: centsArbitrary }),
    { minLength: 1, maxLength: 4 },
  ),
  dividends: centsArbitrary,
  base: centsArbitrary,
  tax: centsArbitrary,
});

function convertToEuros(cents) {
  return new Big(String(cents)).div(100).toFixed(2);
}

function parseCents(text) {
  return BigInt(text.replace('−', '-').replace(/[^\d-]/g, ''));
}

function computeExpectedCents({ sales, ...totals }) {
  const saleGains = sales.map(({ proceeds, costAtSaleRate }) => proceeds - costAtSaleRate);
  const gain = saleGains.reduce((sum, saleGain) => sum + saleGain);
  const fxDiff = sales.reduce((sum, { costAtSaleRate, cost }) => sum + costAtSaleRate - cost, 0n);
  return { ...totals, saleGains, gain, fxDiff, taxableGain: gain + fxDiff };
}

function buildYearFromCents({ saleGains, gain, fxDiff, taxableGain, dividends, base, tax }) {
  return buildTaxYear(
    {
      saleCount: saleGains.length,
      gainEur: convertToEuros(gain),
      fxDiffEur: convertToEuros(fxDiff),
      taxableGainEur: convertToEuros(taxableGain),
      dividendsEur: convertToEuros(dividends),
      savingsBaseEur: convertToEuros(base),
      estimatedTaxEur: convertToEuros(tax),
    },
    {
      sales: saleGains.map((cents, index) =>
        buildSale({ transactionId: `sale-${index}`, gainEur: convertToEuros(cents) }),
      ),
    },
  );
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join(' ');
}

/** Returns the first amount after `label` in the text of `element`. */
function readAmount(element, label = '') {
  return parseCents(getText(element).match(new RegExp(`${label}.*?(−?[\\d.]+,\\d\\d)\\s€`))[1]);
}

function readScreenCents() {
  const baseCard = screen.getByTestId('savings-base');
  return {
    saleGains: screen.getAllByTestId('sale').map((card) => readAmount(card)),
    gain: readAmount(baseCard, 'Ganancia o pérdida'),
    fxDiff: readAmount(baseCard, 'Diferencia de cambio'),
    taxableGain: readAmount(baseCard, 'Saldo de ventas'),
    dividends: readAmount(baseCard, 'Dividendos'),
    base: readAmount(baseCard),
    tax: readAmount(screen.getByTestId('estimated-tax')),
  };
}

function readExportCents(rows) {
  const readStep = (label) =>
    parseCents(rows.find((row) => row.length === 2 && row[0] === label)[1]);
  const sales = readTable(rows, 'Ventas').slice(0, -1);
  return {
    saleGains: sales.map((sale) => parseCents(sale['Ganancia o pérdida'])),
    gain: readStep('Ganancia o pérdida'),
    fxDiff: readStep('Diferencia de cambio'),
    taxableGain: readStep('Saldo de ventas'),
    dividends: readStep('Dividendos'),
    base: readStep('Base del ahorro'),
    tax: readStep('Impuesto estimado'),
  };
}

async function checkAgreement(figures) {
  const expected = computeExpectedCents(figures);
  const api = createTaxApi(buildYearFromCents(expected));
  api.state.auth.account.plan = 'pro';
  const { pressControl, services } = await renderTaxApp({ api });

  await pressControl(/Base del ahorro/);
  await pressControl('Exportar PDF');
  await pressControl('Exportar CSV');

  const [, html] = services.printer.printToPdf.mock.lastCall;
  const [, csv] = services.fileStorage.writeTextFile.mock.lastCall;
  expect(readScreenCents()).toEqual(expected);
  expect(readExportCents(parseHtmlRows(html))).toEqual(expected);
  expect(readExportCents(parseCsvRows(csv))).toEqual(expected);
}

test(
  'the screen, the PDF and the CSV agree with the API to the cent',
  async () => {
    const property = fc
      .asyncProperty(figuresArbitrary, checkAgreement)
      .afterEach(() => screen.unmount());

    await fc.assert(property, { seed: 2025, numRuns: 12, endOnFailure: true });
  },
  PROPERTY_TIMEOUT_MS,
);
