import { useSaveWindowLength } from '@/api/washWindows';
import { showDialog, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';

export interface NamedAsset {
  assetId: string;
  assetName: string;
}

/** Returns a function that asks whether an asset has the one-year window. It resolves to true once an answer is saved. */
export function useWindowLengthQuestion(): (asset: NamedAsset) => Promise<boolean> {
  const { t } = useTranslation('tax');
  const saveWindowLength = useSaveWindowLength();
  const showErrorToast = useErrorToast();

  return async ({ assetId, assetName }) => {
    const hasOneYearWindow = await showDialog<boolean | undefined>({
      title: t('windowQuestion.title', { asset: assetName }),
      message: t('windowQuestion.message'),
      actions: [
        { label: t('windowQuestion.twoMonths'), value: false, variant: 'secondary' },
        { label: t('windowQuestion.oneYear'), value: true, variant: 'secondary' },
        { label: t('windowQuestion.later'), value: undefined, variant: 'text' },
      ],
    });
    if (hasOneYearWindow === undefined) return false;
    try {
      await saveWindowLength.mutateAsync({ assetId, hasOneYearWindow });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
