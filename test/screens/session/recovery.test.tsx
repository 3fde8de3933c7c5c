import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../renderApp';
import { renderAppWithPortfolio, runWithoutLogging } from './helpers';

it.each([
  [true, '/'],
  [false, '/welcome'],
])('with isSignedIn=%s, an unknown link leads to %s', async (isSignedIn, expectedPathname) => {
  const app = await renderApp({ isSignedIn, url: '/unknown' });

  await app.user.press(screen.getByRole('button', { name: 'Ir al inicio' }));

  expect(app.getPathname()).toBe(expectedPathname);
});

it('restarts from the crash screen after a response that cannot be rendered', async () => {
  const app = await renderAppWithPortfolio();
  app.api.handlers.listPortfolios = jest
    .fn(app.api.handlers.listPortfolios)
    .mockReturnValueOnce({ items: null });
  await runWithoutLogging(async () => {
    await app.restartApp();
    await advanceTime(1000);
  });

  await app.user.press(screen.getByRole('button', { name: 'Volver a intentarlo' }));

  expect(await screen.findByText('Jubilación')).toBeVisible();
});
