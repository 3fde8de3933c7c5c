import type { ReactElement } from 'react';

import type { FormRowResponse, FormSection, SectionBoxesResponse } from '@/api/generated';
import { Card, Column, Divider, Notice } from '@/components';
import { isNonZero } from '@/report/amounts';
import { getSectionGainLabel } from '@/report/formSections';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity, joinCaption } from '@/report/reportText';

import { AmountLine } from '../AmountLine';
import { AmountCopyRow, CopyRow, DateCopyRow } from './CopyRow';
import type { ValueCopier } from './useValueCopier';

const SECTIONS_WITH_DATES: FormSection[] = ['crypto', 'other_assets'];

interface FormRowCardProps {
  row: FormRowResponse;
  rowKey: string;
  boxes: SectionBoxesResponse;
  copier: ValueCopier;
}

/** One operation of the tax form. */
export function FormRowCard({ row, rowKey, boxes, copier }: FormRowCardProps): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const copyProps = { groupKey: rowKey, copier };
  const hasDates = SECTIONS_WITH_DATES.includes(row.section);
  return (
    <Card testID="form-row">
      <Column gap="none">
        <CopyRow {...copyProps} label={t('guide.name')} box={boxes.issuer} text={row.assetName} />
        {hasDates && (
          <DateCopyRow {...copyProps} label={t('figures.saleDate')} date={row.saleDate} />
        )}
        {hasDates && row.firstPurchaseDate !== null && (
          <DateCopyRow
            {...copyProps}
            label={t('figures.firstPurchaseDate')}
            date={row.firstPurchaseDate}
          />
        )}
        <AmountCopyRow
          {...copyProps}
          label={t('figures.proceeds')}
          box={boxes.proceeds}
          amountEur={row.proceedsEur}
        />
        <AmountCopyRow
          {...copyProps}
          label={t('figures.cost')}
          box={boxes.cost}
          amountEur={row.costEur}
        />
      </Column>
      {row.hasRepurchaseMark && (
        <Notice kind="warning" icon="checkbox-marked-outline" message={t('guide.repurchaseMark')} />
      )}
      <Divider />
      <AmountLine
        label={getSectionGainLabel(row.section, locale)}
        hint={joinCaption(
          format.formatDate(row.saleDate),
          isNonZero(row.quantity) && describeQuantity(row.quantity, locale),
        )}
        value={row.gainEur}
        kind="change"
      />
    </Card>
  );
}
