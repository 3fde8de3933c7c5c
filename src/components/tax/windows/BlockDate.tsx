import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { WashWindowResponse } from '@/api/generated';
import { Column, Notice, Row, Text } from '@/components';
import { useReportLocale } from '@/report/reportLocale';

/** The last day inside an active window and, where it is certain, the first day outside it. */
export function BlockDate({ washWindow }: { washWindow: WashWindowResponse }): ReactElement {
  const { t, format } = useReportLocale();
  const { blockUntil, assetBlockUntil, isWindowLengthUnconfirmed } = washWindow;
  const hasLaterWindow = assetBlockUntil !== null && assetBlockUntil > blockUntil;
  const firstSafeDate = addDays(parseISO(blockUntil), 1);
  return (
    <>
      <Column accessible gap="xxs">
        <Text variant="label">{t('windows.doNotBuy')}</Text>
        <Row wrap gap="sm" align="baseline">
          <Text variant="figureLarge">{format.formatDate(blockUntil)}</Text>
          <Text variant="bodyStrong">{t('windows.inclusive')}</Text>
        </Row>
        {!hasLaterWindow && !isWindowLengthUnconfirmed && (
          <Text variant="caption">
            {t('windows.firstSafeDay', { date: format.formatDate(firstSafeDate) })}
          </Text>
        )}
      </Column>
      {hasLaterWindow && (
        <Notice
          kind="warning"
          message={t('windows.laterSale', { date: format.formatDate(assetBlockUntil) })}
        />
      )}
    </>
  );
}
