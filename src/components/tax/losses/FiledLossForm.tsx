import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useSaveFiledLosses } from '@/api/filedLosses';
import type { FiledLossResponse } from '@/api/generated';
import { navigateBack, Notice, showToast } from '@/components';
import { createDecimalSchema, DecimalField, FormScreen, FormSection } from '@/components/form';
import { useReportLocale } from '@/report/reportLocale';

const FRACTION_OF_CENT_PATTERN = /\.\d{3}/;

const lossSchema = createDecimalSchema({ sign: 'nonNegative', isOptional: true }).refine(
  (value) => !FRACTION_OF_CENT_PATTERN.test(value),
  'tooManyDecimals',
);
const schema = z.object({ gainsLossEur: lossSchema, incomeLossEur: lossSchema });

interface FiledLossFormProps {
  loss: FiledLossResponse;
  portfolioId: string | undefined;
}

export function FiledLossForm({ loss, portfolioId }: FiledLossFormProps): ReactElement {
  const { t, format } = useReportLocale();
  const { year } = loss;
  const saveLosses = useSaveFiledLosses({ year, portfolioId });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      gainsLossEur: loss.gainsLossEur ?? '',
      incomeLossEur: loss.incomeLossEur ?? '',
    },
  });

  async function submitForm(values: z.infer<typeof schema>): Promise<void> {
    await saveLosses.mutateAsync({
      gainsLossEur: values.gainsLossEur || null,
      incomeLossEur: values.incomeLossEur || null,
    });
    showToast(t('filedLosses.saved'));
    navigateBack();
  }

  return (
    <FormScreen title={t('filedLosses.formTitle', { year })} form={form} onSubmit={submitForm}>
      <Notice message={t('filedLosses.formHelp', { year })} />
      <FormSection>
        <DecimalField
          control={form.control}
          name="gainsLossEur"
          label={t('filedLosses.gains')}
          hint={t('filedLosses.fieldHint', {
            amount: format.formatMoney(loss.computedGainsLossEur),
          })}
          unit="EUR"
        />
        <DecimalField
          control={form.control}
          name="incomeLossEur"
          label={t('filedLosses.income')}
          hint={t('filedLosses.fieldHint', {
            amount: format.formatMoney(loss.computedIncomeLossEur),
          })}
          unit="EUR"
        />
      </FormSection>
    </FormScreen>
  );
}
