import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { renderApp } from '../../renderApp';

export const CACHE_WRITE_DELAY_MS = 2000;

/** Returns an app that shows the portfolio "Jubilación". */
export async function renderAppWithPortfolio() {
  const api = new InMemoryApi();
  api.state.ledger.portfolios.push(buildPortfolio({ name: 'Jubilación' }));
  const app = await renderApp({ api });
  await screen.findByText('Jubilación');
  return app;
}

/** Runs `action` without printing the expected failure that a library logs. */
export async function runWithoutLogging(action: () => Promise<unknown>) {
  const spies = (['error', 'warn'] as const).map((level) =>
    jest.spyOn(console, level).mockImplementation(),
  );
  await action().finally(() => spies.forEach((spy) => spy.mockRestore()));
}
