import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { TransactionValues } from './transactionSchema';

/**
 * Clears a value that another field has made wrong: the manual rate when the currency changes, and
 * the broker's total, which overrides quantity × price, when either of those changes.
 */
export function useDependentFieldReset(form: UseFormReturn<TransactionValues>): void {
  useEffect(() => {
    let latest = { ...form.getValues() };
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const previous = latest;
        latest = { ...values };
        if (values.currency !== previous.currency) form.setValue('eurRate', '');
        const hasNewTotal =
          values.quantity !== previous.quantity || values.unitPrice !== previous.unitPrice;
        // A row in import review can have a total and no price.
        if (hasNewTotal && values.unitPrice !== '') form.setValue('grossAmount', '');
      },
    });
  }, [form]);
}
