import type { ReactElement } from 'react';

import { useCorrectImportRows } from '@/api/imports';
import { Button, navigateBack } from '@/components';
import { useTranslation } from '@/i18n';

import { useConfirmedAction } from '../useConfirmedAction';

/** Turns every row with no direction into a purchase. */
export function AllPurchasesButton({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const correctRows = useCorrectImportRows(importId, 'direction_required');
  const runConfirmedAction = useConfirmedAction();
  const confirmation = {
    title: t('correction.allPurchases'),
    message: t('correction.allPurchasesMessage'),
    confirmLabel: t('ui:actions.save'),
  };

  return (
    <Button
      label={t('correction.allPurchases')}
      icon="playlist-check"
      variant="secondary"
      isLoading={correctRows.isPending}
      onPress={() =>
        void runConfirmedAction(confirmation, () =>
          correctRows.mutateAsync({ type: 'buy' }).then(navigateBack),
        )
      }
    />
  );
}
