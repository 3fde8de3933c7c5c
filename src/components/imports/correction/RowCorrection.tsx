import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components';
import type { FormType } from '@/components/ledger/transactionTypes';
import { useTranslation } from '@/i18n';

import { AllPurchasesButton } from './AllPurchasesButton';
import type { CorrectionProps } from './CorrectionProps';
import { needsOriginalLots } from './lotValues';
import { MarketValueForm } from './MarketValueForm';
import { OriginalLotsForm } from './OriginalLotsForm';
import { RowActionsScreen } from './RowActionsScreen';
import { RowFieldsForm } from './RowFieldsForm';
import { RowTypeList } from './RowTypeList';

/** The row amends a stored transaction, so importing it would count that transaction twice. */
const AMENDMENT_CODES = ['unmatched_withholding', 'unmatched_cancellation', 'withholding_differs'];

/** Asks for the type first if the file gave none, because a default type could be saved unread. */
function FullCorrection({ batch, row }: CorrectionProps): ReactElement {
  const [type, setType] = useState<FormType | null>(row.type);
  if (type !== null) return <RowFieldsForm batch={batch} row={row} defaultType={type} />;
  return (
    <RowActionsScreen batch={batch} row={row}>
      <RowTypeList errorCode={row.errorCode} onSelect={setType} />
      {row.errorCode === 'direction_required' && <AllPurchasesButton importId={batch.id} />}
    </RowActionsScreen>
  );
}

/** Selects the screen that asks for just what the row's error needs. */
export function RowCorrection({ batch, row }: CorrectionProps): ReactElement {
  const { t } = useTranslation('imports');
  const [isEditingAllFields, setIsEditingAllFields] = useState(false);
  const props = { batch, row, onEditAll: () => setIsEditingAllFields(true) };
  const { earlierErrorIndex } = row.errorParams;

  function openTransactions(): void {
    router.push({
      pathname: '/portfolios/[id]',
      params: { id: batch.portfolioId, tab: 'transactions' },
    });
  }

  if (isEditingAllFields) return <FullCorrection batch={batch} row={row} />;
  // The earlier row may supply the missing units. Giving them a cost here would hold them twice.
  if (earlierErrorIndex !== undefined) {
    return (
      <RowActionsScreen {...props}>
        <Button
          label={t('correction.openEarlierRow')}
          onPress={() => router.setParams({ rowIndex: earlierErrorIndex })}
        />
      </RowActionsScreen>
    );
  }
  if (AMENDMENT_CODES.includes(row.errorCode ?? '')) {
    return (
      <RowActionsScreen {...props}>
        <Button label={t('correction.openTransactions')} onPress={openTransactions} />
      </RowActionsScreen>
    );
  }
  if (needsOriginalLots(row) || row.openingLots.length > 0) return <OriginalLotsForm {...props} />;
  if (row.errorCode === 'market_value_required') return <MarketValueForm {...props} />;
  return <FullCorrection batch={batch} row={row} />;
}
