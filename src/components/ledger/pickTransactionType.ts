import { type IconName, pickOption } from '@/components';
import { i18n } from '@/i18n';

import { type FormType, typeDefinitions } from './transactionTypes';

export function describeType(type: FormType): {
  icon: IconName;
  label: string;
  description: string;
} {
  return {
    icon: typeDefinitions[type].icon,
    label: i18n.t(`types.${type}.label`, { ns: 'ledger' }),
    description: i18n.t(`types.${type}.description`, { ns: 'ledger' }),
  };
}

export function pickTransactionType(
  types: FormType[],
  value?: FormType,
): Promise<FormType | undefined> {
  return pickOption({
    title: i18n.t('transactionForm.type', { ns: 'ledger' }),
    value,
    options: types.map((type) => ({ value: type, ...describeType(type) })),
  });
}
