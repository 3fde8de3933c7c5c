import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError, InMemoryApi } from '../../api';
import { SIGN_IN_CODE } from '../../api/handlers/auth';
import { renderApp } from '../../renderApp';
import { requestSignInCode, signInWithCode } from '../../signIn';

describe('Welcome', () => {
  it('is where a signed-out user lands, also from a link', async () => {
    const app = await renderApp({ isSignedIn: false, url: '/settings' });

    expect(app.getPathname()).toBe('/welcome');
    expect(screen.getByText(/no es un bróker ni un asesor/)).toBeVisible();
  });

  it('keeps the chosen language after a restart', async () => {
    const app = await renderApp({ isSignedIn: false });
    await app.user.press(screen.getByRole('button', { name: 'Español' }));
    await app.user.press(await screen.findByRole('radio', { name: 'English' }));
    await screen.findByRole('button', { name: 'Try demo' });

    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Try demo' })).toBeVisible();
  });
});

describe('Sign-in', () => {
  it('opens the portfolios and sends the token with later requests', async () => {
    const app = await renderApp({ isSignedIn: false });

    await signInWithCode(app.user, 'eva@example.com');

    expect(app.getPathname()).toBe('/');
    expect(app.api.getRequests('updateAccount')[0].headers.Authorization).toBe(
      'Bearer token-of-eva@example.com',
    );
  });

  it('stays signed in after a restart', async () => {
    const app = await renderApp({ isSignedIn: false });
    await signInWithCode(app.user, 'eva@example.com');

    await app.restartApp();

    expect(app.getPathname()).toBe('/');
  });

  it("asks for the code in the app's language, with the address trimmed", async () => {
    const app = await renderApp({ isSignedIn: false });

    await requestSignInCode(app.user, ' eva@example.com ');

    expect(app.api.getRequests('requestCode')[0].body).toEqual({
      email: 'eva@example.com',
      language: 'es',
    });
  });

  it('does not send a malformed address', async () => {
    const app = await renderApp({ isSignedIn: false });

    await requestSignInCode(app.user, 'eva@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/correo/);
    expect(app.api.getRequests('requestCode')).toEqual([]);
  });

  it('shows a refusal in Spanish', async () => {
    const api = new InMemoryApi({
      requestCode: () => {
        throw new HttpError(429, 'rate_limited', { retryAfterMinutes: 12 });
      },
    });
    const app = await renderApp({ api, isSignedIn: false });

    await requestSignInCode(app.user, 'eva@example.com');

    expect(
      await screen.findByText('Demasiados intentos. Vuelve a probar en 12 min.'),
    ).toBeVisible();
  });

  it('explains a wrong code', async () => {
    const app = await renderApp({ isSignedIn: false });
    await requestSignInCode(app.user, 'eva@example.com');

    await app.user.type(await screen.findByLabelText('Código'), '000000');

    expect(await screen.findByText(/El código no es correcto/)).toBeVisible();
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('accepts a code pasted with spaces', async () => {
    const app = await renderApp({ isSignedIn: false });
    await requestSignInCode(app.user, 'eva@example.com');

    fireEvent.changeText(await screen.findByLabelText('Código'), ' 123 456 ');
    await screen.findByRole('tab', { name: 'Carteras' });

    expect(app.api.getRequests('verifyCode')[0].body.code).toBe(SIGN_IN_CODE);
  });

  it('sends another code on request', async () => {
    const app = await renderApp({ isSignedIn: false });
    await requestSignInCode(app.user, 'eva@example.com');

    await app.user.press(await screen.findByRole('button', { name: 'Enviar otro código' }));

    expect(await screen.findByText('Te hemos enviado un código nuevo')).toBeOnTheScreen();
    expect(app.api.getRequests('requestCode')).toHaveLength(2);
  });
});
