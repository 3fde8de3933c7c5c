import { screen } from '@testing-library/react-native';

import { getToday } from '@/format';

import { HttpError } from '../../api';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

const url = '/fire';
const savedInputs = {
  annualSpend: '24000',
  monthlySaving: '1000',
  realReturn: '0',
  withdrawalRate: '0.04',
};

/** 120,000 EUR today, 480 months of saving short of a 600,000 EUR target. */
function createFireApi() {
  const api = createFundedApi();
  api.state.tracker.valuation.valueEur = '120000.00';
  api.state.tracker.fireInputs = savedInputs;
  return api;
}

test('saved inputs give the target capital and the estimated year', async () => {
  await renderApp({ api: createFireApi(), url });

  expect(await screen.findByText('600.000 €')).toBeOnTheScreen();
  expect(screen.getByText(`~${Number(getToday().slice(0, 4)) + 40}`)).toBeOnTheScreen();
});

test.each([
  ['Ahorro mensual', '2000', 'Llegarías en unos 20 años'],
  ['Gasto anual', '4800', 'Ya has llegado'],
  ['Ahorro mensual', '0', 'Así no llegas'],
  ['Tasa de retirada', '0', 'Debe ser mayor que cero'],
  ['Rentabilidad real', '-100', 'Debe estar entre −100 y 100'],
  ['Rentabilidad real', 'abc', 'Escribe un número, como 1234,56'],
  ['Gasto anual', '24.000', '¿Miles o decimales? Escribe 24000 o 24'],
])('typing into "%s" the text %s shows "%s" without saving', async (label, text, expected) => {
  const app = await renderApp({ api: createFireApi(), url });

  await app.user.paste(await screen.findByLabelText(label), text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('rates are saved as fractions', async () => {
  const api = createFundedApi();
  const app = await renderApp({ api, url });

  await app.user.type(await screen.findByLabelText('Gasto anual'), '18000');
  await app.user.paste(screen.getByLabelText('Tasa de retirada'), '3,5');
  await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

  expect(api.state.tracker.fireInputs).toEqual({
    annualSpend: '18000',
    monthlySaving: '0',
    realReturn: '0.05',
    withdrawalRate: '0.035',
  });
});

test('the Portfolio list shows the projection after a save', async () => {
  const app = await renderApp({ api: createFireApi(), url });

  await app.user.paste(await screen.findByLabelText('Ahorro mensual'), '2000');
  await app.user.press(screen.getByRole('button', { name: 'Guardar' }));
  await app.user.press(screen.getByRole('button', { name: 'Atrás' }));

  expect(app.getPathname()).toBe('/');
  expect(await screen.findByText('Llegarías en unos 20 años')).toBeOnTheScreen();
});

test('a failed save is shown and keeps the input', async () => {
  const api = createFundedApi({
    saveFireInputs: () => Promise.reject(new HttpError(500, 'internal_error')),
  });
  const app = await renderApp({ api, url });

  await app.user.type(await screen.findByLabelText('Gasto anual'), '18000');
  await app.user.press(screen.getByRole('button', { name: 'Guardar' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gasto anual')).toHaveDisplayValue('18000');
});

test.each([
  ['Seguir editando', '/fire'],
  ['Descartar', '/'],
])('leaving with unsaved input and answering "%s" ends on %s', async (answer, expected) => {
  const app = await renderApp({ api: createFireApi(), url });
  await app.user.paste(await screen.findByLabelText('Ahorro mensual'), '2000');

  await app.user.press(screen.getByRole('button', { name: 'Atrás' }));
  await app.user.press(await screen.findByRole('button', { name: answer }));

  expect(app.getPathname()).toBe(expected);
});

test('privacy mode hides the saved amounts and keeps the rates', async () => {
  await renderApp({ api: createFireApi(), url, settings: { isPrivacyModeOn: true } });

  expect(await screen.findByLabelText('Gasto anual')).toHaveDisplayValue('••••');
  expect(screen.getByLabelText('Tasa de retirada')).toHaveDisplayValue('4');
});
