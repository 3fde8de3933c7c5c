import type { ReactElement } from 'react';

import { Card, LoadingState, ProgressBar, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';
import { useImportTexts } from '../useImportTexts';
import { DiscardButton } from './DiscardButton';

export function ParsingScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeFiles } = useImportTexts();
  return (
    <Screen
      title={t('result.title')}
      subtitle={describeFiles(batch)}
      actions={<DiscardButton importId={batch.id} />}
    >
      <Card>
        <LoadingState />
        <Text role="heading" variant="heading" align="center">
          {t('parsing.title')}
        </Text>
        {batch.progress > 0 && <ProgressBar label={t('parsing.title')} fraction={batch.progress} />}
        <Text variant="description" align="center">
          {t('parsing.message')}
        </Text>
      </Card>
    </Screen>
  );
}
