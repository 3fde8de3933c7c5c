import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { AssetOverviewResponse } from '@/api/generated';
import { useDeleteManualPrice, useSaveManualPrice } from '@/api/marketData';
import {
  confirmAction,
  IconButton,
  ListGroup,
  ListRow,
  navigateBack,
  showToast,
  useErrorToast,
} from '@/components';
import {
  createDecimalSchema,
  DateField,
  DecimalField,
  FormScreen,
  FormSection,
  pastDateSchema,
} from '@/components/form';
import { getToday, useFormat } from '@/format';
import { useTranslation } from '@/i18n';

const manualPriceSchema = z.object({ value: createDecimalSchema(), date: pastDateSchema });

/** An older price is corrected by saving its date again. */
const MAX_LISTED_PRICE_COUNT = 24;

interface ManualPriceProps {
  overview: AssetOverviewResponse;
}

export function ManualPriceForm({ overview }: ManualPriceProps): ReactElement {
  const { t } = useTranslation('tracker');
  const { asset } = overview;
  const savePrice = useSaveManualPrice(asset.id);
  const form = useForm({
    resolver: zodResolver(manualPriceSchema),
    defaultValues: { value: '', date: getToday() },
  });

  async function submitForm(values: z.infer<typeof manualPriceSchema>): Promise<void> {
    await savePrice.mutateAsync(values);
    showToast(t('manualPrice.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      title={t('menu.enterPrice.label')}
      subtitle={asset.name}
      form={form}
      onSubmit={submitForm}
    >
      <FormSection>
        <DecimalField
          control={form.control}
          name="value"
          label={t('manualPrice.value')}
          hint={t('manualPrice.hint')}
          unit={asset.currency}
          autoFocus
        />
        <DateField control={form.control} name="date" label={t('manualPrice.date')} />
      </FormSection>
      {overview.manualPrices.length > 0 && <SavedPrices overview={overview} />}
    </FormScreen>
  );
}

function SavedPrices({ overview }: ManualPriceProps): ReactElement {
  const { t } = useTranslation(['tracker', 'ui']);
  const { formatDate, formatPrice } = useFormat();
  const deletePrice = useDeleteManualPrice(overview.asset.id);
  const showError = useErrorToast();

  async function confirmDeletion(date: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('manualPrice.delete', { date: formatDate(date) }),
      confirmLabel: t('ui:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePrice.mutate(date, { onError: showError });
  }

  return (
    <ListGroup title={t('manualPrice.listTitle')}>
      {overview.manualPrices.slice(0, MAX_LISTED_PRICE_COUNT).map(({ date, value, currency }) => (
        <ListRow
          key={date}
          label={formatPrice(value, { currency })}
          description={formatDate(date)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={t('manualPrice.delete', { date: formatDate(date) })}
              variant="plain"
              tone="negative"
              disabled={deletePrice.isPending}
              onPress={() => void confirmDeletion(date)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
