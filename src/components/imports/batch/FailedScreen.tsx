import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUploadSettings } from '@/api/imports';
import { EmptyState, Screen } from '@/components';
import { useTranslation } from '@/i18n';

import type { BatchProps } from '../BatchProps';
import { describeSource, parseSource } from '../sources';
import { useImportErrorMessage } from '../useImportErrorMessage';
import { useImportTexts } from '../useImportTexts';
import { FileErrors } from './FileErrors';

export function FailedScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const describeError = useImportErrorMessage();
  const { describeFiles } = useImportTexts();
  const isAiAvailable = useUploadSettings().data?.isAiAvailable;
  const { errorParams, portfolioId } = batch;
  const retryBroker = errorParams.detectedBroker ?? errorParams.broker ?? batch.broker;
  const retryLabel = errorParams.detectedBroker
    ? t('failed.switchBroker', { broker: describeSource(parseSource(retryBroker)).label })
    : t('failed.retry');
  const aiAction = { label: t('failed.tryAi'), onPress: () => restartImport('ai') };

  function restartImport(broker: string | null): void {
    router.replace({ pathname: '/imports/new', params: { portfolioId, broker } });
  }

  return (
    <Screen title={t('result.title')} subtitle={describeFiles(batch)}>
      <EmptyState
        icon="file-alert-outline"
        tone="negative"
        title={t('failed.title')}
        message={describeError(batch)}
        action={{ label: retryLabel, onPress: () => restartImport(retryBroker) }}
        secondaryAction={
          isAiAvailable && batch.errorCode === 'unknown_format' ? aiAction : undefined
        }
      />
      {batch.files.length > 1 && <FileErrors files={batch.files} />}
    </Screen>
  );
}
