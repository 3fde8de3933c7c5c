import type { ReactElement } from 'react';

import { useDiscardImport } from '@/api/imports';
import { IconButton, navigateBack } from '@/components';
import { useTranslation } from '@/i18n';

import { useConfirmedAction } from '../useConfirmedAction';

export function DiscardButton({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation('imports');
  const discardImport = useDiscardImport(importId);
  const runConfirmedAction = useConfirmedAction();

  function confirmDiscard(): void {
    void runConfirmedAction(
      {
        title: t('review.discard'),
        message: t('review.discardMessage'),
        confirmLabel: t('review.discardConfirm'),
        isDestructive: true,
      },
      () => discardImport.mutateAsync().then(navigateBack),
    );
  }

  return (
    <IconButton icon="trash-can-outline" label={t('review.discard')} onPress={confirmDiscard} />
  );
}
