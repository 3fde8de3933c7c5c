import { i18n } from '@/i18n';

import type { Confirmation } from './useConfirmedAction';

export function buildDismissalConfirmation(title: string): Confirmation {
  return {
    title,
    message: i18n.t('correction.dismissMessage', { ns: 'imports' }),
    confirmLabel: i18n.t('correction.dismissConfirm', { ns: 'imports' }),
    isDestructive: true,
  };
}
