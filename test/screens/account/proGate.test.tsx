import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { runLimitedAction, runProAction } from '@/components/account/proGate';

import { InMemoryApi } from '../../api';
import { completePurchase } from '../../purchase';
import { renderApp } from '../../renderApp';

function renderAsPro() {
  const api = new InMemoryApi();
  api.state.auth.account.plan = 'pro';
  return renderApp({ api, url: '/settings' });
}

describe('Pro gate', () => {
  it("runs a Pro user's action at once", async () => {
    await renderAsPro();

    await expect(runProAction('alerts', () => 'saved')).resolves.toBe('saved');
  });

  it("runs a free user's action only after the purchase", async () => {
    await renderApp({ url: '/settings' });
    const action = jest.fn();
    await act(async () => void runProAction('alerts', action));
    expect(action).not.toHaveBeenCalled();

    await completePurchase();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('drops the action when the user closes the Paywall', async () => {
    const app = await renderApp({ url: '/settings' });
    const onResolved = jest.fn();
    await act(async () => void runProAction('alerts', () => 'saved').then(onResolved));

    await app.user.press(await screen.findByRole('button', { name: 'Cerrar' }));

    await waitFor(() => expect(onResolved).toHaveBeenCalledWith(undefined));
  });

  it('repeats an action that the server refused after a lapse', async () => {
    const app = await renderAsPro();
    app.api.state.auth.account.plan = 'free';
    const refusal = new ApiError({ code: 'pro_required', message: 'Pro is required.' });
    const action = jest.fn().mockRejectedValueOnce(refusal);
    await act(async () => void runProAction('alerts', action));

    await completePurchase();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(2));
  });

  it('passes any other error to the caller', async () => {
    const error = new ApiError({ code: 'timeout', message: 'The request timed out.' });

    await expect(runLimitedAction('summaries', () => Promise.reject(error))).rejects.toBe(error);
  });
});
