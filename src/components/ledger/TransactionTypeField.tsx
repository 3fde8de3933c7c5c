import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Chip, Column, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { pickTransactionType } from './pickTransactionType';
import type { TransactionValues } from './transactionSchema';
import type { FormType } from './transactionTypes';

const COMMON_TYPES: FormType[] = ['buy', 'sell', 'dividend', 'fund_transfer'];

interface TransactionTypeFieldProps {
  control: Control<TransactionValues>;
  types: FormType[];
}

/** The common types as chips, the rest of `types` in a picker, and a line about the selected one. */
export function TransactionTypeField({ control, types }: TransactionTypeFieldProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { value: selectedType, onChange } = useController({ control, name: 'type' }).field;
  const isCommonType = COMMON_TYPES.includes(selectedType);

  async function pickOtherType(): Promise<void> {
    const otherTypes = types.filter((type) => !COMMON_TYPES.includes(type));
    const type = await pickTransactionType(otherTypes, selectedType);
    if (type !== undefined) onChange(type);
  }

  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        {COMMON_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`types.${type}.label`)}
            isSelected={type === selectedType}
            onPress={() => onChange(type)}
          />
        ))}
        <Chip
          label={isCommonType ? t('transactionForm.otherTypes') : t(`types.${selectedType}.label`)}
          trailingIcon="chevron-down"
          isSelected={!isCommonType}
          onPress={() => void pickOtherType()}
        />
      </Row>
      <Text variant="description">{t(`types.${selectedType}.description`)}</Text>
    </Column>
  );
}
