import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import type { PortfolioKind, PortfolioResponse } from '@/api/generated';
import { useCreatePortfolio, useDeletePortfolio, useUpdatePortfolio } from '@/api/portfolios';
import { navigateBack, showToast } from '@/components';
import { runLimitedAction } from '@/components/account/proGate';
import {
  createDecimalSchema,
  createTextSchema,
  DecimalField,
  FormScreen,
  FormSection,
  SegmentedField,
  SwitchField,
  TextField,
} from '@/components/form';
import { convertFractionToPercent, convertPercentToFraction } from '@/format';
import { i18n, useTranslation } from '@/i18n';

import { confirmDeletion } from './confirmDeletion';

const MAX_NAME_LENGTH = 40;
const PORTFOLIO_KINDS = ['real', 'simulated', 'other'] as const satisfies PortfolioKind[];

const portfolioSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  kind: z.enum(PORTFOLIO_KINDS),
  includeInTax: z.boolean(),
  ownershipPercent: createDecimalSchema().refine(
    (percent) => Number(percent) <= 100,
    () => ({ message: i18n.t('fieldErrors.percent', { ns: 'ledger' }) }),
  ),
});

interface PortfolioFormProps {
  title: string;
  /** The portfolio being edited. */
  original?: PortfolioResponse;
}

export function PortfolioForm({ title, original }: PortfolioFormProps): ReactElement {
  const { t } = useTranslation('ledger');
  const createPortfolio = useCreatePortfolio();
  const updatePortfolio = useUpdatePortfolio();
  const deletePortfolio = useDeletePortfolio();
  const form = useForm({
    resolver: zodResolver(portfolioSchema),
    defaultValues: {
      name: original?.name ?? '',
      kind: original?.kind ?? 'real',
      includeInTax: original?.includeInTax ?? true,
      ownershipPercent: convertFractionToPercent(original?.ownershipFraction ?? '1'),
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  // Choosing a kind resets the switch to that kind's default, so that a child's or a simulated
  // portfolio does not enter the user's tax report by oversight.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (name === 'kind') form.setValue('includeInTax', values.kind === 'real');
        },
      }),
    [form],
  );

  async function submitForm({
    ownershipPercent,
    ...fields
  }: z.infer<typeof portfolioSchema>): Promise<boolean> {
    const body = { ...fields, ownershipFraction: convertPercentToFraction(ownershipPercent) };
    const portfolio = await runLimitedAction('portfolios', () =>
      original
        ? updatePortfolio.mutateAsync({ portfolioId: original.id, body })
        : createPortfolio.mutateAsync(body),
    );
    if (portfolio === undefined) return false;
    showToast(t('portfolioForm.saved'));
    if (original) navigateBack();
    else router.replace({ pathname: '/portfolios/[id]', params: { id: portfolio.id } });
    return true;
  }

  async function requestDeletion({ id, name }: PortfolioResponse): Promise<boolean> {
    const isConfirmed = await confirmDeletion({
      title: t('portfolioForm.deleteTitle', { name }),
      message: t('portfolioForm.deleteMessage'),
    });
    if (!isConfirmed) return false;
    await deletePortfolio.mutateAsync(id);
    showToast(t('portfolioForm.deleted'));
    router.dismissTo('/');
    return true;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitForm}
      deleteAction={
        original && { label: t('portfolioForm.delete'), onPress: () => requestDeletion(original) }
      }
    >
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('portfolioForm.namePlaceholder')}
          maxLength={MAX_NAME_LENGTH}
        />
        <SegmentedField
          control={control}
          name="kind"
          label={t('portfolioForm.kind')}
          hint={t(`portfolioKinds.${kind}.description`)}
          options={PORTFOLIO_KINDS.map((value) => ({
            value,
            label: t(`portfolioKinds.${value}.label`),
          }))}
        />
      </FormSection>
      <FormSection title={t('portfolioForm.taxSection')}>
        <SwitchField
          control={control}
          name="includeInTax"
          label={t('portfolioForm.includeInTax')}
          hint={t('portfolioForm.includeInTaxHint')}
        />
        <DecimalField
          control={control}
          name="ownershipPercent"
          label={t('portfolioForm.ownership')}
          hint={t('portfolioForm.ownershipHint')}
          unit="%"
          isPublic
        />
      </FormSection>
    </FormScreen>
  );
}
