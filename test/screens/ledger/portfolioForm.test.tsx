import { screen, within } from '@testing-library/react-native';

import { InMemoryApi } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { renderApp } from '../../renderApp';

async function renderEditForm() {
  const api = new InMemoryApi();
  api.state.ledger.portfolios.push(buildPortfolio());
  return renderApp({ api, url: '/portfolios/form?portfolioId=portfolio-1' });
}

test("someone else's portfolio is created outside the tax report", async () => {
  const { api, user } = await renderApp({ url: '/portfolios/form' });

  await user.paste(await screen.findByLabelText('Nombre'), 'Lucía');
  await user.press(screen.getByRole('radio', { name: 'Otra' }));
  await user.press(screen.getByRole('button', { name: 'Guardar' }));
  await screen.findByText('Cartera guardada');

  expect(api.state.ledger.portfolios).toMatchObject([
    { name: 'Lucía', kind: 'other', includeInTax: false },
  ]);
});

test('the ownership percentage is saved as a fraction', async () => {
  const { api, user } = await renderEditForm();

  await user.paste(await screen.findByLabelText('Tu parte de la cuenta'), '50');
  await user.press(screen.getByRole('button', { name: 'Guardar' }));
  await screen.findByText('Cartera guardada');

  expect(api.state.ledger.portfolios[0].ownershipFraction).toBe('0.5');
});

test('a portfolio is deleted after a confirmation', async () => {
  const { api, user } = await renderEditForm();

  await user.press(await screen.findByRole('button', { name: 'Eliminar cartera' }));
  await user.press(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Eliminar' }));
  await screen.findByText('Cartera eliminada');

  expect(api.state.ledger.portfolios).toEqual([]);
});
