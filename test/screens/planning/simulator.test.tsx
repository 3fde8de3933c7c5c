import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildAsset } from '../../api/fixtures/ledger';
import { buildSaleSimulation } from '../../api/fixtures/planning';
import { buildBands, buildReport, buildSale, buildSoldLot } from '../../api/fixtures/tax';
import { buildHolding } from '../../api/fixtures/tracker';
import { createTaxApi, renderTaxApp } from '../tax/renderTaxApp';

const POSITION = { portfolioId: 'portfolio-1', assetId: 'asset-1' };

async function renderSimulator(simulationFields) {
  const api = createTaxApi();
  api.state.tracker.holdings.push(
    buildHolding(buildAsset({ id: 'asset-2', name: 'Otra SA' })),
    buildHolding(buildAsset(), { quantity: '15' }),
  );
  api.state.planning.saleSimulation = buildSaleSimulation(simulationFields);
  const app = await renderTaxApp({ api, url: '/simulator?assetId=asset-1' });
  await screen.findByTestId('simulation');
  return { ...app, getLastBody: () => api.getRequests('simulateSale').at(-1).body };
}

test('the simulator opens with the sale of the whole position', async () => {
  const app = await renderSimulator();

  expect(app.getLastBody()).toEqual({ ...POSITION, quantity: '15' });
  expect(screen.getByTestId('simulation')).toHaveTextContent(
    /adicional en 2025~66,50 €.*~1\.883,50 €.*9 may 2025/,
  );
});

test('an amount after tax replaces the quantity', async () => {
  const app = await renderSimulator();

  await app.pressControl('Euros netos', 'radio');
  await app.fillField('Euros tras impuestos', '1.000,50');

  expect(app.getLastBody()).toEqual({ ...POSITION, cashAfterTaxEur: '1000.5' });
});

test('a typed price is sent with its currency', async () => {
  const app = await renderSimulator();

  await app.fillField('Precio (opcional)', '99,5');

  expect(app.getLastBody()).toMatchObject({ unitPrice: '99.5', currency: 'EUR' });
});

test('an unreadable quantity removes the previous result', async () => {
  const app = await renderSimulator();

  await app.fillField('Unidades a vender', '1,2,3');

  expect(screen.queryByTestId('simulation')).toBeNull();
});

test('a quantity above the holding replaces the result with the refusal', async () => {
  const app = await renderSimulator();
  app.api.handlers.simulateSale = () => {
    throw new HttpError(409, 'quantity_exceeds_holdings', {
      assetName: 'Ejemplo SA',
      date: '2025-05-10',
    });
  };

  await app.fillField('Unidades a vender', '16');

  expect(await screen.findByText(/La cantidad supera lo que tienes/)).toBeOnTheScreen();
  expect(screen.queryByTestId('simulation')).toBeNull();
});

test('a lower tax is shown as a saving', async () => {
  await renderSimulator({ taxChangeEur: '-38.00' });

  expect(screen.getByTestId('simulation')).toHaveTextContent(/Ahorro de impuesto en 2025~38,00 €/);
});

test('a sale that reaches the next band shows both rates', async () => {
  await renderSimulator({ after: buildReport({ currentBand: buildBands()[1] }) });

  expect(screen.getByText('De 19 % a 21 %')).toBeOnTheScreen();
});

test('the exchange difference and a released loss are lines of their own', async () => {
  await renderSimulator({ sale: buildSale({ fxDiffEur: '90.91', releasedLossEur: '80.00' }) });

  expect(screen.getByTestId('simulated-sale')).toHaveTextContent(
    /Diferencia de cambio\+90,91 €Pérdida liberada−80,00 €/,
  );
});

test('an amount that the whole position does not reach is pointed out', async () => {
  await renderSimulator({ isCashReached: false });

  expect(screen.getByText(/Ni vendiendo todo/)).toBeOnTheScreen();
});

test('a loss names the last day of its window', async () => {
  await renderSimulator({ blockUntil: '2025-07-10' });

  expect(screen.getByText(/hasta el 10 de julio de 2025, incluido/)).toBeOnTheScreen();
});

test('lots of another portfolio are pointed out', async () => {
  const lots = [buildSoldLot({ portfolioId: 'portfolio-2', portfolioName: 'Antigua' })];

  await renderSimulator({ sale: buildSale({ lots }) });

  expect(screen.getByText(/compras de: Antigua/)).toBeOnTheScreen();
});

test('a loss deferred by a recent purchase names the first day without that effect', async () => {
  await renderSimulator({ deferredLossEur: '80.00', firstDeductibleDate: '2025-06-02' });

  expect(screen.getByText('Se aplazarían 80,00 € de pérdida')).toBeOnTheScreen();
  expect(screen.getByText(/a partir del 2 de junio de 2025/)).toBeOnTheScreen();
});

test('an account without holdings has nothing to simulate', async () => {
  await renderTaxApp({ url: '/simulator' });

  expect(await screen.findByText('No hay nada que vender')).toBeOnTheScreen();
});
