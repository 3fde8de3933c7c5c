import type { ReactElement, ReactNode } from 'react';

import type { FilingGuideResponse, FormRowResponse, FormSection } from '@/api/generated';
import { useFormRows } from '@/api/taxReports';
import { Column, QueryState, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';

import { Footnote } from '../Footnote';
import type { ReportProps } from '../ReportLoader';
import { BroughtForwardGroup } from './BroughtForwardGroup';
import { FormRowCard } from './FormRowCard';
import { FormSectionHeader } from './FormSectionHeader';
import { FormValueGroup } from './FormValueGroup';
import type { ValueCopier } from './useValueCopier';

export type GuideFilter = 'all' | 'income' | FormSection | 'closing';

interface FilingGuideListProps extends ReportProps {
  guide: FilingGuideResponse;
  filter: GuideFilter;
  copier: ValueCopier;
  header: ReactNode;
}

function getRowKey({ section, transactionId, hasRepurchaseMark }: FormRowResponse): string {
  return [section, transactionId, hasRepurchaseMark].join(':');
}

export function FilingGuideList({
  guide,
  report,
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
          <FormSectionHeader figures={figures} />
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
              note={t('guide.incomeNote')}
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
            <>
              <BroughtForwardGroup losses={report.lossesBroughtForward} copier={copier} />
              <FormValueGroup
                title={t('guide.closing')}
                values={guide.closingValues}
                copier={copier}
              />
            </>
          )}
          <Footnote text={t('about.disclaimer')} />
        </>
      }
    />
  );
}
