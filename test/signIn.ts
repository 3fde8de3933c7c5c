import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

import { SIGN_IN_CODE } from './api/handlers/auth';

type User = ReturnType<typeof userEvent.setup>;

/** Starts on Welcome. */
export async function requestSignInCode(user: User, email: string) {
  await user.press(await screen.findByRole('button', { name: 'Entrar o crear cuenta' }));
  await user.paste(await screen.findByLabelText('Correo electrónico'), email);
  await user.press(screen.getByRole('button', { name: 'Enviar código' }));
}

export async function signInWithCode(user: User, email: string) {
  await requestSignInCode(user, email);
  fireEvent.changeText(await screen.findByLabelText('Código'), SIGN_IN_CODE);
  await screen.findByRole('tab', { name: 'Carteras' });
}
