import type { ReactElement } from 'react';

import type { FormValueResponse } from '@/api/generated';
import { ListGroup, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';
import { joinCaption } from '@/report/reportText';

import { AmountCopyRow } from './CopyRow';
import type { ValueCopier } from './useValueCopier';

interface FormValueGroupProps {
  title: string;
  values: FormValueResponse[];
  copier: ValueCopier;
}

export function FormValueGroup({
  title,
  values,
  copier,
}: FormValueGroupProps): ReactElement | null {
  const { t } = useTranslation('tax');
  if (values.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        {values.map(({ field, box, amountEur }) => (
          <AmountCopyRow
            key={field}
            groupKey={field}
            copier={copier}
            label={joinCaption(t(`guide.fields.${field}`), box === null && t('guide.noBox'))}
            box={box}
            amountEur={amountEur}
          />
        ))}
      </ListGroup>
    </>
  );
}
