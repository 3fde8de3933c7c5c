import type { ReactElement } from 'react';

import type { IncomePaymentResponse } from '@/api/generated';
import { Amount, Card, Column, Text } from '@/components';
import { EntityRow } from '@/components/tracker/EntityRow';
import { useReportLocale } from '@/report/reportLocale';
import { describeRate, joinCaption } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { openTransaction } from '../navigation';

export function PaymentCard({ payment }: { payment: IncomePaymentResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const { assetName, rate } = payment;
  const kindName = t(`income.kinds.${payment.kind}`);
  return (
    <Card onPress={() => openTransaction(payment)}>
      <Column gap="xs">
        <EntityRow
          title={assetName ?? kindName}
          subtitle={joinCaption(
            format.formatDate(payment.paymentDate, 'dayMonth'),
            assetName && kindName,
          )}
        >
          <Amount value={payment.grossEur} />
        </EntityRow>
        {rate.source !== 'euro' && (
          <Text variant="caption">
            {joinCaption(
              format.formatMoney(payment.amount, { currency: rate.currency }),
              describeRate(rate, locale),
            )}
          </Text>
        )}
        <AmountLine
          label={t('figures.foreignWithholding')}
          value={payment.foreignWithholdingEur}
          isOptional
        />
        <AmountLine
          label={t('figures.spanishWithholding')}
          value={payment.spanishWithholdingEur}
          isOptional
        />
      </Column>
    </Card>
  );
}
