import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { createDecimalSchema, DecimalField, FormSection } from '@/components/form';
import { useTranslation } from '@/i18n';

import { CorrectionFormScreen } from './CorrectionFormScreen';
import type { CorrectionProps } from './CorrectionProps';

const valueSchema = z.object({ amount: createDecimalSchema() });

/** Asks for the euro value of a crypto swap or reward. */
export function MarketValueForm(props: CorrectionProps): ReactElement {
  const { t } = useTranslation('imports');
  const form = useForm({ resolver: zodResolver(valueSchema), defaultValues: { amount: '' } });

  return (
    <CorrectionFormScreen
      {...props}
      title={t('correction.title')}
      form={form}
      buildInput={({ amount }) => ({ amount, currency: 'EUR' })}
    >
      <FormSection>
        <DecimalField
          control={form.control}
          name="amount"
          label={t('correction.marketValue')}
          unit="EUR"
        />
      </FormSection>
    </CorrectionFormScreen>
  );
}
