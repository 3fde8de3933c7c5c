import type { ReactElement } from 'react';

import { Column, IconBadge, Row, Text } from '@/components';
import { useFormat } from '@/format';

import type { BatchProps } from '../BatchProps';
import { describeBrokers, describeSource, parseSource } from '../sources';
import { useImportTexts } from '../useImportTexts';

/** The broker, the files and the dates that they cover. */
export function BatchHeading({ batch }: BatchProps): ReactElement {
  const { formatDate } = useFormat();
  const { describeFiles } = useImportTexts();
  const { icon } = describeSource(parseSource(batch.broker));
  const dates = [...new Set([batch.firstDate, batch.lastDate])].filter((date) => date !== null);

  return (
    <Row>
      <IconBadge name={icon} size={44} />
      <Column fill gap="xxs">
        <Text variant="subheading" numberOfLines={2}>
          {describeBrokers(batch) || describeFiles(batch)}
        </Text>
        {batch.broker !== null && (
          <Text variant="caption" numberOfLines={1}>
            {describeFiles(batch)}
          </Text>
        )}
        {dates.length > 0 && (
          <Text variant="caption">{dates.map((date) => formatDate(date)).join(' – ')}</Text>
        )}
      </Column>
    </Row>
  );
}
