import type { PasskeyResponse, SubscriptionResponse } from '@/api/generated';

import type { Handlers } from '../types';
import { createLedgerState } from './ledger';

const passkeyOptions = { challengeId: 'challenge-1', options: { challenge: 'Y2hhbGxlbmdl' } };

export function createAccountState() {
  const passkeys: PasskeyResponse[] = [];
  const subscription: Pick<SubscriptionResponse, 'store' | 'isAutoRenewing'> = {
    store: null,
    isAutoRenewing: null,
  };
  return { passkeys, subscription };
}

export const accountHandlers: Handlers = {
  getSubscription: (_request, { account, auth }) => ({
    plan: auth.account.plan,
    planExpiresAt: auth.account.planExpiresAt,
    ...account.subscription,
  }),
  submitReceipt({ body }, { account, auth }) {
    account.subscription = { store: body.store, isAutoRenewing: true };
    auth.account.plan = 'trial';
    auth.account.planExpiresAt = '2099-01-08T12:00:00Z';
    return auth.account;
  },

  createPasskeyRegistrationOptions: () => passkeyOptions,
  createPasskeySignInOptions: () => passkeyOptions,
  verifyPasskey: () => ({ token: 'passkey-token' }),
  listPasskeys: (_request, { account }) => ({ items: account.passkeys, nextCursor: null }),
  createPasskey({ body }, { account }) {
    const passkey = {
      id: `passkey-${account.passkeys.length + 1}`,
      name: body.name,
      createdAt: '2025-03-03T12:00:00Z',
      lastUsedAt: null,
    };
    account.passkeys.push(passkey);
    return passkey;
  },
  deletePasskey({ path }, { account }) {
    account.passkeys = account.passkeys.filter(({ id }) => id !== path.passkey_id);
  },

  exportAccount: (_request, { auth }) => ({ version: 1, users: [auth.account] }),
  exportPortfolio: ({ path }) => ({
    fileName: `plusvalo-${path.portfolio_id}.csv`,
    content: '\uFEFFFecha;Tipo\r\n',
  }),
  deleteAccount(_request, state) {
    state.account = createAccountState();
    state.ledger = createLedgerState();
  },
};
