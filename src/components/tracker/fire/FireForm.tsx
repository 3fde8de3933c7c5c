import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSaveFireInputs } from '@/api/fire';
import type { FireInputs } from '@/api/generated';
import { Card, Notice, showToast, Text } from '@/components';
import { DecimalField, FieldRow, FormScreen, FormSection } from '@/components/form';
import { useTranslation } from '@/i18n';

import { FireChart } from './FireChart';
import { fireFormSchema, getFireFormValues, projectFromInputs } from './fireInputs';
import { FireResult } from './FireResult';

interface FireFormProps {
  savedInputs: FireInputs | null;
  /** Null when the portfolios cannot be valued. */
  currentCapitalEur: string | null;
}

export function FireForm({ savedInputs, currentCapitalEur }: FireFormProps): ReactElement {
  const { t } = useTranslation('tracker');
  const saveInputs = useSaveFireInputs();
  const form = useForm({
    resolver: zodResolver(fireFormSchema),
    defaultValues: getFireFormValues(savedInputs),
    mode: 'onChange',
  });
  const { control } = form;
  const inputs = fireFormSchema.safeParse(useWatch({ control })).data;
  const projection = inputs && projectFromInputs(inputs, currentCapitalEur ?? '0');

  async function submitForm(values: FireInputs): Promise<void> {
    await saveInputs.mutateAsync(values);
    showToast(t('fire.saved'));
  }

  return (
    <FormScreen kind="sub" title={t('fire.title')} form={form} onSubmit={submitForm}>
      {currentCapitalEur === null && <Notice kind="warning" message={t('fire.unknownCapital')} />}
      <Card>
        <FireResult projection={projection} currentCapitalEur={currentCapitalEur} />
      </Card>
      <FormSection>
        <FieldRow>
          <DecimalField
            control={control}
            name="annualSpend"
            label={t('fire.annualSpend')}
            unit="€"
          />
          <DecimalField
            control={control}
            name="monthlySaving"
            label={t('fire.monthlySaving')}
            placeholder="0"
            unit="€"
          />
        </FieldRow>
        <FieldRow>
          <DecimalField
            control={control}
            name="realReturn"
            label={t('fire.realReturn')}
            hint={t('fire.realReturnHint')}
            unit="%"
            allowNegative
            isPublic
          />
          <DecimalField
            control={control}
            name="withdrawalRate"
            label={t('fire.withdrawalRate')}
            hint={t('fire.withdrawalRateHint')}
            unit="%"
            isPublic
          />
        </FieldRow>
      </FormSection>
      {projection && projection.monthsToTarget !== 0 && <FireChart projection={projection} />}
      <Text variant="caption" align="center">
        {t('fire.disclaimer')}
      </Text>
    </FormScreen>
  );
}
