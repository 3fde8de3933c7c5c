import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildListing } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

test('a listing found in the market can be followed', async () => {
  const api = createFundedApi();
  api.state.tracker.listings = [buildListing()];
  const app = await renderApp({ api, url: '/following' });
  await screen.findByText('Aún no sigues ningún activo');

  await app.user.press(screen.getByText('Buscar activos'));
  await app.user.type(await screen.findByLabelText('Nombre, ticker o ISIN'), 'otra');
  await app.user.press(await screen.findByRole('button', { name: /Otra SA/ }));
  await app.user.press(await screen.findByRole('button', { name: 'Seguir' }));
  await app.user.press(screen.getByRole('button', { name: 'Atrás' }));
  await app.user.press(screen.getByRole('button', { name: 'Atrás' }));

  expect(app.getPathname()).toBe('/following');
  expect(await screen.findByText('Otra SA')).toBeOnTheScreen();
});

test('a failed unfollow leaves the asset followed', async () => {
  const api = createFundedApi({
    unfollowAsset: () => Promise.reject(new HttpError(500, 'internal_error')),
  });
  api.state.tracker.followedAssetIds.add('asset-1');
  const app = await renderApp({ api, url: '/asset/asset-1' });

  await app.user.press(await screen.findByRole('button', { name: 'Dejar de seguir' }));

  expect(await screen.findByRole('status')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Dejar de seguir' })).toBeOnTheScreen();
});

test('the search says when the market provider is not responding', async () => {
  const api = createFundedApi({
    searchListings: () => ({ items: [], providerStatus: 'unavailable' }),
  });
  const app = await renderApp({ api, url: '/search' });

  await app.user.type(await screen.findByLabelText('Nombre, ticker o ISIN'), 'otra');

  expect(await screen.findByText(/El buscador del mercado no responde/)).toBeOnTheScreen();
});
