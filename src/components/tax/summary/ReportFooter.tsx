import type { ReactElement } from 'react';

import type { TaxReportResponse } from '@/api/generated';
import { Column, ExpandableCard, Text } from '@/components';
import { useReportLocale } from '@/report/reportLocale';
import { listExclusions, listMethodParagraphs } from '@/report/reportText';

import { Footnote } from '../Footnote';

export function ReportFooter({ report }: { report: TaxReportResponse }): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  return (
    <>
      <ExpandableCard
        summary={
          <Column gap="xxs">
            <Text variant="bodyMedium">{t('about.title')}</Text>
            <Text variant="caption">{t('about.summary')}</Text>
          </Column>
        }
      >
        <Paragraphs title={t('about.exclusionsTitle')} paragraphs={listExclusions(locale)} />
        <Paragraphs
          title={t('about.methodTitle')}
          paragraphs={listMethodParagraphs(report, locale)}
        />
      </ExpandableCard>
      <Footnote text={t('about.ecbNotice')} />
      <Footnote text={t('about.disclaimer')} />
    </>
  );
}

function Paragraphs({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="description">
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}
