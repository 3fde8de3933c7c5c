import { screen, within } from '@testing-library/react-native';

import { HttpError } from '../../api';
import {
  buildBands,
  buildNotice,
  buildRate,
  buildSale,
  buildSoldLot,
  buildTaxYear,
  MISSING_RATE_FIELDS,
  SALE_REFERENCE,
} from '../../api/fixtures/tax';
import { createTaxApi, renderTaxApp } from './renderTaxApp';

function renderReport(reportFields, lines, url) {
  return renderTaxApp({ url, api: createTaxApi(buildTaxYear(reportFields, lines)) });
}

test('acceptance check 2: a sale shows its gain of 350 EUR and expands to its FIFO lots', async () => {
  const app = await renderReport();

  await app.pressControl(/Ejemplo SA/);

  const sale = screen.getByTestId('sale');
  expect(sale).toHaveTextContent(/transmisión1\.950,00 €.*adquisición−1\.600,00 €.*\+350,00 €/);
  expect(sale).toHaveTextContent(/1 mar 2025.*10 uds.*1\.000,00 €.*1 abr 2025.*5 uds.*600,00 €/);
});

test('acceptance check 3: gain and exchange difference are separate lines with their rates', async () => {
  const amounts = {
    quantity: '10',
    proceedsEur: '1100.00',
    costAtSaleRateEur: '1000.00',
    costEur: '909.09',
    gainEur: '100.00',
    fxDiffEur: '90.91',
  };
  const buildDollarRate = (eurRate) => buildRate({ currency: 'USD', source: 'ecb', eurRate });
  const lots = [buildSoldLot({ ...amounts, rate: buildDollarRate('1.10') })];
  const sales = [
    buildSale({
      ...amounts,
      proceeds: '1100.00',
      taxableGainEur: '190.91',
      rate: buildDollarRate('1.00'),
      lots,
    }),
  ];
  const app = await renderReport({}, { sales });

  await app.pressControl(/Ejemplo SA/);

  const sale = screen.getByTestId('sale');
  expect(sale).toHaveTextContent(/1 € = 1,00 USD · BCE.*Ganancia o pérdida\+100,00 €/);
  expect(sale).toHaveTextContent(/Diferencia de cambio\+90,91 €.*1 € = 1,10 USD · BCE/);
});

test('acceptance check 5: a base of 10,000 EUR shows 1,980 EUR and the tax of each band', async () => {
  const bands = buildBands(['6000.00', '1140.00'], ['4000.00', '840.00']);
  const app = await renderReport({
    savingsBaseEur: '10000.00',
    estimatedTaxEur: '1980.00',
    bands,
    currentBand: bands[1],
    nextBandRate: '0.23',
    distanceToNextBandEur: '40000.00',
  });

  await app.pressControl(/Impuesto estimado de 2025/);

  const card = screen.getByTestId('estimated-tax');
  expect(card).toHaveTextContent(/~1\.980,00 €.*Tu tramo21 %Hasta el tramo del 23 %40\.000,00 €/);
  expect(card).toHaveTextContent(/19 % de 6\.000,00 €.*1\.140,00 €21 % de 4\.000,00 €.*840,00 €/);
});

test('withholding above the tax is an amount to get back', async () => {
  await renderReport({ amountDueEur: '-33.50' });

  expect(await screen.findByTestId('settlement')).toHaveTextContent(/A devolver.*~33,50 €/);
});

test('a net loss reaches the base only as its offset against income', async () => {
  const offsets = [
    { originYear: 2025, sourceGroup: 'gains', targetGroup: 'income', amountEur: '1000.00' },
  ];
  const app = await renderReport({
    taxableGainEur: '-5000.00',
    netIncomeEur: '4000.00',
    offsets,
    savingsBaseEur: '3000.00',
  });

  await app.pressControl(/Base del ahorro/);

  expect(screen.queryByText('Saldo positivo de ventas')).toBeNull();
  expect(screen.getByTestId('savings-base')).toHaveTextContent(
    /positivo de rendimientos4\.000,00 €.*hasta el 25 %−1\.000,00 €Base del ahorro3\.000,00 €/,
  );
});

test('a carried loss shows its expiry', async () => {
  const carryForwards = [
    { originYear: 2025, group: 'gains', amountEur: '4000.00', lastYear: 2029, isFiled: false },
  ];
  const app = await renderReport({ carryForwardEur: '4000.00', carryForwards });

  await app.pressControl(/Pérdidas por compensar/);

  expect(screen.getByTestId('carry-forward')).toHaveTextContent(
    /Compensable hasta 20294\.000,00 €/,
  );
});

test('the deferred loss step leads to the purchase that blocked it', async () => {
  const loss = {
    ...SALE_REFERENCE,
    deferredQuantity: '4',
    deferredLossEur: '80.00',
    releasedEarlierEur: '0.00',
    releasedLossEur: '0.00',
    pendingLossEur: '80.00',
    blockingPurchases: [{ purchaseDate: '2025-06-20', quantity: '4' }],
    releases: [],
  };
  const app = await renderReport({ deferredLossEur: '80.00' }, { deferredLosses: [loss] });

  await app.pressControl(/Base del ahorro/);
  await app.pressControl(/Pérdida aplazada/);

  expect(await screen.findByRole('button', { name: /20 jun 2025/ })).toHaveTextContent(/4 uds\./);
});

test('income by country shows the foreign tax credit', async () => {
  const income = {
    country: 'US',
    grossEur: '1000.00',
    spanishWithholdingEur: '0.00',
    foreignWithholdingEur: '300.00',
    treatyRate: '0.15',
    creditEur: '150.00',
    uncreditedEur: '150.00',
  };
  const app = await renderReport({ incomeByCountry: [income] }, {}, '/tax-report/income?year=2025');

  await app.pressControl(/Estados Unidos/);

  expect(screen.getByText('~150,00 €')).toBeOnTheScreen();
});

test('a year with 300 sales shows five and links to the rest', async () => {
  const sales = Array.from({ length: 300 }, (_, index) =>
    buildSale({ transactionId: `sale-${index}` }),
  );
  const app = await renderReport({ saleCount: 300 }, { sales });
  expect(await screen.findAllByTestId('sale')).toHaveLength(5);

  await app.pressControl('Ver las 300 ventas');

  expect(app.getPathname()).toBe('/tax-report/sales');
});

test('selecting another year shows its report', async () => {
  const app = await renderReport();

  await app.pressControl('2026', 'radio');

  expect(await screen.findByText('Sin ventas ni cobros en 2026')).toBeOnTheScreen();
});

test('a provisional year says until when and why', async () => {
  const notices = [
    buildNotice({
      kind: 'open_window',
      severity: 'provisional',
      assetName: 'Ejemplo SA',
      untilDate: '2026-02-28',
    }),
  ];
  const app = await renderReport({ isProvisional: true, provisionalUntil: '2026-02-28', notices });

  await app.pressControl(/Provisional hasta el 28 feb 2026/);

  expect(screen.getByText(/Comprar Ejemplo SA hasta el 28 feb 2026/)).toBeOnTheScreen();
});

test('the report has the ECB notice and the disclaimer', async () => {
  await renderReport();

  expect(await screen.findByText(/gratis en ecb\.europa\.eu/)).toBeOnTheScreen();
  expect(screen.getByText(/no asesoramiento fiscal/)).toBeOnTheScreen();
});

test('privacy mode hides the amounts and quantities of an expanded sale', async () => {
  const app = await renderTaxApp({ settings: { isPrivacyModeOn: true } });

  await app.pressControl(/Ejemplo SA/);

  expect(screen.queryAllByText(/\d (€|uds)/)).toEqual([]);
});

describe('an incomplete report', () => {
  it('labels its tax as partial', async () => {
    await renderReport(MISSING_RATE_FIELDS);

    expect(await screen.findByTestId('estimated-tax')).toHaveTextContent(
      /Impuesto parcial de 2025Incompleto/,
    );
  });

  it('is not shown as an empty year', async () => {
    await renderReport({ ...MISSING_RATE_FIELDS, saleCount: 0 });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Informe incompleto/);
  });

  it('opens the transaction that lacks a rate', async () => {
    const app = await renderReport(MISSING_RATE_FIELDS);

    await app.pressControl('Anotar el cambio');

    expect(app.getPathname()).toBe('/transactions/form');
    expect(app.getSearchParams()).toMatchObject({ transactionId: 'transaction-1' });
  });

  it.each(['sales', 'income', 'deferred-losses', 'filing-guide'])(
    'warns on the %s screen',
    async (name) => {
      await renderReport(MISSING_RATE_FIELDS, {}, `/tax-report/${name}?year=2025`);

      expect(
        within(await screen.findByRole('alert')).getByText('Informe incompleto'),
      ).toBeOnTheScreen();
    },
  );
});

test('the filing guide shows no value while the completeness of the report is unknown', async () => {
  const api = createTaxApi();
  api.handlers.getTaxReport = () => {
    throw new HttpError(500, 'internal_error');
  };

  await renderTaxApp({ api, url: '/tax-report/filing-guide?year=2025' });

  expect(await screen.findByRole('button', { name: 'Reintentar' })).toBeOnTheScreen();
  expect(screen.queryByText(/Casilla/)).toBeNull();
});
