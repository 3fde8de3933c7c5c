import { showToast, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

import { useKeySet } from '../useKeySet';

export interface ValueCopier {
  /** The values copied so far, which the guide marks to show the user's progress. */
  copiedKeys: ReadonlySet<string>;
  copyValue: (key: string, text: string) => Promise<void>;
}

export function useValueCopier(isReportIncomplete: boolean): ValueCopier {
  const { t } = useTranslation('tax');
  const { clipboard } = useServices();
  const showErrorToast = useErrorToast();
  const { keys: copiedKeys, addKey } = useKeySet();

  async function copyValue(key: string, text: string): Promise<void> {
    try {
      await clipboard.copyText(text);
    } catch (error) {
      return showErrorToast(error);
    }
    addKey(key);
    if (isReportIncomplete) showToast(t('guide.copiedIncomplete'), 'error');
    else showToast(t('guide.copied'));
  }

  return { copiedKeys, copyValue };
}
