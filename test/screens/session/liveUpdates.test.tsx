import { act, screen } from '@testing-library/react-native';

import type { ApiConnection } from '@/services/apiConnection';

import { HttpError } from '../../api';
import { buildAlert } from '../../api/fixtures/alerts';
import { setAppState } from '../../appState';
import { advanceTime, renderApp, SESSION_TOKEN } from '../../renderApp';

async function renderWithSocket(options: Parameters<typeof renderApp>[0] = { url: '/alerts' }) {
  const app = await renderApp(options);
  await advanceTime(0);
  const openSocket = jest.mocked<ApiConnection>(app.services.apiConnection).openSocket;
  const getListeners = () => openSocket.mock.lastCall![1];
  return {
    ...app,
    openSocket,
    getListeners,
    getSocket: () => openSocket.mock.results.at(-1)!.value,
    async receiveTopic(topic: string) {
      await act(async () => getListeners().onMessage(JSON.stringify({ topic })));
      await advanceTime(0);
    },
  };
}

describe('Live updates', () => {
  it('sends the token in the first message, not in the URL', async () => {
    const app = await renderWithSocket();

    app.getListeners().onOpen();

    expect(app.openSocket.mock.lastCall?.[0]).toBe('/events');
    expect(app.getSocket().send).toHaveBeenCalledWith(JSON.stringify({ token: SESSION_TOKEN }));
  });

  it.each(['alerts', 'ledger'])('shows new data after the topic %s', async (topic) => {
    const app = await renderWithSocket();
    app.api.state.alerts.feed.push(buildAlert());

    await app.receiveTopic(topic);

    expect(await screen.findByText('Ejemplo SA')).toBeVisible();
  });

  it.each(['ready', 'imports'])(
    'does not refetch alerts after the first topic %s',
    async (topic) => {
      const app = await renderWithSocket();

      await app.receiveTopic(topic);

      expect(app.api.getRequests('listAlerts')).toHaveLength(1);
    },
  );

  it('closes the socket in the background and catches up on return', async () => {
    const app = await renderWithSocket();
    await app.receiveTopic('ready');
    await setAppState('background');
    expect(app.getSocket().close).toHaveBeenCalled();
    app.api.state.alerts.feed.push(buildAlert());

    await setAppState('active');
    await app.receiveTopic('ready');

    expect(await screen.findByText('Ejemplo SA')).toBeVisible();
  });

  it('returns to Sign-in when the session is ended elsewhere', async () => {
    const app = await renderWithSocket();
    app.api.handlers.getAccount = () => {
      throw new HttpError(401, 'unauthorized');
    };

    await act(async () => app.getListeners().onClose(4401));
    await advanceTime(0);

    expect(app.getPathname()).toBe('/sign-in');
  });
});
