import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCorrectImportRows } from '@/api/imports';
import { usePortfolios } from '@/api/portfolios';
import { Button, navigateBack } from '@/components';
import { DateField, FieldRow, FormSection } from '@/components/form';
import { TransactionField } from '@/components/ledger/TransactionField';
import { TransactionTypeField } from '@/components/ledger/TransactionTypeField';
import {
  type FieldName,
  type FormLine,
  transactionTypes,
} from '@/components/ledger/transactionTypes';
import { useDependentFieldReset } from '@/components/ledger/useDependentFieldReset';
import { useTranslation } from '@/i18n';

import { CorrectionFormScreen, type CorrectionProps } from './CorrectionFormScreen';
import { ImportAssetField } from '../matching/ImportAssetField';
import { buildRowInput, convertRowToValues, getFormLines, rowSchema } from './rowValues';
import { useConfirmedAction } from '../useConfirmedAction';

const DIRECTION_ERROR_CODE = 'direction_required';

function AllPurchasesButton({ importId }: { importId: string }): ReactElement {
  const { t } = useTranslation(['imports', 'ui']);
  const correctRows = useCorrectImportRows(importId, DIRECTION_ERROR_CODE);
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

/** Edits every field of a row, with the fields and rules of the transaction form. */
export function RowFieldsForm({ batch, row }: CorrectionProps): ReactElement {
  const { t } = useTranslation(['imports', 'ledger']);
  const portfolios = usePortfolios().data?.items ?? [];
  const form = useForm({
    resolver: zodResolver(rowSchema),
    defaultValues: convertRowToValues(row, batch.portfolioId),
  });
  const { control } = form;
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  useDependentFieldReset(form);

  function renderField(name: FieldName): ReactElement {
    return name === 'assetId' || name === 'targetAssetId' ? (
      <ImportAssetField
        key={name}
        control={control}
        name={name}
        importId={batch.id}
        label={t(`ledger:fields.${name}`)}
      />
    ) : (
      <TransactionField key={name} control={control} name={name} portfolios={portfolios} />
    );
  }

  function renderLine(line: FormLine): ReactElement {
    if (typeof line === 'string') return renderField(line);
    return <FieldRow key={line.join()}>{line.map(renderField)}</FieldRow>;
  }

  return (
    <CorrectionFormScreen
      title={t('correction.title')}
      batch={batch}
      row={row}
      form={form}
      buildInput={buildRowInput}
    >
      {row.errorCode === DIRECTION_ERROR_CODE && <AllPurchasesButton importId={batch.id} />}
      <TransactionTypeField control={control} types={transactionTypes} />
      <FormSection>
        <DateField control={control} name="tradeDate" label={t('ledger:fields.tradeDate')} />
        {getFormLines(type, currency).map(renderLine)}
      </FormSection>
    </CorrectionFormScreen>
  );
}
