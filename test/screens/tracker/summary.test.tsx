import { screen } from '@testing-library/react-native';

import type { SummaryStateResponse } from '@/api/generated';

import { InMemoryApi } from '../../api';
import { buildSummary } from '../../api/fixtures/alerts';
import { completePurchase } from '../../purchase';
import { advanceTime, renderApp } from '../../renderApp';

function renderSummary(state: Partial<SummaryStateResponse> = {}, isPrivacyModeOn = false) {
  const api = new InMemoryApi();
  Object.assign(api.state.alerts.summaryState, state);
  return renderApp({ api, url: '/summary', settings: { isPrivacyModeOn } });
}

function findGenerateButton() {
  return screen.findByRole('button', { name: 'Generar resumen' });
}

describe('AI summary', () => {
  it('shows the last summary with its labels and the remaining count', async () => {
    await renderSummary({ summary: buildSummary(), remainingCount: 2 });

    expect(
      await screen.findByText('Tu cartera vale 950,25 € y gana +50,25 €, un +5,58 %'),
    ).toBeVisible();
    expect(screen.getByText('Generado por IA')).toBeVisible();
    expect(screen.getByText(/No es asesoramiento/)).toBeVisible();
    expect(screen.getByText(/Te quedan 2 de 3/)).toBeVisible();
  });

  it('hides amounts and keeps percentages in privacy mode', async () => {
    await renderSummary({ summary: buildSummary() }, true);

    expect(await screen.findByText('Tu cartera vale •••• y gana ••••, un +5,58 %')).toBeVisible();
  });

  it('waits for a model that is slower than the request timeout', async () => {
    const app = await renderSummary();
    await app.user.press(await findGenerateButton());
    await advanceTime(20_000);
    expect(screen.getByText(/Escribiendo tu resumen/)).toBeVisible();

    Object.assign(app.api.state.alerts.summaryState, {
      status: 'completed',
      summary: buildSummary(),
    });
    await advanceTime(2000);

    expect(await screen.findByText(/Tu cartera vale/)).toBeVisible();
  });

  it('says that a failure cost nothing', async () => {
    await renderSummary({ status: 'failed' });

    expect(await screen.findByText(/No se ha descontado/)).toBeVisible();
  });

  it('opens the Paywall past the quota and generates after the purchase', async () => {
    const app = await renderSummary({ remainingCount: 0 });

    await app.user.press(await findGenerateButton());
    await completePurchase();

    expect(await screen.findByText(/Escribiendo tu resumen/)).toBeVisible();
  });

  it('needs a connection', async () => {
    const app = await renderSummary();
    await findGenerateButton();

    await app.setAirplaneMode(true);

    expect(screen.getByText('Para usar la IA necesitas conexión')).toBeVisible();
    expect(await findGenerateButton()).toBeDisabled();
  });

  it('offers no button on a server without a model', async () => {
    await renderSummary({ isAvailable: false });

    expect(await screen.findByText(/no están disponibles/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Generar resumen' })).toBeNull();
  });
});
