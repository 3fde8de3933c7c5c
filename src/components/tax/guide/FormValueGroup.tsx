import type { ReactElement } from 'react';

import type { FormValueResponse } from '@/api/generated';
import { ListGroup, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';

import { Footnote } from '../Footnote';
import { AmountCopyRow } from './CopyRow';
import type { ValueCopier } from './useValueCopier';

interface FormValueGroupProps {
  title: string;
  note?: string;
  values: FormValueResponse[];
  copier: ValueCopier;
}

export function FormValueGroup({
  title,
  note,
  values,
  copier,
}: FormValueGroupProps): ReactElement | null {
  const { t } = useTranslation('tax');

  function getHint({ field, box }: FormValueResponse): string | undefined {
    if (field === 'savings_base') return t('guide.computedByForm');
    return box === null ? t('guide.noBox') : undefined;
  }

  if (values.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      {note !== undefined && <Footnote text={note} />}
      <ListGroup>
        {values.map((value) => (
          <AmountCopyRow
            key={value.field}
            groupKey={value.field}
            copier={copier}
            label={t(`guide.fields.${value.field}`)}
            hint={getHint(value)}
            box={value.box}
            amountEur={value.amountEur}
          />
        ))}
      </ListGroup>
    </>
  );
}
