import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildNewsItem } from '../../api/fixtures/tracker';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

test('an asset shows only its own news', async () => {
  const api = createFundedApi();
  api.state.tracker.news = [
    buildNewsItem(),
    buildNewsItem({ id: 'news-2', assetId: 'asset-2', title: 'Otra noticia' }),
  ];
  const app = await renderApp({ api, url: '/asset/asset-1' });

  await app.user.press(await screen.findByRole('tab', { name: 'Noticias' }));

  expect(await screen.findByText('Ejemplo presenta resultados')).toBeOnTheScreen();
  expect(screen.queryByText('Otra noticia')).toBeNull();
});

test('an item of the feed opens its article', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const api = createFundedApi();
  api.state.tracker.news = [buildNewsItem()];
  const app = await renderApp({ api, url: '/news' });

  await app.user.press(await screen.findByText('Ejemplo presenta resultados'));

  expect(openUrl).toHaveBeenCalledWith('https://news.example/results');
});
