import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { InMemoryApi, TimeoutError } from '../../api';
import { buildPortfolio } from '../../api/fixtures/ledger';
import { advanceTime, renderApp } from '../../renderApp';
import { signInWithCode } from '../../signIn';

type App = Awaited<ReturnType<typeof renderApp>>;

function renderWithPortfolio(url: string) {
  const api = new InMemoryApi();
  api.state.ledger.portfolios.push(buildPortfolio());
  return renderApp({ api, url });
}

async function submitDeletion({ user }: App, confirmation: string) {
  await user.type(await screen.findByLabelText('Escribe ELIMINAR para confirmar'), confirmation);
  await user.press(screen.getByRole('button', { name: 'Eliminar mi cuenta' }));
}

describe('Data export', () => {
  it("shares a free user's data as JSON", async () => {
    const app = await renderWithPortfolio('/account/export');

    await app.user.press(screen.getByRole('button', { name: 'Exportar todo (JSON)' }));

    expect(app.services.fileStorage.writeTextFile).toHaveBeenCalledWith(
      expect.stringMatching(/^plusvalo-\d{4}-\d{2}-\d{2}\.json$/),
      JSON.stringify({ version: 1, users: [app.api.state.auth.account] }),
    );
    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mimeType: 'application/json' }),
    );
  });

  it("saves a portfolio's CSV with its byte order mark", async () => {
    const app = await renderWithPortfolio('/account/export');

    await app.user.press(await screen.findByRole('button', { name: /Principal/ }));

    expect(app.services.fileStorage.writeTextFile).toHaveBeenCalledWith(
      'plusvalo-portfolio-1.csv',
      '\uFEFFFecha;Tipo\r\n',
    );
  });

  it('is disabled with a message while offline', async () => {
    const app = await renderWithPortfolio('/account/export');

    await app.setAirplaneMode(true);

    expect(screen.getByText('Para exportar necesitas conexión')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Exportar todo (JSON)' })).toBeDisabled();
  });
});

describe('Account deletion', () => {
  it('acceptance check 12: signs out, and signing in again shows an empty app', async () => {
    const app = await renderWithPortfolio('/');
    await screen.findByText('Principal');
    await app.user.press(screen.getByRole('tab', { name: 'Ajustes' }));
    await app.user.press(await screen.findByRole('button', { name: 'Eliminar cuenta' }));

    await submitDeletion(app, 'ELIMINAR');
    await screen.findByText('Hemos eliminado tu cuenta');
    expect(app.getPathname()).toBe('/welcome');
    await signInWithCode(app.user, 'ana@plusvalo.test');

    expect(await screen.findByRole('button', { name: 'Importa tu primer extracto' })).toBeVisible();
    expect(screen.queryByText('Principal')).toBeNull();
  });

  it('erases the token, the cache and exported files from the phone', async () => {
    const app = await renderWithPortfolio('/account/delete');
    await advanceTime(5000);

    await submitDeletion(app, 'eliminar ');
    await advanceTime(5000);

    expect(app.services.secureStorage.items.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
    expect(app.services.fileStorage.deleteAllFiles).toHaveBeenCalled();
  });

  it('deletes nothing without the confirmation word', async () => {
    const app = await renderWithPortfolio('/account/delete');

    await submitDeletion(app, 'ELIMINA');

    expect(app.api.getRequests('deleteAccount')).toEqual([]);
  });

  it('says that a subscription must be cancelled in the store', async () => {
    await renderWithPortfolio('/account/delete');

    expect(screen.getByText(/cancélala en (App Store|Google Play)/)).toBeVisible();
  });

  it('stays signed in and shows the error when the request fails', async () => {
    const app = await renderWithPortfolio('/account/delete');
    app.api.handlers.deleteAccount = () => Promise.reject(new TimeoutError());

    await submitDeletion(app, 'ELIMINAR');

    expect(await screen.findByText(/tarda demasiado/)).toBeVisible();
    expect(app.getPathname()).toBe('/account/delete');
  });
});
