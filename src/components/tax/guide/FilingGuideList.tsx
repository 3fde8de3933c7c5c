import type { ReactElement, ReactNode } from 'react';

import type { FilingGuideResponse, FormRowResponse, FormSection } from '@/api/generated';
import { type ReportScope, useFormRows } from '@/api/taxReports';
import { Column, QueryState, ScreenList, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';

import { Footnote } from '../Footnote';
import { FormRowCard } from './FormRowCard';
import { FormValueGroup } from './FormValueGroup';
import type { ValueCopier } from './useValueCopier';

export type GuideFilter = 'all' | 'income' | FormSection | 'closing';

interface FilingGuideListProps {
  guide: FilingGuideResponse;
  scope: ReportScope;
  filter: GuideFilter;
  copier: ValueCopier;
  header: ReactNode;
}

function getRowKey({ section, transactionId, hasRepurchaseMark }: FormRowResponse): string {
  return [section, transactionId, hasRepurchaseMark].join(':');
}

export function FilingGuideList({
  guide,
  scope,
  filter,
  copier,
  header,
}: FilingGuideListProps): ReactElement {
  const { t } = useTranslation('tax');
  const selectedSection = guide.sections.find(({ section }) => section === filter)?.section;
  const query = useFormRows(scope, selectedSection);
  const showsAll = filter === 'all';
  const showsRows = showsAll || selectedSection !== undefined;
  const hasAllRows = query.data !== undefined && !query.hasNextPage;

  function renderRow(row: FormRowResponse, index: number): ReactElement | null {
    const figures = guide.sections.find(({ section }) => section === row.section);
    // After a write, the rows can be refreshed before the guide that has their boxes.
    if (!figures) return null;
    return (
      <Column>
        {query.data?.[index - 1]?.section !== row.section && (
          <SectionTitle title={t(`guide.sections.${row.section}`)} count={figures.rowCount} />
        )}
        <FormRowCard row={row} rowKey={getRowKey(row)} boxes={figures.boxes} copier={copier} />
      </Column>
    );
  }

  return (
    <ScreenList
      data={showsRows ? query.data : undefined}
      extraData={copier.copiedKeys}
      pagination={showsRows ? query : undefined}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => renderRow(item, index)}
      header={
        <>
          {header}
          {(showsAll || filter === 'income') && (
            <FormValueGroup
              title={t('guide.incomeTitle')}
              values={guide.incomeValues}
              copier={copier}
            />
          )}
          {showsRows && <QueryState query={query} />}
        </>
      }
      footer={
        <>
          {((showsAll && hasAllRows) || filter === 'closing') && (
            <FormValueGroup
              title={t('guide.closing')}
              values={guide.closingValues}
              copier={copier}
            />
          )}
          <Footnote text={t('about.disclaimer')} />
        </>
      }
    />
  );
}
