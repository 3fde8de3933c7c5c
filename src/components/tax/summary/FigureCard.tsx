import type { ReactElement, ReactNode } from 'react';

import { Amount, Column, ExpandableCard, type FigureKind, Pill, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';

interface FigureCardProps {
  label: string;
  value: string | null;
  kind?: FigureKind;
  isIncomplete: boolean;
  testID: string;
  /** The calculation of `value`. */
  children: ReactNode;
}

export function FigureCard({
  label,
  value,
  kind,
  isIncomplete,
  ...cardProps
}: FigureCardProps): ReactElement {
  const { t } = useTranslation('tax');
  return (
    <ExpandableCard
      {...cardProps}
      summary={
        <Column gap="xxs">
          <Row wrap gap="sm">
            <Text variant="label">{label}</Text>
            {isIncomplete && <Pill tone="negative" label={t('status.incomplete')} />}
          </Row>
          <Amount
            value={value}
            kind={kind}
            tone={isIncomplete ? 'secondary' : undefined}
            variant="figureMedium"
          />
        </Column>
      }
    />
  );
}
