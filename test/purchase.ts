import { screen, userEvent } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { advanceTime } from './renderApp';

/** Waits for the Paywall, starts the trial and lets the interrupted action continue. */
export async function completePurchase() {
  const name = i18n.t('paywall.startTrial', { ns: 'account', days: 7 });
  await userEvent.setup().press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}
