import { screen } from '@testing-library/react-native';

import { HttpError } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { buildWashWindow } from '../../api/fixtures/tax';
import { renderApp } from '../../renderApp';
import { createFundedApi } from './createFundedApi';

function findCard() {
  return screen.findByRole('button', { name: /No compres/ });
}

describe('on the Portfolio list', () => {
  const extendedWindow = buildWashWindow({
    assetName: 'Ejemplo SA',
    blockUntil: '2025-07-10',
    assetBlockUntil: '2025-08-02',
  });

  test("the date is the last day inside the asset's latest window", async () => {
    const api = createFundedApi();
    api.state.tax.washWindows = [extendedWindow];

    await renderApp({ api });

    expect(await findCard()).toHaveTextContent(/No compres hasta el 2 ago 2025, incluido/);
  });

  test('the asset with the earliest date comes first and the others are named', async () => {
    const api = createFundedApi();
    api.state.tax.washWindows = [
      extendedWindow,
      buildWashWindow({
        assetId: 'asset-2',
        assetName: 'Otra SA',
        blockUntil: '2025-07-20',
        assetBlockUntil: '2025-07-20',
      }),
    ];

    await renderApp({ api });

    expect(await findCard()).toHaveTextContent(
      /Otra SA.*20 jul 2025.*Otros plazos abiertos: Ejemplo SA/,
    );
  });

  test('a failure to load the windows is stated', async () => {
    const api = createFundedApi({
      listWashWindows: () => Promise.reject(new HttpError(500, 'internal_error')),
    });

    await renderApp({ api });

    expect(await screen.findByText(/No hemos podido comprobar/)).toBeOnTheScreen();
  });
});

describe('on an asset held only in a portfolio outside the tax return', () => {
  /** Only the tax scope `windowPortfolioId` has a window. */
  function renderAsset(windowPortfolioId: string | undefined) {
    const api = createFundedApi({
      listWashWindows: ({ query }) => ({
        items: query?.portfolioId === windowPortfolioId ? [buildWashWindow()] : [],
        nextCursor: null,
      }),
    });
    api.state.ledger.portfolios = [buildPortfolio({ name: 'Hija', includeInTax: false })];
    return renderApp({ api, url: '/asset/asset-1' });
  }

  test("a window of the user's own return is shown", async () => {
    await renderAsset(undefined);

    expect(await findCard()).toHaveTextContent(/10 jul 2025/);
  });

  test("that portfolio's window is shown under its name", async () => {
    await renderAsset('portfolio-1');

    expect(await findCard()).toHaveTextContent(/Hija.*10 jul 2025/);
  });
});
