import { screen } from '@testing-library/react-native';

import {
  buildBands,
  buildDeferredLoss,
  buildRate,
  buildSale,
  buildSoldLot,
  CARRIED_LOSS_FIELDS,
} from '../../api/fixtures/tax';
import { renderReport, renderTaxApp } from './renderTaxApp';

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
    /positivo de rendimientos4\.000,00 €.*Hasta el 25 % del saldo de rendimientos−1\.000,00 €Base del ahorro3\.000,00 €/,
  );
});

test('a carried loss shows what the year used, what remains and its expiry', async () => {
  const app = await renderReport(CARRIED_LOSS_FIELDS);

  await app.pressControl(/Pérdidas por compensar/);

  expect(screen.getByTestId('carry-forward')).toHaveTextContent(
    /Venían.*1\.000,00 €Compensadas este año.*350,00 €Quedan.*Compensable hasta 2027650,00 €/,
  );
});

test('the deferred loss step leads to the purchase that blocked it', async () => {
  const app = await renderReport(
    { deferredLossEur: '80.00' },
    { deferredLosses: [buildDeferredLoss()] },
  );

  await app.pressControl(/Base del ahorro/);
  await app.pressControl(/Pérdida aplazada/);

  expect(await screen.findByRole('button', { name: /20 jun 2025/ })).toHaveTextContent(/4 uds\./);
});

test('the released loss step leads to the sale that released it', async () => {
  const loss = buildDeferredLoss({
    releasedLossEur: '60.00',
    pendingLossEur: '20.00',
    releases: [{ saleDate: '2025-11-03', quantity: '3', lossEur: '60.00' }],
  });
  const app = await renderReport({ releasedLossEur: '60.00' }, { deferredLosses: [loss] });

  await app.pressControl(/Base del ahorro/);
  await app.pressControl(/Pérdida liberada/);

  expect(await screen.findByRole('button', { name: /3 nov 2025/ })).toHaveTextContent(
    /3 uds\.60,00 €/,
  );
});

test('a year before 2015 shows its base and no tax', async () => {
  await renderReport({ estimatedTaxEur: null, amountDueEur: null, bands: [], currentBand: null });

  expect(await screen.findByTestId('savings-base')).toHaveTextContent(/350,00 €/);
  expect(screen.queryByTestId('estimated-tax')).toBeNull();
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

test("the report names its portfolios and the user's share of a joint account", async () => {
  await renderReport({
    portfolios: [
      { id: 'portfolio-1', name: 'Principal', ownershipFraction: '1' },
      { id: 'portfolio-2', name: 'Común', ownershipFraction: '0.5' },
    ],
  });

  expect(await screen.findByText('Carteras incluidas: Principal, Común (50 %).')).toBeOnTheScreen();
});

test('the report lists what is outside it', async () => {
  const app = await renderReport();

  await app.pressControl(/Método y límites/);

  expect(screen.getByText(/País Vasco y Navarra/)).toBeOnTheScreen();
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

describe("a portfolio's Tax tab", () => {
  const url = '/portfolios/portfolio-1?tab=tax';

  it("requests the selected year for that portfolio's scope", async () => {
    const app = await renderTaxApp({ url });

    await app.pressControl('2026', 'radio');

    expect(app.api.getRequests('getTaxReport').at(-1)).toMatchObject({
      path: { year: 2026 },
      query: { portfolioId: 'portfolio-1' },
    });
  });

  it.each([
    ['Rellenar la renta', '/tax-report/filing-guide'],
    ['Pérdidas de otros años', '/tax-report/prior-losses'],
    ['Simular una venta', '/simulator'],
    ['Plan de fin de año', '/planner'],
    ['Ventas con pérdidas', '/loss-sales'],
  ])('opens "%s" for the same scope', async (label, expectedPathname) => {
    const app = await renderTaxApp({ url });

    await app.pressControl(new RegExp(label));

    expect(app.getPathname()).toBe(expectedPathname);
    expect(app.getSearchParams()).toMatchObject({ portfolioId: 'portfolio-1' });
  });
});
