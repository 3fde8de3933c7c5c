import type { ReactElement } from 'react';

import type { FormSectionResponse } from '@/api/generated';
import { SectionTitle } from '@/components';
import { getSectionNote } from '@/report/formSections';
import { useReportLocale } from '@/report/reportLocale';
import { describeValue } from '@/report/reportText';

import { Footnote } from '../Footnote';

/** The total lets the user check what they have typed against the form's own sum. */
export function FormSectionHeader({ figures }: { figures: FormSectionResponse }): ReactElement {
  const locale = useReportLocale();
  const { t, format } = locale;
  const total = format.formatMoney(figures.gainEur, { showSign: true });
  const lines = [describeValue(t('figures.total'), total, locale), getSectionNote(figures, locale)];
  return (
    <>
      <SectionTitle title={t(`guide.sections.${figures.section}`)} count={figures.rowCount} />
      <Footnote text={lines.filter(Boolean).join('\n')} />
    </>
  );
}
