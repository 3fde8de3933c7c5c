import { screen } from '@testing-library/react-native';

import { findRecordedBody } from '@/demo/recording';

import { InMemoryApi } from '../../api';
import { advanceTime, renderApp } from '../../renderApp';

const MONEY_PATTERN = /\d\s€/;
const PERCENT_PATTERN = /\d\s%/;

async function renderPortfolios() {
  const api = new InMemoryApi({ listPortfolios: () => findRecordedBody('GET', '/portfolios', {}) });
  const app = await renderApp({ api });
  await screen.findAllByText(MONEY_PATTERN);
  // Lets the cards that load after the list appear.
  await advanceTime(1000);
  return app;
}

it('acceptance check 10: privacy mode masks every amount and keeps the percentages', async () => {
  const { user } = await renderPortfolios();
  const amountCount = screen.getAllByText(MONEY_PATTERN).length;
  const percentageCount = screen.getAllByText(PERCENT_PATTERN).length;

  await user.press(screen.getByRole('button', { name: 'Ocultar importes' }));

  expect(screen.queryAllByText(MONEY_PATTERN)).toHaveLength(0);
  expect(screen.queryAllByLabelText(MONEY_PATTERN)).toHaveLength(0);
  expect(screen.getAllByText(/••••/)).toHaveLength(amountCount);
  expect(screen.getAllByText(PERCENT_PATTERN)).toHaveLength(percentageCount);
});

it('keeps privacy mode on after a restart', async () => {
  const app = await renderPortfolios();
  await app.user.press(screen.getByRole('button', { name: 'Ocultar importes' }));

  await app.restartApp();

  await screen.findAllByText(/••••/);
  expect(screen.queryAllByText(MONEY_PATTERN)).toHaveLength(0);
});
