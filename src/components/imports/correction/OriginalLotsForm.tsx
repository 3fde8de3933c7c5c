import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components';
import { CurrencyField, DateField, DecimalField, FieldRow, FormSection } from '@/components/form';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';

import { CorrectionFormScreen } from './CorrectionFormScreen';
import type { CorrectionProps } from './CorrectionProps';
import {
  buildLotsInput,
  createDefaultLots,
  createEmptyLot,
  createLotsSchema,
  needsOriginalLots,
} from './lotValues';

/** Asks when and for how much the user bought units that were moved in or sold beyond holdings. */
export function OriginalLotsForm(props: CorrectionProps): ReactElement {
  const { row } = props;
  const { t } = useTranslation(['imports', 'ledger']);
  const form = useForm({
    resolver: zodResolver(createLotsSchema(row, useFormat())),
    defaultValues: { lots: createDefaultLots(row) },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'lots' });
  const lots = useWatch({ control, name: 'lots' });
  const hasSeveralLots = fields.length > 1;

  return (
    <CorrectionFormScreen
      {...props}
      title={t('correction.lotsTitle')}
      form={form}
      buildInput={(values) => buildLotsInput(row, values)}
    >
      {fields.map(({ id }, index) => (
        <FormSection
          key={id}
          title={hasSeveralLots ? t('correction.lot', { number: index + 1 }) : undefined}
        >
          <DateField
            control={control}
            name={`lots.${index}.tradeDate`}
            label={t('correction.purchaseDate')}
            maximumDate={row.tradeDate ?? undefined}
          />
          <FieldRow>
            <DecimalField
              control={control}
              name={`lots.${index}.quantity`}
              label={t('ledger:fields.quantity')}
            />
            <CurrencyField
              control={control}
              name={`lots.${index}.currency`}
              label={t('ledger:fields.currency')}
            />
          </FieldRow>
          <DecimalField
            control={control}
            name={`lots.${index}.cost`}
            label={t('correction.cost')}
            unit={lots[index]?.currency}
          />
          {(hasSeveralLots || !needsOriginalLots(row)) && (
            <Button
              label={t('correction.removeLot')}
              variant="destructiveText"
              onPress={() => remove(index)}
            />
          )}
        </FormSection>
      ))}
      <Button
        label={t('correction.addLot')}
        icon="plus"
        variant="secondary"
        onPress={() => append(createEmptyLot(row), { shouldFocus: false })}
      />
    </CorrectionFormScreen>
  );
}
