import { screen, waitFor, within } from '@testing-library/react-native';

import { HttpError, InMemoryApi } from '../../api';
import { renderApp } from '../../renderApp';
import { passkeyCredential } from '../../services/fakePasskeys';

describe('Passkey list', () => {
  it('registers the credential that the phone creates', async () => {
    const app = await renderApp({ url: '/account/passkeys' });

    await app.user.press(screen.getByRole('button', { name: 'Añadir llave de acceso' }));

    expect(await screen.findByText(/Creada el 3 mar/)).toBeVisible();
    expect(app.api.getRequests('createPasskey')).toMatchObject([
      { body: { challengeId: 'challenge-1', credential: passkeyCredential } },
    ]);
  });

  it('registers nothing and shows no error when the user cancels', async () => {
    const app = await renderApp({ url: '/account/passkeys' });
    app.services.passkeys.createCredential.mockResolvedValue(null);

    await app.user.press(screen.getByRole('button', { name: 'Añadir llave de acceso' }));

    expect(app.api.getRequests('createPasskey')).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes a passkey after confirmation', async () => {
    const api = new InMemoryApi();
    api.state.account.passkeys = [
      { id: 'passkey-1', name: 'Pixel 9', createdAt: '2025-03-03T12:00:00Z', lastUsedAt: null },
    ];
    const app = await renderApp({ api, url: '/account/passkeys' });

    await app.user.press(await screen.findByRole('button', { name: 'Eliminar Pixel 9' }));
    const dialog = within(await screen.findByTestId('dialog'));
    await app.user.press(dialog.getByRole('button', { name: 'Eliminar' }));

    expect(await screen.findByText('Entra sin esperar un código')).toBeVisible();
  });
});

describe('Passkey sign-in', () => {
  const buttonQuery = { name: 'Entrar con llave de acceso' };

  it('opens the portfolios', async () => {
    const app = await renderApp({ isSignedIn: false, url: '/sign-in' });

    await app.user.press(screen.getByRole('button', buttonQuery));

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('points to the emailed code when the phone has no passkey', async () => {
    const app = await renderApp({ isSignedIn: false, url: '/sign-in' });
    app.services.passkeys.getCredential.mockRejectedValue(new Error('NoCredentials'));

    await app.user.press(screen.getByRole('button', buttonQuery));

    expect(await screen.findByText(/No encontramos una llave de acceso/)).toBeVisible();
  });

  it('says when the server has no passkeys configured', async () => {
    const api = new InMemoryApi({
      createPasskeySignInOptions: () => Promise.reject(new HttpError(503, 'passkeys_unavailable')),
    });
    const app = await renderApp({ api, isSignedIn: false, url: '/sign-in' });

    await app.user.press(screen.getByRole('button', buttonQuery));

    expect(await screen.findByText(/Las llaves de acceso no están disponibles/)).toBeVisible();
  });
});
