import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { buildAsset } from '../../api/fixtures/ledger';
import { renderApp } from '../../renderApp';

async function renderEditForm() {
  const api = new InMemoryApi();
  api.state.ledger.assets.push(buildAsset(), buildAsset({ id: 'asset-2', name: 'Duplicado' }));
  return renderApp({ api, url: '/asset/form?assetId=asset-1' });
}

test('a listing outside the EU and the US sets the one-year window', async () => {
  const { api, user } = await renderEditForm();

  await user.press(await screen.findByRole('button', { name: /Dónde cotiza/ }));
  await user.press(await screen.findByRole('radio', { name: /Solo en otros mercados/ }));
  await user.press(await screen.findByRole('button', { name: 'Guardar' }));
  await screen.findByText('Activo guardado');

  expect(api.state.ledger.assets[0].hasOneYearWindow).toBe(true);
});

test('a malformed ISIN is explained beside its field', async () => {
  const { user } = await renderEditForm();

  await user.paste(await screen.findByLabelText('ISIN (opcional)'), 'ES123');
  await user.press(screen.getByRole('button', { name: 'Guardar' }));

  expect(await screen.findByText(/Un ISIN tiene 12 caracteres/)).toBeVisible();
});

test('merging keeps only the chosen asset', async () => {
  const { api, user } = await renderEditForm();

  await user.press(await screen.findByRole('button', { name: /Unir con otro activo/ }));
  await user.press(await screen.findByRole('button', { name: /Duplicado/ }));
  await user.press(await screen.findByRole('button', { name: 'Unir' }));
  await screen.findByText('Activos unidos');

  expect(api.state.ledger.assets.map(({ id }) => id)).toEqual(['asset-2']);
});

test('a coin is saved without the ISIN typed before its type changed', async () => {
  const { api, user } = await renderEditForm();
  await user.paste(await screen.findByLabelText('ISIN (opcional)'), 'ES123');

  await user.press(screen.getByRole('radio', { name: 'Cripto' }));
  await user.paste(screen.getByLabelText('Símbolo'), 'btc');
  await user.press(screen.getByRole('button', { name: 'Guardar' }));
  await screen.findByText('Activo guardado');

  expect(api.state.ledger.assets[0]).toMatchObject({ type: 'crypto', ticker: 'BTC', isin: null });
});

test('an asset is deleted after a confirmation', async () => {
  const { api, user } = await renderEditForm();

  await user.press(await screen.findByRole('button', { name: 'Eliminar activo' }));
  await user.press(await screen.findByRole('button', { name: 'Eliminar' }));
  await screen.findByText('Activo eliminado');

  expect(api.state.ledger.assets.map(({ id }) => id)).toEqual(['asset-2']);
});
