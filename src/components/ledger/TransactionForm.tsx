import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { AssetResponse, PortfolioResponse, TransactionResponse } from '@/api/generated';
import { useDeleteTransaction } from '@/api/transactions';
import { navigateBack, showToast } from '@/components';
import { runLimitedAction } from '@/components/account/proGate';
import { DateField, FieldRow, FormScreen, FormSection, SelectField } from '@/components/form';
import { RepurchaseWarning } from '@/components/planning/RepurchaseWarning';
import { useLossSaleAnnouncement } from '@/components/tax/useLossSaleAnnouncement';
import { useTranslation } from '@/i18n';

import { confirmDeletion } from './confirmDeletion';
import { DetailFieldsCard } from './DetailFieldsCard';
import { NetAmountLine } from './NetAmountLine';
import { TransactionField } from './TransactionField';
import { transactionSchema, type TransactionValues } from './transactionSchema';
import { TransactionTypeField } from './TransactionTypeField';
import {
  type FieldName,
  type FormLine,
  formTypes,
  getVisibleDetailFields,
  transactionTypes,
  typeDefinitions,
} from './transactionTypes';
import { useDependentFieldReset } from './useDependentFieldReset';
import { useSaveTransaction } from './useSaveTransaction';

interface TransactionFormProps {
  title: string;
  defaultValues: TransactionValues;
  portfolios: PortfolioResponse[];
  /** The transaction being edited. */
  original?: TransactionResponse;
}

export function TransactionForm({
  title,
  defaultValues,
  portfolios,
  original,
}: TransactionFormProps): ReactElement {
  const { t } = useTranslation('ledger');
  const saveTransaction = useSaveTransaction(original);
  const deleteTransaction = useDeleteTransaction();
  const announceLossSales = useLossSaleAnnouncement();
  const form = useForm({ resolver: zodResolver(transactionSchema), defaultValues });
  const { control } = form;
  useDependentFieldReset(form);

  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });
  const detailFields = getVisibleDetailFields(type, currency);

  function adoptAssetCurrency(asset: AssetResponse): void {
    if (!original && !form.getFieldState('currency').isDirty) {
      form.setValue('currency', asset.currency);
    }
  }

  function renderField(name: FieldName): ReactElement {
    return (
      <TransactionField
        key={name}
        control={control}
        name={name}
        portfolios={portfolios}
        onAssetSelect={adoptAssetCurrency}
      />
    );
  }

  function renderLine(line: FormLine): ReactElement {
    const names = [line].flat();
    const hasBoughtQuantity = names.includes(
      type === 'crypto_swap' ? 'targetQuantity' : 'quantity',
    );
    return (
      <Fragment key={names.join()}>
        <FieldRow>{names.map(renderField)}</FieldRow>
        {hasBoughtQuantity && <RepurchaseWarning control={control} transactionId={original?.id} />}
      </Fragment>
    );
  }

  async function submitForm(values: TransactionValues): Promise<boolean> {
    const transaction = await runLimitedAction('portfolios', () => saveTransaction(values));
    if (transaction === undefined) return false;
    showToast(t('transactionForm.saved'));
    navigateBack();
    if (transaction.type === 'sell') {
      void announceLossSales({
        transactionId: transaction.id,
        portfolioId: transaction.portfolioId,
      });
    }
    return true;
  }

  async function requestDeletion(transactionId: string): Promise<boolean> {
    const isConfirmed = await confirmDeletion({
      title: t('transactionForm.deleteTitle'),
      message: t('transactionForm.deleteMessage'),
    });
    if (!isConfirmed) return false;
    await deleteTransaction.mutateAsync(transactionId);
    showToast(t('transactionForm.deleted'));
    navigateBack();
    return true;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitForm}
      deleteAction={
        original && {
          label: t('transactionForm.delete'),
          onPress: () => requestDeletion(original.id),
        }
      }
    >
      <TransactionTypeField control={control} types={original ? transactionTypes : formTypes} />
      <FormSection>
        {portfolios.length > 1 && (
          <SelectField
            control={control}
            name="portfolioId"
            label={t('fields.portfolioId')}
            options={portfolios.map(({ id, name }) => ({ value: id, label: name }))}
            disabled={original !== undefined}
          />
        )}
        <DateField control={control} name="tradeDate" label={t('fields.tradeDate')} />
        {typeDefinitions[type].mainFields.map(renderLine)}
        <NetAmountLine control={control} />
      </FormSection>
      {detailFields.length > 0 && (
        // The key reveals a value that was typed under another type and would be saved unseen.
        <DetailFieldsCard key={type} control={control} names={detailFields}>
          {detailFields.map(renderField)}
        </DetailFieldsCard>
      )}
    </FormScreen>
  );
}
