import type { AccountResponse } from '@/api/generated';

import { HttpError } from '../errors';
import type { Handlers } from '../types';

export const SIGN_IN_CODE = '123456';

export function createAuthState() {
  const account: AccountResponse = {
    id: 'user-1',
    email: 'ana@plusvalo.test',
    language: 'es',
    plan: 'free',
    planExpiresAt: null,
    createdAt: '2025-01-01T10:00:00Z',
  };
  return { account };
}

export const authHandlers: Handlers = {
  checkHealth: () => ({ status: 'ok' }),
  requestCode: () => undefined,
  verifyCode({ body }, { auth }) {
    if (body.code !== SIGN_IN_CODE) throw new HttpError(422, 'invalid_code');
    auth.account.email = body.email;
    return { token: `token-of-${body.email}` };
  },
  revokeSession: () => undefined,
  getAccount: (_request, { auth }) => auth.account,
  updateAccount: ({ body }, { auth }) => Object.assign(auth.account, body),
};
