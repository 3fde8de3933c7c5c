import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';

import { Column, ExpandableCard, Text } from '@/components';
import { useTranslation } from '@/i18n';

import type { TransactionValues } from './transactionSchema';
import type { FieldName } from './transactionTypes';
import { useEcbRate } from './useEcbRate';

interface DetailFieldsCardProps {
  control: Control<TransactionValues>;
  /** The fields that `children` renders. */
  names: FieldName[];
  children: ReactNode;
}

/** Holds the optional fields. It starts expanded if one has a value, and stays so while one needs input. */
export function DetailFieldsCard({
  control,
  names,
  children,
}: DetailFieldsCardProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { errors } = useFormState({ control });
  const values = useWatch({ control, name: names });
  const [isExpanded, setIsExpanded] = useState(values.some((value) => value !== ''));
  const ecbRate = useEcbRate(control);
  const needsInput = names.some(
    (name) => name in errors || (name === 'eurRate' && ecbRate.isMissing),
  );

  return (
    <ExpandableCard
      summary={<Text variant="bodyMedium">{t('transactionForm.details')}</Text>}
      isExpanded={isExpanded || needsInput}
      onToggle={() => setIsExpanded(!isExpanded)}
    >
      <Column gap="lg">{children}</Column>
    </ExpandableCard>
  );
}
