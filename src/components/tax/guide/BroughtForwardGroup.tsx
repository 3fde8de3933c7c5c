import type { ReactElement } from 'react';

import type { CarriedLossResponse } from '@/api/generated';
import { ListGroup, SectionTitle } from '@/components';
import { useTranslation } from '@/i18n';

import { Footnote } from '../Footnote';
import { AmountCopyRow } from './CopyRow';
import type { ValueCopier } from './useValueCopier';

interface BroughtForwardGroupProps {
  losses: CarriedLossResponse[];
  copier: ValueCopier;
}

/** The form arrives at the report's savings base only if it also holds these losses. */
export function BroughtForwardGroup({
  losses,
  copier,
}: BroughtForwardGroupProps): ReactElement | null {
  const { t } = useTranslation('tax');
  if (losses.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('filedLosses.title')} />
      <Footnote text={t('guide.broughtForwardNote')} />
      <ListGroup>
        {losses.map(({ group, originYear, amountEur }) => (
          <AmountCopyRow
            key={`${originYear}-${group}`}
            groupKey="brought_forward"
            copier={copier}
            label={t(`losses.${group}`, { year: originYear })}
            amountEur={amountEur}
          />
        ))}
      </ListGroup>
    </>
  );
}
