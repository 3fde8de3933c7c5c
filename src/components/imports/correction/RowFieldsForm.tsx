import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { usePortfolios } from '@/api/portfolios';
import { DateField, FieldRow, FormSection } from '@/components/form';
import { getFieldLabel } from '@/components/ledger/getFieldLabel';
import { NetAmountLine } from '@/components/ledger/NetAmountLine';
import { TransactionField } from '@/components/ledger/TransactionField';
import { TransactionTypeField } from '@/components/ledger/TransactionTypeField';
import {
  type FieldName,
  type FormType,
  transactionTypes,
} from '@/components/ledger/transactionTypes';
import { useDependentFieldReset } from '@/components/ledger/useDependentFieldReset';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { ImportAssetField } from '../matching/ImportAssetField';
import { CorrectionFormScreen } from './CorrectionFormScreen';
import type { CorrectionProps } from './CorrectionProps';
import { createRowSchema } from './rowSchema';
import { buildRowInput, convertRowToValues, getFormLines } from './rowValues';

/** Edits every field of a row, with the fields and rules of the transaction form. */
export function RowFieldsForm({
  batch,
  row,
  defaultType,
}: CorrectionProps & { defaultType: FormType }): ReactElement {
  const { t } = useTranslation(['imports', 'ledger']);
  const portfolios = usePortfolios().data?.items ?? [];
  const form = useForm({
    resolver: zodResolver(createRowSchema(row, useFormat())),
    defaultValues: convertRowToValues(row, defaultType, batch.portfolioId),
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
        label={getFieldLabel(name, type)}
      />
    ) : (
      <TransactionField key={name} control={control} name={name} portfolios={portfolios} />
    );
  }

  return (
    <CorrectionFormScreen
      title={t('correction.title')}
      batch={batch}
      row={row}
      form={form}
      buildInput={buildRowInput}
    >
      <TransactionTypeField control={control} types={transactionTypes} />
      <FormSection>
        <DateField control={control} name="tradeDate" label={t('ledger:fields.tradeDate')} />
        {getFormLines(type, currency).map((line) => (
          <FieldRow key={String(line)}>{[line].flat().map(renderField)}</FieldRow>
        ))}
        <NetAmountLine control={control} />
      </FormSection>
    </CorrectionFormScreen>
  );
}
