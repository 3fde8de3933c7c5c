import { i18n } from '@/i18n';

import type { FieldName, FormType } from './transactionTypes';

/** Returns the label that `type` gives the field, such as "Source fund", or else its general one. */
export function getFieldLabel(name: FieldName, type: FormType): string {
  const defaultValue = i18n.t(`fields.${name}`, { ns: 'ledger' });
  return i18n.t(`fieldsByType.${type}.${name}`, { ns: 'ledger', defaultValue });
}
