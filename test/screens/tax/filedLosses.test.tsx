import { screen } from '@testing-library/react-native';

import { createTaxApi, renderTaxApp } from './renderTaxApp';

async function submitGainsLoss(text) {
  const api = createTaxApi();
  api.state.tax.filedLosses.push({
    year: 2023,
    lastYear: 2027,
    gainsLossEur: null,
    incomeLossEur: null,
    computedGainsLossEur: '0.00',
    computedIncomeLossEur: '0.00',
  });
  const app = await renderTaxApp({ api, url: '/tax-report/prior-losses' });
  await app.pressControl(/Ejercicio 2023/);
  await app.fillField('Pérdidas patrimoniales', text);
  await app.pressControl('Guardar');
  return api.getRequests('saveFiledLosses');
}

test('an empty field keeps the calculated loss', async () => {
  const [request] = await submitGainsLoss('1.234,56');

  expect(request.body).toEqual({ gainsLossEur: '1234.56', incomeLossEur: null });
});

test('the list shows a saved loss', async () => {
  await submitGainsLoss('700');

  expect(await screen.findByText('700,00 €')).toBeOnTheScreen();
});

test.each([
  ['-700', 'No puede ser negativo'],
  ['1,234', 'Tiene demasiados decimales'],
])('the loss %s is refused', async (text, expectedMessage) => {
  const requests = await submitGainsLoss(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
