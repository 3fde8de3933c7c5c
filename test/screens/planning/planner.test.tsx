import { screen } from '@testing-library/react-native';

import { buildLossSale, buildPlanSelection, buildYearEndPlan } from '../../api/fixtures/planning';
import { createTaxApi, renderTaxApp } from '../tax/renderTaxApp';

function renderPlanner(planFields) {
  const api = createTaxApi();
  api.state.planning.yearEndPlan = buildYearEndPlan(planFields);
  return renderTaxApp({ api, url: '/planner' });
}

test('the planner shows the tax so far and the room left in the band', async () => {
  await renderPlanner();

  expect(await screen.findByTestId('plan-overview')).toHaveTextContent(
    /~66,50 €.*Hasta el tramo del 21 %5\.650,00 €/,
  );
});

test('an expiring loss shows the gain that it would absorb', async () => {
  await renderPlanner({
    expiringLosses: [
      { originYear: 2021, group: 'income', amountEur: '500.00', requiredGainEur: '2000.00' },
    ],
  });

  expect(await screen.findByText('500,00 € caducan este año')).toBeOnTheScreen();
  expect(screen.getByText(/negativos de 2021.*2\.000,00 €/)).toBeOnTheScreen();
});

test('a holding shows its quantity, the tax saved, the dated price and the last day of its window', async () => {
  await renderPlanner({ lossSales: [buildLossSale()] });

  expect(await screen.findByTestId('planned-sale')).toHaveTextContent(
    /10 de 15 uds.*~38,00 €.*12 dic 2025.*80,00 €.*15 de febrero de 2026/,
  );
});

test("several selected holdings show the server's combined effect, not the sum", async () => {
  const app = await renderPlanner({
    lossSales: [buildLossSale(), buildLossSale({ assetId: 'asset-2', assetName: 'Otra SA' })],
  });
  app.api.state.planning.planSelection = buildPlanSelection({ taxSavedEur: '66.50' });

  await app.pressControl(/Ejemplo SA/, 'checkbox');
  await app.pressControl(/Otra SA/, 'checkbox');

  expect(app.api.getRequests('simulatePlanSelection').at(-1).body).toEqual({
    assetIds: ['asset-1', 'asset-2'],
  });
  expect(await screen.findByTestId('plan-selection')).toHaveTextContent(
    /Ahorro con 2 ventas~66,50 €/,
  );
});

test('assets without a price are named', async () => {
  await renderPlanner({ unpricedAssets: [{ id: 'asset-2', name: 'Otra SA' }] });

  expect(await screen.findByText(/quedan fuera: Otra SA/)).toBeOnTheScreen();
});

test('a plan from an incomplete report warns that it may be wrong', async () => {
  await renderPlanner({ isReportIncomplete: true });

  expect(await screen.findByRole('alert')).toHaveTextContent(/puede ser errónea/);
});
